import { uniq } from 'es-toolkit';

import { normalizeCode } from '@/services/records/codes';
import type { AssetContent, SampleContent } from '@/types/records';

export type ImportedContent = AssetContent | SampleContent;

/** Two records with the same key are the same observation. */
export function buildImportKey(content: ImportedContent): string {
  if (content.collection === 'asset') {
    const { name, code, lat, lng } = content;
    // Rounded to about 10 cm, because a spreadsheet drops digits when it saves a file again.
    return JSON.stringify([name, normalizeCode(code ?? ''), lat.toFixed(6), lng.toFixed(6)]);
  }

  const { assetId, takenAt, values } = content;
  return `${assetId} ${takenAt} ${JSON.stringify(values, Object.keys(values).sort())}`;
}

/**
 * Returns a function that tells whether `existingRecords` holds a record with `importKey`. Each
 * record matches once, so identical rows, such as replicate counts, are all imported the first time.
 */
export function createDuplicateMatcher(
  existingRecords: readonly ImportedContent[],
): (importKey: string) => boolean {
  const unmatchedCounts = new Map<string, number>();
  for (const record of existingRecords) {
    const currentKey = buildImportKey(record);
    for (const key of uniq([currentKey, record.importKey ?? currentKey])) {
      unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
    }
  }

  return (importKey) => {
    const unmatchedCount = unmatchedCounts.get(importKey) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(importKey, unmatchedCount - 1);
    return unmatchedCount > 0;
  };
}
