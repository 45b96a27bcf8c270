import { maxBy } from 'es-toolkit';

import type { Asset } from '@/types/records';

/** A name that ends in a number of up to 9 digits. A longer number is a code, not a series. */
const SERIES_NAME = /^(|.*\D)(\d{1,9})$/;

/**
 * Continues the series of the user's newest asset or, if they have none, of the project's newest.
 * After `Trap 009` it returns `Trap 010`. Returns an empty string if that name ends in no number.
 */
export function suggestAssetName(assets: readonly Asset[], userId: string): string {
  const ownAssets = assets.filter(({ createdBy }) => createdBy === userId);
  const newestAsset = maxBy(ownAssets.length > 0 ? ownAssets : assets, (asset) => asset.createdAt);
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
