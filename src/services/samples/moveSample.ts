import { sortBy } from 'es-toolkit';

import { NO_FIX_ACCURACY_M } from '@/constants/records';
import { attachImages } from '@/services/photos/attachImages';
import { buildPhotoInputs } from '@/services/photos/buildPhotoInputs';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import { getAssetDistanceM } from '@/services/samples/sampleStamp';
import type { Asset, Sample } from '@/types/records';

const MAX_NEARBY_ASSET_COUNT = 5;

/** Returns the assets that are nearest to where `sample` was taken, nearest first. */
export function listNearbyAssets(sample: Sample, assets: readonly Asset[]): Asset[] {
  const candidates = assets.map((asset) => ({
    asset,
    distanceM: getAssetDistanceM(sample, asset),
  }));
  return sortBy(candidates, ['distanceM'])
    .slice(0, MAX_NEARBY_ASSET_COUNT)
    .map(({ asset }) => asset);
}

/**
 * `assetId` is immutable, so this saves a copy of `sample` and its photos under `asset`, and deletes
 * the original in the same write. Returns the copy's id.
 */
export async function moveSample(
  project: ProjectSession,
  sample: Sample,
  asset: Asset,
): Promise<string> {
  const { records, photoFiles } = project;
  const { lat, lng } = sample.accuracyM === NO_FIX_ACCURACY_M ? asset : sample;
  const copy = { ...sample, id: project.generateId(), assetId: asset.id, lat, lng, deleted: false };

  const photos = records
    .getAssetPhotos(sample.assetId)
    .filter(({ sampleId }) => sampleId === sample.id);
  const images = await Promise.all(photos.map((photo) => photoFiles.readImage(photo)));

  await attachImages(photoFiles, images, (drafts) =>
    project.saveRecords([
      copy,
      ...buildPhotoInputs(drafts, { assetId: asset.id, sampleId: copy.id }),
      { ...sample, deleted: true },
    ]),
  );
  return copy.id;
}
