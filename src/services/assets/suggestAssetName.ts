import { maxBy } from 'es-toolkit';

import type { Membership } from '@/types/api';
import type { Asset } from '@/types/records';

/** A name that ends in a number of up to 9 digits. A longer number is a code, not a series. */
const SERIES_NAME = /^(|.*\D)(\d{1,9})$/;

interface NameContext extends Pick<Membership, 'userId' | 'assetScope'> {
  /** The scanned code of the new asset. */
  code?: string;
}

/**
 * Follows the user's newest asset or, if they have none, the project's newest. If that is named by
 * its code, it returns `code`. After `Trap 009` it returns `Trap 010`, and otherwise an empty string.
 */
export function suggestAssetName(
  assets: readonly Asset[],
  { userId, assetScope, code }: NameContext,
): string {
  const ownAssets = assets.filter(({ createdBy }) => createdBy === userId);
  // A teammate's series can continue in assets that are hidden from this member.
  const candidates = ownAssets.length === 0 && assetScope === 'all' ? assets : ownAssets;
  const newestAsset = maxBy(candidates, (asset) => asset.createdAt);
  if (code && newestAsset && newestAsset.name === newestAsset.code) return code;

  const series = parseSeriesName(newestAsset?.name ?? '');
  if (!series) return '';

  const highestNumber = assets.reduce((highest, { name }) => {
    const candidate = parseSeriesName(name);
    return candidate?.prefix === series.prefix
      ? Math.max(highest, Number(candidate.digits))
      : highest;
  }, 0);
  return series.prefix + String(highestNumber + 1).padStart(series.digits.length, '0');
}

function parseSeriesName(name: string): { prefix: string; digits: string } | null {
  const [, prefix = '', digits] = SERIES_NAME.exec(name) ?? [];
  return digits ? { prefix, digits } : null;
}
