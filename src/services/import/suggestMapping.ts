import { meanBy, uniq } from 'es-toolkit';

import type { CsvTable } from '@/services/csv/readCsv';
import { listFilledCells, readText } from '@/services/import/cells';
import {
  EXPORTED_ID_COLUMN_INDEX,
  hasExportLayout,
  isLeadingSampleHeader,
  SAMPLE_EXPORT_MAPPING,
} from '@/services/import/exportLayout';
import type { ImportProject } from '@/services/import/importProject';
import { parseCoordinate } from '@/services/import/parseCoordinate';
import { parseNumber } from '@/services/import/parseNumber';
import { isTimeOfDay, parseTimestamp } from '@/services/import/parseTimestamp';
import { parseColor } from '@/services/import/readAssetRow';
import {
  normalizeHeader,
  splitHeaderWords,
  type ColumnMapping,
  type ImportTarget,
  type TargetKey,
} from '@/services/import/targets';

const SAMPLED_ROW_COUNT = 100;

// Values outweigh headers: `Latitude (degrees)` with degrees beats `Latitude` with packed integers.
const ALIAS_SCORE = 4;
const KEYWORD_SCORE = 2;
const VALUE_SCORE = 3;
const RANK_PENALTY = 0.01;
const MIN_FIT = 0.5;
const MIN_FIT_WITHOUT_HEADER = 0.8;

/** Optional targets that a matching header alone would turn into a cause of invalid rows. */
const VALUE_DEPENDENT_KEYS: TargetKey[] = [
  'code',
  'color',
  'createdAt',
  'timeOfDay',
  'accuracyM',
  'assetName',
];
const SMALL_INTEGER_PATTERN = /^\d{1,5}$/;
const NON_MIDNIGHT_TIME_PATTERN = /[T ](?!00?:00)\d\d?:\d\d/i;
const COORDINATE_HEADER_PATTERN = /itud|(lat|lng|long?)(dd|deg|[nsew])?$/;
const PRECISE_ANGLE_PATTERN = /[.,]\d{4}|[°º]/;

interface ColumnSample {
  index: number;
  header: string;
  cells: string[];
}

/** Suggests a column for each target from the headers and the values. `fixedMapping` is kept. */
export function suggestMapping(
  table: CsvTable,
  targets: readonly ImportTarget[],
  project: ImportProject,
  fixedMapping: ColumnMapping = {},
): ColumnMapping {
  const isSampleExport =
    targets.some(({ key }) => key === 'takenAt') && hasExportLayout(table, 'samples');
  const columns = isSampleExport ? sampleExportedColumns(table) : sampleColumns(table);
  const mapping = { ...(isSampleExport && SAMPLE_EXPORT_MAPPING), ...fixedMapping };
  const isUnused = ({ index }: ColumnSample) => !Object.values(mapping).includes(index);

  const matches = targets
    .flatMap((target) =>
      columns.map((column) => ({ target, column, score: scoreColumn(column, target, project) })),
    )
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  for (const { target, column } of matches) {
    if (!(target.key in mapping) && isUnused(column)) mapping[target.key] = column.index;
  }

  for (const target of targets.filter(({ key }) => !(key in mapping))) {
    const [column, secondColumn] = columns.filter(
      (candidate) => isUnused(candidate) && isRecognized(candidate, target, project),
    );
    if (column && !secondColumn) mapping[target.key] = column.index;
  }

  if (!('name' in mapping) && mapping.code !== undefined) mapping.name = mapping.code;

  // A second time, such as an end time, must not replace the one in the date column.
  const dateCells = columns.find(({ index }) => index === mapping.takenAt)?.cells ?? [];
  if (dateCells.some((cell) => NON_MIDNIGHT_TIME_PATTERN.test(cell))) delete mapping.timeOfDay;
  return mapping;
}

function sampleColumns({ headers, rows }: CsvTable): ColumnSample[] {
  const sample = { rows: rows.slice(0, SAMPLED_ROW_COUNT) };
  return headers.map((header, index) => ({
    index,
    header,
    cells: listFilledCells(sample, index).map(({ cell }) => cell),
  }));
}

/** Omits the id, and restores the label of a field whose header the export numbered. */
function sampleExportedColumns(table: CsvTable): ColumnSample[] {
  return sampleColumns(table)
    .filter(({ index }) => index !== EXPORTED_ID_COLUMN_INDEX)
    .map((column) => {
      const label = column.header.replace(/ \(2\)$/, '');
      return isLeadingSampleHeader(label) ? { ...column, header: label } : column;
    });
}

function scoreColumn(column: ColumnSample, target: ImportTarget, project: ImportProject): number {
  const headerScore = scoreHeader(column.header, target);
  if (headerScore === 0 || isUnlikelyPosition(column, target)) return 0;

  // Repeated values under the header `code` are conflicts to report, not a reason to ignore it.
  const isNamedCode = target.key === 'code' && headerScore === ALIAS_SCORE;
  const fit = isNamedCode ? 1 : measureFit(column.cells, target.key, project);
  if (fit < MIN_FIT && VALUE_DEPENDENT_KEYS.includes(target.key)) return 0;
  return headerScore + fit * VALUE_SCORE;
}

/** In a file of samples, `x` and `y` are often row numbers or metres within a plot. */
function isUnlikelyPosition({ header, cells }: ColumnSample, target: ImportTarget): boolean {
  const isOptionalCoordinate = (target.key === 'lat' || target.key === 'lng') && !target.isRequired;
  if (!isOptionalCoordinate || COORDINATE_HEADER_PATTERN.test(normalizeHeader(header)))
    return false;

  return !cells.some((cell) => PRECISE_ANGLE_PATTERN.test(cell));
}

function scoreHeader(header: string, { aliases, keywords = [] }: ImportTarget): number {
  const spellings = [header, normalizeHeader(header)];
  const aliasIndex = aliases.findIndex((alias) => spellings.includes(alias));
  if (aliasIndex >= 0) return ALIAS_SCORE - aliasIndex * RANK_PENALTY;

  const words = splitHeaderWords(header);
  const keywordIndex = keywords.findIndex((keyword) => words.includes(keyword));
  return keywordIndex >= 0 ? KEYWORD_SCORE - keywordIndex * RANK_PENALTY : 0;
}

/** True if the values alone identify the column, whatever its header. */
function isRecognized(
  { cells }: ColumnSample,
  target: ImportTarget,
  project: ImportProject,
): boolean {
  return (
    cells.some((cell) => isDistinctive(cell, target)) &&
    measureFit(cells, target.key, project) >= MIN_FIT_WITHOUT_HEADER
  );
}

/** A measurement must not be mistaken for a sample's optional position or for a numeric code. */
function isDistinctive(cell: string, { key, isRequired = false }: ImportTarget): boolean {
  if (key === 'lat' || key === 'lng') return isRequired && PRECISE_ANGLE_PATTERN.test(cell);
  if (key === 'assetCode' || key === 'assetName') return !SMALL_INTEGER_PATTERN.test(cell);
  return key === 'takenAt';
}

/** Returns the fraction of `cells` that are valid for the target. */
function measureFit(cells: string[], key: TargetKey, project: ImportProject): number {
  if (cells.length === 0) return MIN_FIT;
  if (key === 'code') return uniq(cells).length / cells.length;
  return meanBy(cells, (cell) => Number(isValidCell(cell, key, project)));
}

function isValidCell(cell: string, key: TargetKey, project: ImportProject): boolean {
  switch (key) {
    case 'lat':
    case 'lng':
      return parseCoordinate(cell, key).error === undefined;
    case 'takenAt':
    case 'createdAt':
      return (parseTimestamp(cell, 'dayFirst') ?? parseTimestamp(cell, 'monthFirst')) !== null;
    case 'timeOfDay':
      return isTimeOfDay(cell);
    case 'accuracyM':
      return (parseNumber(cell, '.') ?? parseNumber(cell, ',')) !== null;
    case 'color':
      return parseColor(cell) !== null;
    case 'assetCode':
      return project.findAssetByCode(readText(cell)) !== undefined;
    case 'assetId':
      return project.findAssetById(cell) !== undefined;
    case 'assetName':
      return project.listAssetsByName(readText(cell)).length > 0;
    default:
      return true;
  }
}
