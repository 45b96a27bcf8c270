import { normalizeAccess, type AccessRequest } from '@/services/members/accessRequest';
import type { RecordIndex } from '@/services/records/RecordIndex';
import type { Asset, Sample } from '@/types/records';

/** Counts what a member would see with `access`. `userId` is null until an invite is accepted. */
export function countVisibleRecords(
  { assets, samples }: { assets: readonly Asset[]; samples: readonly Sample[] },
  access: AccessRequest,
  userId: string | null,
): { assetCount: number; sampleCount: number } {
  const { assetScope, sampleScope, assetIds } = normalizeAccess(access);
  const assignedIds = new Set(assetIds);
  const isAssetVisible = (assetId: string) => assetScope === 'all' || assignedIds.has(assetId);
  const isSampleVisible = ({ assetId, createdBy }: Sample) =>
    isAssetVisible(assetId) && (sampleScope === 'all' || createdBy === userId);

  return {
    assetCount: assets.filter(({ id }) => isAssetVisible(id)).length,
    sampleCount: samples.filter(isSampleVisible).length,
  };
}

/** A deleted asset stays assigned, in case it is restored, but is not counted. */
export function countAssignedAssets(records: RecordIndex, assetIds: readonly string[]): number {
  return assetIds.filter((id) => !records.findById(id)?.deleted).length;
}
