/** Edits to the text of a number field, for the keys that a system keypad can lack. */
import { clamp } from 'es-toolkit';

import { parseDecimal } from '@/services/validation/parseDecimal';
import type { SampleField } from '@/types/records';
import { formatNumber } from '@/utils/formatNumber';

const MINUS_PREFIX = /^[-−]/;

type NumberRange = Pick<SampleField, 'min' | 'max'>;

/** Returns text that `parseDecimal` accepts: no exponent and no thousands separator. */
export function formatNumberInput(value: number): string {
  return formatNumber(value).replaceAll(',', '');
}

export function canBeNegative({ min }: NumberRange): boolean {
  return min === null || min < 0;
}

export function toggleSign(text: string): string {
  const numeral = text.trim().replace(/^\+/, '');
  return MINUS_PREFIX.test(numeral) ? numeral.slice(1) : `-${numeral}`;
}

export function appendDecimalPoint(text: string): string {
  if (/[.,]/.test(text)) return text;
  return /\d/.test(text) ? `${text.trim()}.` : `${text.trim()}0.`;
}

/** Steps a whole number within `range`. Blank steps from 0, and any other text is left as typed. */
export function stepInteger(text: string, step: 1 | -1, range: NumberRange): string {
  const value = text.trim() === '' ? 0 : parseDecimal(text).value;
  if (value === undefined || !Number.isInteger(value)) return text;

  const min = Math.ceil(range.min ?? -Infinity);
  const max = Math.floor(range.max ?? Infinity);
  return String(clamp(value + step, min, max));
}
