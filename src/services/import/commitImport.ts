import { STORAGE_KEYS } from '@/constants/storageKeys';
import type { ValidRow } from '@/services/import/previewImport';
import type { ImportKind } from '@/services/import/targets';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import type { RecordIndex } from '@/services/records/RecordIndex';
import type { ProjectRecord } from '@/types/records';
import { formatCount } from '@/utils/formatNumber';
import { mapInChunks, type ProgressOptions } from '@/utils/mapInChunks';

const CHUNK_ROW_COUNT = 250;

/** What is needed to undo an import. The device stores the latest one of each project. */
export interface CompletedImport {
  kind: ImportKind;
  fileName: string;
  importedAt: number;
  recordIds: string[];
}

interface ImportRequest extends Pick<CompletedImport, 'kind' | 'fileName'> {
  rows: readonly ValidRow[];
}

/** Saves `rows` in one atomic write. Resolves to null, with nothing saved, if it is aborted first. */
export async function commitImport(
  project: ProjectSession,
  { kind, fileName, rows }: ImportRequest,
  progress: ProgressOptions = {},
): Promise<CompletedImport | null> {
  const buildInput = ({ content }: ValidRow) => ({ ...content, id: project.generateId() });
  const inputs = await mapInChunks(rows, CHUNK_ROW_COUNT, buildInput, progress);
  if (!inputs) return null;

  const recordIds = inputs.map(({ id }) => id);
  const completedImport = { kind, fileName, importedAt: Date.now(), recordIds };
  // Stored first, so a kill cannot leave an import without its undo. Unsaved ids match no record.
  await project.storage.setValues({ [STORAGE_KEYS.importHistory]: completedImport });
  await project.saveRecords(inputs);
  return completedImport;
}

export function loadLatestImport(project: ProjectSession): Promise<CompletedImport | null> {
  return project.storage.getValue<CompletedImport>(STORAGE_KEYS.importHistory);
}

/** Returns the records of the import that have not been deleted. */
export function listImportedRecords(
  records: RecordIndex,
  { recordIds }: CompletedImport,
): ProjectRecord[] {
  return recordIds.flatMap((id) => records.findById(id) ?? []).filter(({ deleted }) => !deleted);
}

export function undoImport(
  project: ProjectSession,
  completedImport: CompletedImport,
): Promise<void> {
  const records = listImportedRecords(project.records, completedImport);
  return project.saveRecords(records.map((record) => ({ ...record, deleted: true })));
}

/** Example: `8 assets`. */
export function formatRecordCount(count: number, kind: ImportKind): string {
  return formatCount(count, kind === 'assets' ? 'asset' : 'sample');
}
