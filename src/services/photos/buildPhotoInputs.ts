import type { PhotoDraft } from '@/services/photos/PhotoFiles';
import type { Photo, RecordInput } from '@/types/records';

/** Save the result after its asset or sample, in the same `saveRecords` call. */
export function buildPhotoInputs(
  drafts: readonly PhotoDraft[],
  { assetId, sampleId }: Pick<Photo, 'assetId' | 'sampleId'>,
): RecordInput[] {
  return drafts.map((draft) => ({ ...draft, collection: 'photo', assetId, sampleId }));
}
