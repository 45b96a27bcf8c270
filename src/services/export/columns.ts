import { countBy } from 'es-toolkit';

import type { Column } from '@/services/csv/writeCsv';
import { formatTimestamp } from '@/services/export/formatTimestamp';
import type { Asset, Photo, Sample, SampleField } from '@/types/records';

export type FindAsset = (assetId: string) => Pick<Asset, 'name' | 'code'> | null | undefined;

export const ASSET_COLUMNS: readonly Column<Asset>[] = [
  { header: 'id', getValue: ({ id }) => id },
  { header: 'name', getValue: ({ name }) => name },
  { header: 'code', getValue: ({ code }) => code },
  { header: 'lat', getValue: ({ lat }) => lat },
  { header: 'lng', getValue: ({ lng }) => lng },
  { header: 'accuracyM', getValue: ({ accuracyM }) => accuracyM },
  { header: 'color', getValue: ({ color }) => color },
  { header: 'notes', getValue: ({ notes }) => notes },
  { header: 'createdAt', getValue: ({ createdAt }) => formatTimestamp(createdAt) },
];

export function buildAssetReferenceColumns(findAsset: FindAsset): Column<Sample | Photo>[] {
  return [
    { header: 'assetCode', getValue: ({ assetId }) => findAsset(assetId)?.code },
    { header: 'assetName', getValue: ({ assetId }) => findAsset(assetId)?.name },
  ];
}

export function buildSampleColumns(
  fields: readonly SampleField[],
  findAsset: FindAsset,
): Column<Sample>[] {
  return [
    { header: 'id', getValue: ({ id }) => id },
    ...buildAssetReferenceColumns(findAsset),
    {
      header: 'takenAt',
      getValue: ({ takenAt, utcOffsetMinutes }) => formatTimestamp(takenAt, utcOffsetMinutes),
    },
    { header: 'lat', getValue: ({ lat }) => lat },
    { header: 'lng', getValue: ({ lng }) => lng },
    ...fields.map((field) => ({
      header: getFieldHeader(field, fields),
      getValue: ({ values }: Sample) => values[field.id],
    })),
  ];
}

/** Assets have `accuracyM` among their standard columns. */
export function buildExtraColumns(
  kind: 'assets' | 'samples',
  photos: readonly Photo[],
  getMemberName: (userId: string) => string,
): Column<Asset | Sample>[] {
  const photoCounts = countBy(photos, ({ assetId, sampleId }) => sampleId ?? assetId);
  const columns: Column<Asset | Sample>[] = [
    { header: 'collectedBy', getValue: ({ createdBy }) => getMemberName(createdBy) },
    { header: 'accuracyM', getValue: ({ accuracyM }) => accuracyM },
    { header: 'photoCount', getValue: ({ id }) => photoCounts[id] ?? 0 },
  ];
  return columns.filter(({ header }) => kind === 'samples' || header !== 'accuracyM');
}

/** Numbers a repeated header, such as that of a field labelled `lat`. */
export function deduplicateHeaders<Row>(columns: readonly Column<Row>[]): Column<Row>[] {
  return columns.map((column, index) => {
    const repeats = columns.slice(0, index).filter(({ header }) => header === column.header);
    if (repeats.length === 0) return column;
    return { ...column, header: `${column.header} (${repeats.length + 1})` };
  });
}

function getFieldHeader(field: SampleField, fields: readonly SampleField[]): string {
  const isReplaced =
    field.isArchived &&
    fields.some(({ label, isArchived }) => !isArchived && label === field.label);
  return isReplaced ? `${field.label} (archived)` : field.label;
}
