import { isEqual } from 'es-toolkit';

import { buildPhotoInputs } from '@/services/photos/buildPhotoInputs';
import type { PhotoDraft } from '@/services/photos/PhotoFiles';
import { getContent, getSampleId } from '@/services/records/recordParts';
import type {
  AssetContent,
  Photo,
  ProjectRecord,
  RecordInput,
  SampleContent,
} from '@/types/records';

export type FormRecord = RecordInput<AssetContent | SampleContent>;

export function getPhotoOwner(record: FormRecord): Pick<Photo, 'assetId' | 'sampleId'> {
  const assetId = record.collection === 'asset' ? record.id : record.assetId;
  return { assetId, sampleId: getSampleId(record) };
}

/**
 * Returns the writes for saving a form. An unchanged record is omitted, because writing it again
 * would supersede a teammate's offline edit.
 */
export function buildFormWrites(
  record: FormRecord,
  photos: readonly PhotoDraft[],
  currentVersion: ProjectRecord | undefined,
): RecordInput[] {
  const photoInputs = buildPhotoInputs(photos, getPhotoOwner(record));
  return needsWrite(record, currentVersion)
    ? [{ ...record, deleted: false }, ...photoInputs]
    : photoInputs;
}

function needsWrite(record: FormRecord, currentVersion: ProjectRecord | undefined): boolean {
  if (!currentVersion || currentVersion.deleted) return true;
  // Only a new write claims a code that the other asset has since released.
  if (currentVersion.collection === 'asset' && currentVersion.hasCodeConflict) return true;
  return !isEqual(getContent(record), getContent(currentVersion));
}
