import type { Feature } from 'geojson';

import { writeCsv, type Column } from '@/services/csv/writeCsv';
import {
  ASSET_COLUMNS,
  buildExtraColumns,
  buildSampleColumns,
  deduplicateHeaders,
} from '@/services/export/columns';
import { buildFileName } from '@/services/export/fileName';
import { toLngLat } from '@/services/geo/coordinates';
import { buildFeatureCollection, buildPointFeature } from '@/services/map/geojson';
import type { RecordIndex } from '@/services/records/RecordIndex';
import { buildShapeFeature } from '@/services/shapes/shapeGeoJson';
import { sortRows } from '@/services/tables/sortRows';
import type { SharedFile } from '@/types/documentAdapters';
import type { Asset, Sample, Shape } from '@/types/records';
import { encodeJson } from '@/utils/bytes';

const MIME_TYPES = { csv: 'text/csv', geojson: 'application/geo+json' };

export type ExportKind = 'assets' | 'samples' | 'shapes';

export interface ExportOptions {
  /** Shapes are always GeoJSON. */
  format: keyof typeof MIME_TYPES;
  hasExtraColumns: boolean;
  hasBom: boolean;
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  format: 'csv',
  hasExtraColumns: false,
  hasBom: false,
};

interface ExportSource {
  projectName: string;
  records: RecordIndex;
  getMemberName: (userId: string) => string;
  /** The records to export, after filtering. */
  assets: readonly Asset[];
  samples: readonly Sample[];
  shapes: readonly Shape[];
}

/** Describes a file cheaply. Only `buildBytes` reads the rows. */
export interface ExportPlan extends Omit<SharedFile, 'bytes'> {
  rowCount: number;
  headers: string[];
  buildBytes: () => Uint8Array;
}

export function planExport(
  kind: ExportKind,
  source: ExportSource,
  options: ExportOptions,
): ExportPlan {
  const format = kind === 'shapes' ? 'geojson' : options.format;
  return {
    name: buildFileName(source.projectName, kind, format),
    mimeType: MIME_TYPES[format],
    rowCount: source[kind].length,
    ...planContent(kind, source, options),
  };
}

function planContent(kind: ExportKind, source: ExportSource, options: ExportOptions) {
  const { records, assets, samples, shapes, getMemberName } = source;
  if (kind === 'shapes') {
    return { headers: [], buildBytes: () => writeGeoJson(shapes.map(buildShapeFeature)) };
  }

  const extraColumns = options.hasExtraColumns
    ? buildExtraColumns(kind, records.getPhotos(), getMemberName)
    : [];
  if (kind === 'assets') {
    const listAssets = () => sortRows(assets, ({ code, name }) => code ?? name);
    return planTable<Asset>([...ASSET_COLUMNS, ...extraColumns], listAssets, options);
  }

  const columns = buildSampleColumns(records.getFields(), (id) => records.findRecord('asset', id));
  const listSamples = () => [...samples].sort((a, b) => a.takenAt - b.takenAt);
  return planTable<Sample>([...columns, ...extraColumns], listSamples, options);
}

function planTable<Row extends Asset | Sample>(
  sourceColumns: Column<Row>[],
  listRows: () => readonly Row[],
  { format, hasBom }: ExportOptions,
) {
  const columns = deduplicateHeaders(sourceColumns);

  function buildRowFeature(row: Row): Feature {
    const properties = columns.map(({ header, getValue }) => [header, getValue(row) ?? null]);
    return buildPointFeature(toLngLat(row), Object.fromEntries(properties));
  }

  return {
    headers: columns.map(({ header }) => header),
    buildBytes: () =>
      format === 'csv'
        ? writeCsv(columns, listRows(), hasBom)
        : writeGeoJson(listRows().map(buildRowFeature)),
  };
}

function writeGeoJson(features: Feature[]): Uint8Array {
  return encodeJson(buildFeatureCollection(features));
}
