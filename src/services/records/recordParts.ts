import type { Asset, RecordContent, RecordInput, RecordMetadata } from '@/types/records';

/** Returns the id of the asset that `record` is or belongs to. */
export function getAssetId(record: RecordInput): string | null {
  if (record.collection === 'asset') return record.id;
  return record.collection === 'sample' || record.collection === 'photo' ? record.assetId : null;
}

/** Returns the id of the sample that `record` is or belongs to. */
export function getSampleId(record: RecordInput): string | null {
  if (record.collection === 'sample') return record.id;
  return record.collection === 'photo' ? record.sampleId : null;
}

/** Returns the part of `record` that is encrypted. */
export function getContent(
  record: RecordInput & Partial<RecordMetadata & Pick<Asset, 'hasCodeConflict'>>,
): RecordContent {
  const { id, createdBy, updatedBy, updatedAt, deleted, writeId, hasCodeConflict, ...content } =
    record;
  return content;
}

/** Last write wins, with ties broken by write id, as on the server. */
export function isNewerVersion(version: RecordMetadata, other: RecordMetadata): boolean {
  if (version.updatedAt !== other.updatedAt) return version.updatedAt > other.updatedAt;
  return version.writeId > other.writeId;
}
