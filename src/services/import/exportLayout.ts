import type { CsvTable } from '@/services/csv/readCsv';
import { ASSET_COLUMNS, buildSampleColumns } from '@/services/export/columns';
import type { ColumnMapping, ImportKind } from '@/services/import/targets';

const LEADING_COLUMNS = { assets: ASSET_COLUMNS, samples: buildSampleColumns([], () => null) };

export const EXPORTED_ID_COLUMN_INDEX = 0;

/** Fixed by position, because a field's column can have a header such as `Lat` or `Time`. */
export const SAMPLE_EXPORT_MAPPING: ColumnMapping = {
  assetCode: 1,
  assetName: 2,
  takenAt: 3,
  lat: 4,
  lng: 5,
  assetId: undefined,
  timeOfDay: undefined,
};

/** True if `table` starts with the columns that this app exports for `kind`. */
export function hasExportLayout({ headers }: CsvTable, kind: ImportKind): boolean {
  return LEADING_COLUMNS[kind].every(({ header }, index) => headers[index] === header);
}

export function isLeadingSampleHeader(text: string): boolean {
  return LEADING_COLUMNS.samples.some(({ header }) => header === text);
}
