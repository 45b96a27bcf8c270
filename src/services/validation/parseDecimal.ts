const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
/** A double holds 15 decimal digits exactly. */
const MAX_DIGIT_COUNT = 15;

export type DecimalResult =
  { value: number; error?: undefined } | { value?: undefined; error: string };

/**
 * Parses a typed number with either decimal separator. `error` continues a sentence that starts
 * with the field's label. Blank text is an error, so check for it first where blank is allowed.
 */
export function parseDecimal(text: string): DecimalResult {
  const numeral = text.trim().replace('−', '-');
  if (!DECIMAL_PATTERN.test(numeral)) return { error: 'should be a number, like 12 or 1.5' };

  const value = Number(numeral.replace(',', '.'));
  if (THOUSANDS_OR_DECIMAL_PATTERN.test(numeral)) {
    return { error: `could mean ${numeral.replace(',', '')} or ${value}. Type the one you mean` };
  }
  if (numeral.replace(/\D/g, '').length > MAX_DIGIT_COUNT)
    return { error: `can have up to ${MAX_DIGIT_COUNT} digits` };

  // Adding 0 turns −0 into 0.
  return { value: value + 0 };
}
