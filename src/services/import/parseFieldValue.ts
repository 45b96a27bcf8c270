import { MAX_TEXT_LENGTH } from '@/constants/limits';
import { unescapeText } from '@/services/csv/textEscape';
import { isMissingValue, readText } from '@/services/import/cells';
import {
  detectDecimalSeparator,
  isAmbiguousNumber,
  parseNumber,
  type DecimalSeparator,
} from '@/services/import/parseNumber';
import type { ParseResult } from '@/services/import/parseResult';
import { findNumberError } from '@/services/samples/numberRules';
import type { SampleField, SampleValue } from '@/types/records';
import { formatNumber } from '@/utils/formatNumber';

const TRUE_PATTERN = /^(yes|y|true|t|1)$/i;
const FALSE_PATTERN = /^(no|n|false|f|0)$/i;

/** A null value is blank. `error` continues a sentence that starts with the label and the cell. */
export function parseFieldValue(
  cell: string,
  field: SampleField,
  decimalSeparator: DecimalSeparator | undefined,
): ParseResult<SampleValue | null> {
  if (field.type === 'text') return parseTextCell(cell);
  if (field.type === 'choice') return parseChoiceCell(cell, field.options);
  if (isMissingValue(cell)) return { value: null };
  if (field.type === 'boolean') return parseBooleanCell(cell);

  const result = parseNumberCell(cell, decimalSeparator);
  if (result.error !== undefined) return result;

  const error = findNumberError(field, result.value);
  return error ? { error } : result;
}

/** `columnSeparator` applies only to a cell that could be read with either separator. */
export function parseNumberCell(
  cell: string,
  columnSeparator: DecimalSeparator | undefined,
): ParseResult<number> {
  if (!columnSeparator && isAmbiguousNumber(cell)) {
    return { error: 'could be a decimal or thousands' };
  }

  const value = parseNumber(cell, detectDecimalSeparator(cell) ?? columnSeparator ?? '.');
  return value === null ? { error: 'should be a number' } : { value };
}

function parseTextCell(cell: string): ParseResult<string | null> {
  const text = readText(cell);
  if (text.length <= MAX_TEXT_LENGTH) return { value: text || null };
  return { error: `can have up to ${formatNumber(MAX_TEXT_LENGTH)} characters` };
}

/** An option is matched before the markers of a missing value, because `N/A` can be an option. */
function parseChoiceCell(cell: string, options: string[]): ParseResult<string | null> {
  const text = unescapeText(cell);
  const option =
    options.find((candidate) => candidate === text) ??
    options.find((candidate) => foldCase(candidate) === foldCase(text));

  if (option !== undefined) return { value: option };
  if (isMissingValue(cell)) return { value: null };
  return { error: `should be one of: ${options.join(', ')}` };
}

function parseBooleanCell(cell: string): ParseResult<boolean> {
  if (TRUE_PATTERN.test(cell)) return { value: true };
  return FALSE_PATTERN.test(cell) ? { value: false } : { error: 'should be yes or no' };
}

function foldCase(text: string): string {
  return text.normalize('NFC').toLowerCase();
}
