import type { Asset } from '@/types/records';
import { groupByKey } from '@/utils/groupByKey';

/**
 * Returns the `assetCode` and `assetName` of sample rows, keyed by asset id. The id replaces the
 * code if the row would otherwise match another asset.
 */
export function buildAssetReferences(
  assets: readonly Asset[],
): Map<string, Pick<Asset, 'code' | 'name'>> {
  const references = new Map<string, Pick<Asset, 'code' | 'name'>>();
  for (const group of groupByKey(assets, ({ name }) => name.toLowerCase()).values()) {
    for (const { id, code, name, hasCodeConflict } of group) {
      const isAmbiguous = code === null ? group.length > 1 : hasCodeConflict;
      references.set(id, { code: isAmbiguous ? id : code, name });
    }
  }
  return references;
}
