import { clamp, memoize } from 'es-toolkit';

import { sortRows, type SortDirection, type SortKey } from '@/services/tables/sortRows';
import type { Asset, RecordPosition } from '@/types/records';

const CHARACTER_WIDTH_PX = 7.5;
const CELL_PADDING_PX = 28;
const MIN_COLUMN_WIDTH_PX = 72;
const MAX_COLUMN_WIDTH_PX = 240;
const MARKER_CHARACTER_COUNT = 4;
/** A longer name wraps to a second line. */
const MAX_NAME_LINE_LENGTH = 16;

export interface Column<Row> {
  id: string;
  title: string;
  /** A second header line, such as a unit. */
  subtitle?: string;
  /** Sets the alignment and the direction of the first sort. */
  type: 'text' | 'number' | 'date';
  /** At a font scale of 1. */
  widthPx: number;
  /** Empty for a blank cell. */
  getText: (row: Row) => string;
  getSortKey: (row: Row) => SortKey;
}

/** The first column stays fixed while the others scroll. */
export type Columns<Row> = readonly [Column<Row>, ...Column<Row>[]];

export interface TableSort {
  columnId: string;
  direction: SortDirection;
}

export const ASSET_COLUMN_ID = 'asset';

/** Text starts ascending, numbers and dates descending. The sorted column reverses. */
export function getNextSort<Row>(sort: TableSort, column: Column<Row>): TableSort {
  const isAscending =
    sort.columnId === column.id ? sort.direction === 'descending' : column.type === 'text';
  return { columnId: column.id, direction: isAscending ? 'ascending' : 'descending' };
}

/** Keeps the order of `rows` if the sorted column no longer exists. */
export function sortByColumn<Row>(
  rows: readonly Row[],
  columns: Columns<Row>,
  { columnId, direction }: TableSort,
): readonly Row[] {
  const column = columns.find(({ id }) => id === columnId);
  return column ? sortRows(rows, column.getSortKey, direction) : rows;
}

export function estimateWidthPx(characterCount: number): number {
  const widthPx = Math.ceil(characterCount * CHARACTER_WIDTH_PX) + CELL_PADDING_PX;
  return clamp(widthPx, MIN_COLUMN_WIDTH_PX, MAX_COLUMN_WIDTH_PX);
}

export function getMaxLength(texts: readonly string[]): number {
  return texts.reduce((maxLength, text) => Math.max(maxLength, text.length), 0);
}

export function buildTextColumn<Row>(
  column: Pick<Column<Row>, 'id' | 'title' | 'widthPx' | 'getText'>,
): Column<Row> {
  return { ...column, type: 'text', getSortKey: (row) => column.getText(row) || undefined };
}

/** `labelColumn` falls back to the name, so `nameColumns` is empty if no asset has a code. */
export function buildIdentityColumns<Row>(
  assets: readonly Asset[],
  findAsset: (row: Row) => Asset | undefined,
): { labelColumn: Column<Row>; nameColumns: Column<Row>[] } {
  const labelLength = getMaxLength(assets.map(getAssetLabel));
  const nameLength = getMaxLength(assets.map(({ name }) => name));
  const labelColumn = buildTextColumn<Row>({
    id: ASSET_COLUMN_ID,
    title: 'Asset',
    widthPx: estimateWidthPx(Math.max(labelLength, 'Asset'.length) + MARKER_CHARACTER_COUNT),
    getText: (row) => {
      const asset = findAsset(row);
      return asset ? getAssetLabel(asset) : '';
    },
  });
  const nameColumn = buildTextColumn<Row>({
    id: 'name',
    title: 'Name',
    widthPx: estimateWidthPx(Math.min(nameLength, MAX_NAME_LINE_LENGTH)),
    getText: (row) => findAsset(row)?.name ?? '',
  });

  return { labelColumn, nameColumns: assets.some(({ code }) => code) ? [nameColumn] : [] };
}

function getAssetLabel({ code, name }: Asset): string {
  return code ?? name;
}

export function buildAuthorColumn(
  title: string,
  getMemberName: (userId: string) => string,
): Column<{ createdBy: string }> {
  const getCachedName = memoize(getMemberName);
  return buildTextColumn({
    id: 'author',
    title,
    widthPx: 148,
    getText: ({ createdBy }) => getCachedName(createdBy),
  });
}

function buildCoordinateColumn(axis: 'lat' | 'lng', title: string): Column<RecordPosition> {
  return {
    id: axis,
    title,
    type: 'number',
    widthPx: 116,
    getText: (position) => position[axis].toFixed(6).replace('-', '−'),
    getSortKey: (position) => position[axis],
  };
}

export const COORDINATE_COLUMNS = [
  buildCoordinateColumn('lat', 'Latitude'),
  buildCoordinateColumn('lng', 'Longitude'),
];
