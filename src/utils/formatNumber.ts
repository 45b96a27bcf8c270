import { memoize } from 'es-toolkit';

// Constructing a formatter is slow on Hermes.
const getFormatter = memoize(
  (maximumFractionDigits: number) => new Intl.NumberFormat('en-GB', { maximumFractionDigits }),
);

/** Example: `1,118.5`. */
export function formatNumber(value: number, maxDecimalCount = 15): string {
  return getFormatter(maxDecimalCount).format(value);
}

/** Example: `1 asset`, `1,200 assets`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
