import type { CsvTable } from '@/services/csv/readCsv';
import type { FormatAnswers } from '@/services/import/columnFormats';
import type { ImportProject } from '@/services/import/importProject';
import { readImportFile } from '@/services/import/readImportFile';
import { suggestMapping } from '@/services/import/suggestMapping';
import { listTargets, type ColumnMapping, type ImportKind } from '@/services/import/targets';
import type { PickedFile } from '@/types/documentAdapters';

/** A file and the user's choices about how to read it. */
export interface ImportDraft {
  kind: ImportKind;
  fileName: string;
  table: CsvTable;
  project: ImportProject;
  mapping: ColumnMapping;
  answers: FormatAnswers;
  /** True appends the unmapped columns to each asset's notes. */
  keepsUnmappedColumns?: boolean;
}

export async function createImportDraft(
  file: PickedFile,
  kind: ImportKind,
  project: ImportProject,
): Promise<ImportDraft> {
  const table = await readImportFile(file);
  const mapping = suggestMapping(table, listTargets(kind, project.fields), project);
  return { kind, fileName: file.name, table, project, mapping, answers: {} };
}
