import { normalizeCode } from '@/services/records/codes';
import { foldText } from '@/services/tables/foldText';
import type { Asset } from '@/types/records';

/** Matches part of the code or name, in any case and without accents. A blank query returns `assets`. */
export function searchAssets(assets: readonly Asset[], query: string): readonly Asset[] {
  const foldedQuery = foldText(normalizeCode(query));
  if (foldedQuery === '') return assets;

  return assets.filter(({ code, name }) =>
    foldText(`${code ?? ''}\n${name}`).includes(foldedQuery),
  );
}
