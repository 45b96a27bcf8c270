import { normalizeCode } from '@/services/records/codes';
import type { Asset } from '@/types/records';

const MAX_SUGGESTION_COUNT = 4;
const SEPARATORS = /[\s\-_./]/g;

/** Returns the assets that best match partly typed `text`: by code first, then by name. */
export function suggestAssets(assets: readonly Asset[], text: string): Asset[] {
  const query = toSearchKey(text);
  if (query === '') return [];

  // Sorting by length puts T-2 before T-10 without a collator, which is slow on Hermes.
  return assets
    .map((asset) => {
      const code = toSearchKey(asset.code ?? '');
      return { asset, code, rank: getMatchRank(query, code, asset.name) };
    })
    .filter(({ rank }) => rank !== Infinity)
    .sort((a, b) => a.rank - b.rank || a.code.length - b.code.length || (a.code < b.code ? -1 : 1))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ asset }) => asset);
}

function getMatchRank(query: string, code: string, name: string): number {
  if (code.startsWith(query)) return 0;
  if (code.includes(query)) return 1;
  return toSearchKey(name).includes(query) ? 2 : Infinity;
}

function toSearchKey(text: string): string {
  return normalizeCode(text).replace(SEPARATORS, '');
}
