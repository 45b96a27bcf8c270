import type { RecordIndex } from '@/services/records/RecordIndex';
import type { Asset } from '@/types/records';

/** Returns the message for a code that another visible asset holds. */
export function findCodeError(
  records: RecordIndex,
  { id, code }: Pick<Asset, 'id' | 'code'>,
): string | null {
  const owner = code ? records.findAssetByCode(code) : undefined;
  return owner && owner.id !== id ? `Code already used by ${owner.name}` : null;
}

/** The asset that holds the code can be hidden from this member, or can have released it since. */
export function describeCodeConflict(records: RecordIndex, asset: Asset): string | undefined {
  if (!asset.hasCodeConflict) return undefined;
  return (
    findCodeError(records, asset) ??
    'Another asset had this code first. Change or clear it, or save to try it again.'
  );
}
