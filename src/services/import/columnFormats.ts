/** Decides how each column writes its dates and numbers, or returns a question for the user. */
import { isNotNil, uniq } from 'es-toolkit';

import type { CsvTable } from '@/services/csv/readCsv';
import { listFilledCells } from '@/services/import/cells';
import { detectHemispheres, type HemisphereLookup } from '@/services/import/hemispheres';
import {
  detectDecimalSeparator,
  isAmbiguousNumber,
  parseNumber,
  type DecimalSeparator,
} from '@/services/import/parseNumber';
import { quoteText } from '@/services/import/parseResult';
import {
  combineDateAndTime,
  parseTimestamp,
  type DateOrder,
} from '@/services/import/parseTimestamp';
import { getFieldKey, type ColumnMapping, type TargetKey } from '@/services/import/targets';
import type { SampleField } from '@/types/records';
import { formatDate } from '@/utils/formatDate';

/** Matches `1,234.5` and `1.234.567`. */
const GROUPED_NUMBER_PATTERN = /[.,]\d{3}[.,]\d/;

export interface FormatAnswers {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

interface FormatQuestion {
  key: keyof FormatAnswers;
  /** Names the row and the value. */
  message: string;
  options: { value: DateOrder | DecimalSeparator; label: string; description: string }[];
}

export interface ColumnFormats {
  /** Undefined if the dates do not show their order. */
  dateOrder?: DateOrder;
  /** A number column whose values do not show the separator has no entry. */
  decimalSeparators: Partial<Record<TargetKey, DecimalSeparator>>;
  allowsCommaInCoordinates: boolean;
  getHemisphere: HemisphereLookup;
  /** One for each undecided format that changes the reading of a value. */
  questions: FormatQuestion[];
}

type FilledCell = ReturnType<typeof listFilledCells>[number];

export function detectColumnFormats(
  table: CsvTable,
  mapping: ColumnMapping,
  fields: readonly SampleField[],
): ColumnFormats {
  const listCells = (key: TargetKey) => listFilledCells(table, mapping[key]);
  const numberFields = fields.filter(({ type }) => type === 'number');
  const dates = detectDateOrder([...listCells('takenAt'), ...listCells('createdAt')]);
  const numbers = detectSeparators(table, listCells, [
    ...numberFields.map(getFieldKey),
    'accuracyM',
  ]);

  return {
    dateOrder: dates.order,
    decimalSeparators: numbers.separators,
    // In a comma-separated file, a stray decimal comma is a sign of a shifted row.
    allowsCommaInCoordinates:
      table.delimiter !== ',' || hasMostlyCommas([...listCells('lat'), ...listCells('lng')]),
    getHemisphere: detectHemispheres(table, mapping),
    questions: [dates.question, numbers.question].filter(isNotNil),
  };
}

function detectDateOrder(cells: FilledCell[]): { order?: DateOrder; question?: FormatQuestion } {
  const readings = cells
    .filter(({ cell }) => !/^\d{4}/.test(cell))
    .map((source) => ({
      source,
      dayFirstMs: parseTimestamp(source.cell, 'dayFirst')?.timestampMs,
      monthFirstMs: parseTimestamp(source.cell, 'monthFirst')?.timestampMs,
    }))
    .filter(({ dayFirstMs, monthFirstMs }) => dayFirstMs !== monthFirstMs);

  const needsDayFirst = readings.some(({ monthFirstMs }) => monthFirstMs === undefined);
  const needsMonthFirst = readings.some(({ dayFirstMs }) => dayFirstMs === undefined);
  if (needsDayFirst !== needsMonthFirst) {
    return { order: needsDayFirst ? 'dayFirst' : 'monthFirst' };
  }

  const example =
    readings.find(({ dayFirstMs, monthFirstMs }) => dayFirstMs && monthFirstMs) ?? readings[0];
  return { question: example && buildDateQuestion(example.source) };
}

function buildDateQuestion({ lineNumber, cell }: FilledCell): FormatQuestion {
  function describeReading(order: DateOrder): string {
    const timestamp = parseTimestamp(combineDateAndTime(cell, '12:00'), order);
    return timestamp ? formatDate(timestamp.timestampMs) : 'Rows like this one are skipped';
  }

  return {
    key: 'dateOrder',
    message: `Row ${lineNumber} has the date ${quoteText(cell)}. Does the day or the month come first?`,
    options: [
      { value: 'dayFirst', label: 'Day first', description: describeReading('dayFirst') },
      { value: 'monthFirst', label: 'Month first', description: describeReading('monthFirst') },
    ],
  };
}

function detectSeparators(
  { delimiter }: CsvTable,
  listCells: (key: TargetKey) => FilledCell[],
  numberKeys: TargetKey[],
): { separators: ColumnFormats['decimalSeparators']; question?: FormatQuestion } {
  const defaultSeparator = delimiter === ',' ? '.' : undefined;
  const fileCells = [...numberKeys.flatMap(listCells), ...listCells('lat')];
  const [firstSeparator = defaultSeparator, secondSeparator] = listSeparators(fileCells);
  const fileSeparator = secondSeparator ? undefined : firstSeparator;
  const groupsThousands = fileCells.some(({ cell }) => GROUPED_NUMBER_PATTERN.test(cell));

  const separators: ColumnFormats['decimalSeparators'] = {};
  let question: FormatQuestion | undefined;
  for (const key of numberKeys) {
    const cells = listCells(key);
    const columnSeparators = listSeparators(cells);
    const hasOwnSeparator = columnSeparators.length === 1;
    const separator = hasOwnSeparator ? columnSeparators[0] : fileSeparator;
    // Thousands need evidence, so that one mistyped `1,5` cannot multiply every `1.234` by 1,000.
    const allowsThousands = groupsThousands || (hasOwnSeparator && separator === defaultSeparator);
    const undecidedCell = cells
      .filter(({ cell }) => isAmbiguousNumber(cell))
      .find(({ cell }) => !separator || !(allowsThousands || cell.includes(separator)));

    if (undecidedCell) question ??= buildNumberQuestion(undecidedCell);
    else separators[key] = separator;
  }
  return { separators, question };
}

function listSeparators(cells: FilledCell[]): DecimalSeparator[] {
  return uniq(cells.map(({ cell }) => detectDecimalSeparator(cell))).filter(isNotNil);
}

function buildNumberQuestion({ lineNumber, cell }: FilledCell): FormatQuestion {
  const buildOption = (value: DecimalSeparator) => ({
    value,
    label: cell.includes(value) ? 'A decimal' : 'Thousands',
    description: String(parseNumber(cell, value)),
  });

  return {
    key: 'decimalSeparator',
    message: `Row ${lineNumber} has the number ${quoteText(cell)}. Is that a decimal or thousands?`,
    options: [buildOption('.'), buildOption(',')],
  };
}

function hasMostlyCommas(cells: FilledCell[]): boolean {
  const countCellsWith = (mark: string) => cells.filter(({ cell }) => cell.includes(mark)).length;
  return countCellsWith(',') > countCellsWith('.');
}
