export type DecimalSeparator = '.' | ',';

/** A plain number with an optional exponent, or one whose thousands all have the same separator. */
const PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[+-]?(?:(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?|[1-9]\d{0,2}([,\s'’])\d{3}(?:\1\d{3})*(?:\.\d*)?)$/i,
  ',': /^[+-]?(?:(?:\d+(?:,\d*)?|,\d+)(?:e[+-]?\d+)?|[1-9]\d{0,2}([.\s'’])\d{3}(?:\1\d{3})*(?:,\d*)?)$/i,
};
const GROUP_SEPARATORS: Record<DecimalSeparator, RegExp> = { '.': /[,\s'’]/g, ',': /[.\s'’]/g };
const AMBIGUOUS_PATTERN = /^[+\-−–]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Accepts thousands separators and an exponent. Returns null if `text` is not such a number. */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  const numeral = text.replace(/^[−–]/, '-');
  if (!PATTERNS[decimalSeparator].test(numeral)) return null;

  const value = Number(numeral.replace(GROUP_SEPARATORS[decimalSeparator], '').replace(',', '.'));
  // Adding 0 turns −0 into 0.
  return Number.isFinite(value) ? value + 0 : null;
}

/** Returns the only separator with which `text` is a number, or null if both or neither fit. */
export function detectDecimalSeparator(text: string): DecimalSeparator | null {
  if (!/[.,]/.test(text)) return null;

  const fitsPoint = parseNumber(text, '.') !== null;
  const fitsComma = parseNumber(text, ',') !== null;
  if (fitsPoint === fitsComma) return null;
  return fitsPoint ? '.' : ',';
}

/** True for `1,234` and `1.234`, whose value depends on the decimal separator. */
export function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_PATTERN.test(text);
}
