import type { CsvRow, CsvTable } from '@/services/csv/readCsv';
import { detectColumnFormats } from '@/services/import/columnFormats';
import { listUnmappedColumns } from '@/services/import/describeColumn';
import {
  buildImportKey,
  createDuplicateMatcher,
  type ImportedContent,
} from '@/services/import/duplicates';
import { hasExportLayout } from '@/services/import/exportLayout';
import type { ImportDraft } from '@/services/import/importDraft';
import type { ImportProject } from '@/services/import/importProject';
import { readAssetRow } from '@/services/import/readAssetRow';
import { readSampleRow } from '@/services/import/readSampleRow';
import { RowReader } from '@/services/import/RowReader';
import type { TargetKey } from '@/services/import/targets';
import { normalizeCode } from '@/services/records/codes';

const TITLE_KEYS: TargetKey[] = ['name', 'code', 'assetCode', 'assetName'];

export interface ValidRow {
  lineNumber: number;
  content: ImportedContent & { importKey: string };
}

export interface InvalidRow {
  lineNumber: number;
  /** The row's name or code as written. Empty if it has neither. */
  title: string;
  reasons: string[];
}

/** Every row of the file is in exactly one list, in file order. */
interface ImportPreview {
  validRows: ValidRow[];
  invalidRows: InvalidRow[];
  /** Valid rows that the project already holds. */
  duplicateRows: ValidRow[];
  /** True if a time had no offset and was read in the device's time zone. */
  hasLocalTimes: boolean;
}

/** `draft.answers` must answer every question that `detectColumnFormats` returns. */
export function previewImport(draft: ImportDraft): ImportPreview {
  const { parsedRows, invalidRows, hasLocalTimes } = parseRows(draft);
  const matchDuplicate = createDuplicateMatcher(listComparableRecords(parsedRows, draft));
  const claimCode = createCodeRegistry(draft.project);
  const validRows: ValidRow[] = [];
  const duplicateRows: ValidRow[] = [];

  for (const row of parsedRows) {
    if (matchDuplicate(row.content.importKey)) {
      duplicateRows.push(row);
      continue;
    }

    const conflict = claimCode(row);
    if (conflict) invalidRows.push(conflict);
    else validRows.push(row);
  }

  invalidRows.sort((a, b) => a.lineNumber - b.lineNumber);
  return { validRows, invalidRows, duplicateRows, hasLocalTimes };
}

function parseRows({ kind, table, project, mapping, answers, keepsUnmappedColumns }: ImportDraft) {
  const readOptions = {
    mapping,
    answers,
    formats: detectColumnFormats(table, mapping, project.fields),
    isAppExport: hasExportLayout(table, kind),
    noteColumns: keepsUnmappedColumns ? listUnmappedColumns(table, mapping) : [],
  };
  const hasExtraCells = createExtraCellCheck(table);
  const parsedRows: ValidRow[] = [];
  const invalidRows: InvalidRow[] = [];
  let hasLocalTimes = false;

  for (const row of table.rows) {
    const { lineNumber } = row;
    const reader = new RowReader(row, readOptions);
    if (hasExtraCells(row)) {
      reader.addReason(
        'This row has more cells than the header. Put quotation marks around text that contains the separator',
      );
    }

    const content = kind === 'assets' ? readAssetRow(reader) : readSampleRow(reader, project);
    if (content && reader.reasons.length === 0) {
      parsedRows.push({ lineNumber, content: { ...content, importKey: buildImportKey(content) } });
      hasLocalTimes ||= reader.hasLocalTime;
    } else {
      const title = TITLE_KEYS.map((key) => reader.getCell(key)).find(Boolean) ?? '';
      invalidRows.push({ lineNumber, title, reasons: reader.reasons });
    }
  }
  return { parsedRows, invalidRows, hasLocalTimes };
}

/** An unquoted delimiter shifts the later cells, so the row's last cell falls past the header. */
function createExtraCellCheck({ headers, rows }: CsvTable): (row: CsvRow) => boolean {
  const columnCount = headers.length;
  const canEndBlank = rows.some(({ cells }) => cells.length === columnCount && !cells.at(-1));
  // If that cell can be blank, only the value shifted into the last column shows the error.
  const firstCheckedIndex = canEndBlank ? columnCount - 1 : columnCount;

  return ({ cells }) => cells.length > columnCount && cells.slice(firstCheckedIndex).some(Boolean);
}

/** Leaves out the samples that cannot match, as a key for each of 50,000 is slow to build. */
function listComparableRecords(
  rows: ValidRow[],
  { kind, project }: ImportDraft,
): readonly ImportedContent[] {
  if (kind === 'assets') return project.assets;

  const times = new Set(rows.map(({ content }) => 'takenAt' in content && content.takenAt));
  const keys = new Set(rows.map(({ content }) => content.importKey));
  return project.samples.filter(
    ({ takenAt, importKey = '' }) => times.has(takenAt) || keys.has(importKey),
  );
}

/** Returns a function that reserves a row's code, or returns the conflict if the code is in use. */
function createCodeRegistry(project: ImportProject): (row: ValidRow) => InvalidRow | null {
  const namesByCode = new Map<string, string>();

  return ({ lineNumber, content }) => {
    if (content.collection !== 'asset' || content.code === null) return null;

    const code = normalizeCode(content.code);
    const ownerName = project.findAssetByCode(code)?.name ?? namesByCode.get(code);
    if (ownerName !== undefined) {
      return { lineNumber, title: content.name, reasons: [`Code already used by ${ownerName}`] };
    }

    namesByCode.set(code, content.name);
    return null;
  };
}
