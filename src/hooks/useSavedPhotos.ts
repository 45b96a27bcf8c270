import { useRecords } from '@/hooks/useRecords';
import { getPhotoOwner } from '@/services/records/formWrites';
import type { Asset, Photo, Sample } from '@/types/records';

/** The photos of one asset or sample. An asset's do not include those of its samples. */
export function useSavedPhotos(record: Asset | Sample | undefined): Photo[] {
  const owner = record && getPhotoOwner(record);
  const assetPhotos = useRecords((records) => owner && records.getAssetPhotos(owner.assetId));
  return assetPhotos?.filter(({ sampleId }) => sampleId === owner?.sampleId) ?? [];
}
