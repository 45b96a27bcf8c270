import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { Feature } from 'geojson';

import type { Column } from '@/services/csv/writeCsv';
import { toLngLat } from '@/services/geo/coordinates';
import { buildPointFeature } from '@/services/map/geojson';
import type { RecordPosition } from '@/types/records';

/** Serialises each feature as it is built, so 50,000 feature objects are never in memory at once. */
export function writeGeoJson<Row>(
  rows: readonly Row[],
  buildFeature: (row: Row) => Feature,
): Uint8Array {
  const features = rows.map((row) => JSON.stringify(buildFeature(row)));
  return utf8fromString(`{"type":"FeatureCollection","features":[${features.join(',\n')}]}`);
}

export function buildRowFeature<Row extends RecordPosition>(
  columns: readonly Column<Row>[],
  row: Row,
): Feature {
  const properties: Record<string, unknown> = {};
  columns.forEach(({ header, getValue }) => {
    properties[header] = getValue(row) ?? null;
  });
  return buildPointFeature(toLngLat(row), properties);
}
