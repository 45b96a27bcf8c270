import { chunk, delay } from 'es-toolkit';

export interface ProgressOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. At 1, `signal` no longer has an effect. */
  onProgress?: (fraction: number) => void;
}

/** Like `map`, but yields to the event loop around each chunk. Resolves to null if aborted. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  chunkSize: number,
  mapItem: (item: Item) => Result,
  { signal, onProgress }: ProgressOptions,
): Promise<Result[] | null> {
  const results: Result[] = [];
  for (const itemChunk of chunk(items, chunkSize)) {
    if (signal?.aborted) return null;

    results.push(...itemChunk.map(mapItem));
    onProgress?.(results.length / items.length);
    await delay(0);
  }
  return results;
}
