import { once } from 'es-toolkit';

import { writeCsv, type Column } from '@/services/csv/writeCsv';
import { buildAssetReferences } from '@/services/export/assetReferences';
import {
  ASSET_COLUMNS,
  buildExtraColumns,
  buildSampleColumns,
  deduplicateHeaders,
} from '@/services/export/columns';
import { buildFileName } from '@/services/export/fileName';
import { buildRowFeature, writeGeoJson } from '@/services/export/writeGeoJson';
import type { RecordIndex } from '@/services/records/RecordIndex';
import { buildShapeFeature } from '@/services/shapes/shapeGeoJson';
import { sortRows } from '@/services/tables/sortRows';
import type { SharedFile } from '@/types/documentAdapters';
import type { Asset, Sample, Shape } from '@/types/records';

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
    return { headers: [], buildBytes: () => writeGeoJson(shapes, buildShapeFeature) };
  }

  const extraColumns = options.hasExtraColumns
    ? buildExtraColumns(kind, records.getPhotos(), getMemberName)
    : [];
  if (kind === 'assets') {
    return planTable<Asset>([...ASSET_COLUMNS, ...extraColumns], () => sortAssets(assets), options);
  }

  const getReferences = once(() => buildAssetReferences(records.getAssets()));
  const columns = buildSampleColumns(records.getFields(), (id) => getReferences().get(id));
  const listSamples = () => sortRows(samples, ({ takenAt }) => takenAt);
  return planTable<Sample>([...columns, ...extraColumns], listSamples, options);
}

function planTable<Row extends Asset | Sample>(
  sourceColumns: Column<Row>[],
  listRows: () => readonly Row[],
  { format, hasBom }: ExportOptions,
) {
  const columns = deduplicateHeaders(sourceColumns);

  return {
    headers: columns.map(({ header }) => header),
    buildBytes: () =>
      format === 'csv'
        ? writeCsv(columns, listRows(), hasBom)
        : writeGeoJson(listRows(), (row) => buildRowFeature(columns, row)),
  };
}

/** A code's owner precedes an asset in conflict with it, as an import gives it to the first row. */
function sortAssets(assets: readonly Asset[]): Asset[] {
  const ownersFirst = sortRows(assets, ({ hasCodeConflict }) => (hasCodeConflict ? 1 : 0));
  return sortRows(ownersFirst, ({ code, name }) => (code ?? name).toLowerCase());
}
