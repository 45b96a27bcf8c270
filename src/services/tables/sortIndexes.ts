/**
 * Returns the indexes of `keys` in ascending key order. Equal keys keep their order.
 *
 * Each key is scaled to an integer and packed with its index into one double, so the engine sorts
 * a typed array natively. Without a JIT, that is much faster than calling a comparator.
 */
export function sortIndexes(keys: readonly number[]): number[] {
  const count = keys.length;
  const { min, max } = findExtent(keys);
  if (!Number.isFinite(max - min)) return sortWithComparator(keys);

  const scale = Number.MAX_SAFE_INTEGER / (2 * count) / (max - min + 1);
  const packedKeys = new Float64Array(
    keys.map((key, index) => Math.floor((key - min) * scale) * count + index),
  ).sort();
  const indexes = keys.map((_key, position) => (packedKeys[position] ?? 0) % count);

  // Scaling can merge two keys whose difference is tiny relative to the extent.
  return isAscending(keys, indexes) ? indexes : sortWithComparator(keys);
}

function findExtent(keys: readonly number[]): { min: number; max: number } {
  let min = Infinity;
  let max = -Infinity;
  keys.forEach((key) => {
    if (key < min) min = key;
    if (key > max) max = key;
  });
  return { min, max };
}

function isAscending(keys: readonly number[], indexes: readonly number[]): boolean {
  let previousKey = -Infinity;
  for (const index of indexes) {
    const key = keys[index] ?? 0;
    if (key < previousKey) return false;
    previousKey = key;
  }
  return true;
}

function sortWithComparator(keys: readonly number[]): number[] {
  return keys
    .map((key, index) => ({ key, index }))
    .sort((a, b) => a.key - b.key || a.index - b.index)
    .map(({ index }) => index);
}
