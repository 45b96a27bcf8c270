import type { ProjectRecord } from '@/types/records';

/** Counts the assets, samples, shapes and settings that `records` belong to. */
export function countUnsynced(records: readonly ProjectRecord[]): number {
  return new Set(records.map(getOwnerId)).size;
}

/** A photo counts with its sample or asset, and the fields count with the project settings. */
export function getOwnerId(record: ProjectRecord): string {
  if (record.collection === 'photo') return record.sampleId ?? record.assetId;
  if (record.collection === 'project' || record.collection === 'sample_field') return 'settings';
  return record.id;
}
