/** Prints what the Import screen would read from a file. See docs/formats.md. */
import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { pick } from 'es-toolkit';

import type { CsvTable } from '@/services/csv/readCsv';
import { formatTimestamp } from '@/services/export/formatTimestamp';
import { detectColumnFormats, type FormatAnswers } from '@/services/import/columnFormats';
import { buildImportProject, type ImportProject } from '@/services/import/importProject';
import { previewImport, type ValidRow } from '@/services/import/previewImport';
import { readImportFile } from '@/services/import/readImportFile';
import { suggestMapping } from '@/services/import/suggestMapping';
import {
  listTargets,
  listUnmappedTargets,
  normalizeHeader,
  type ColumnMapping,
} from '@/services/import/targets';
import type { Asset } from '@/types/records';
import { toError } from '@/utils/errors';
import { buildAsset, buildField } from '@dev/testing/builders';

const USAGE =
  'Usage: npm run -s import:preview -- FILE [--kind assets|samples] [--assets JSON_FILE] [--map TARGET=COLUMN]... [--date-order day-first|month-first] [--decimal point|comma]';

const KINDS = { assets: 'assets', samples: 'samples' } as const;
const DATE_ORDERS = { 'day-first': 'dayFirst', 'month-first': 'monthFirst' } as const;
const DECIMAL_SEPARATORS = { point: '.', comma: ',' } as const;
const ANSWER_HINTS: Record<keyof FormatAnswers, string> = {
  dateOrder: 'Pass --date-order day-first or --date-order month-first.',
  decimalSeparator: 'Pass --decimal point or --decimal comma.',
};
const BUILT_IN_TARGETS = {
  assets: ['name', 'code', 'lat', 'lng', 'notes'],
  samples: ['assetCode', 'assetId', 'takenAt', 'lat', 'lng'],
};

async function printPreview(): Promise<void> {
  const { path, kind, assetsPath, columnsByTarget, answers } = parseOptions();
  const fieldNames = [...columnsByTarget.keys()].filter(
    (target) => !BUILT_IN_TARGETS[kind].includes(target),
  );
  if (kind === 'assets' && fieldNames.length > 0) {
    throw new Error(
      `Unknown target "${fieldNames[0]}". Asset targets are ${BUILT_IN_TARGETS.assets.join(', ')}.`,
    );
  }

  const { size: sizeBytes } = await stat(path);
  const table = await readImportFile({ name: path, sizeBytes, readBytes: () => readFile(path) });
  const fields = fieldNames.map((name) => buildField({ id: name, label: name }));
  const project = buildImportProject({ assets: await loadAssets(assetsPath), samples: [], fields });

  const targets = listTargets(kind, fields);
  const fixedEntries = [...columnsByTarget].map(([target, column]) => [
    fieldNames.includes(target) ? `field:${target}` : target,
    findColumnIndex(table, column),
  ]);
  const mapping = suggestMapping(table, targets, project, Object.fromEntries(fixedEntries));
  const [unmappedTarget] = listUnmappedTargets(targets, mapping);
  if (unmappedTarget) {
    const { key } = unmappedTarget;
    throw new Error(`No column for ${key}. Pass --map ${key}=COLUMN. ${describeColumns(table)}`);
  }

  const formats = detectColumnFormats(table, mapping, fields);
  const question = formats.questions.find(({ key }) => !answers[key]);
  if (question) throw new Error(`${question.message} ${ANSWER_HINTS[question.key]}`);

  const preview = previewImport({ kind, fileName: path, table, project, mapping, answers });
  const output = {
    validRows: preview.validRows.map((row) => serializeRow(row, mapping, project)),
    invalidRows: preview.invalidRows.map((row) => pick(row, ['lineNumber', 'reasons'])),
  };
  console.log(JSON.stringify(output, null, 2));
}

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      kind: { type: 'string' },
      assets: { type: 'string' },
      map: { type: 'string', multiple: true, default: [] },
      'date-order': { type: 'string' },
      decimal: { type: 'string' },
    },
  });
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) throw new Error(USAGE);

  return {
    path,
    kind: parseChoice('--kind', values.kind, KINDS) ?? 'assets',
    assetsPath: values.assets,
    columnsByTarget: new Map(values.map.map(parseAssignment)),
    answers: {
      dateOrder: parseChoice('--date-order', values['date-order'], DATE_ORDERS),
      decimalSeparator: parseChoice('--decimal', values.decimal, DECIMAL_SEPARATORS),
    },
  };
}

function parseChoice<Value>(
  optionName: string,
  text: string | undefined,
  choices: Record<string, Value>,
): Value | undefined {
  if (text === undefined) return undefined;
  if (Object.hasOwn(choices, text)) return choices[text];
  throw new Error(`${optionName} must be ${Object.keys(choices).join(' or ')}, not "${text}".`);
}

function parseAssignment(text: string): [target: string, column: string] {
  const separatorIndex = text.indexOf('=');
  if (separatorIndex < 1) throw new Error(`--map must be TARGET=COLUMN, not "${text}".`);
  return [text.slice(0, separatorIndex), text.slice(separatorIndex + 1)];
}

async function loadAssets(path: string | undefined): Promise<Asset[]> {
  if (path === undefined) return [];

  const { validRows } = JSON.parse(await readFile(path, 'utf8')) as {
    validRows?: Partial<Asset>[];
  };
  if (!validRows) throw new Error(`--assets ${path} has no validRows: pass an asset preview.`);
  return validRows.map((row) => buildAsset(row));
}

/** An empty `column` leaves the target unmapped. */
function findColumnIndex(table: CsvTable, column: string): number | undefined {
  if (column === '') return undefined;
  if (table.headers.includes(column)) return table.headers.indexOf(column);

  const index = table.headers.map(normalizeHeader).indexOf(normalizeHeader(column));
  if (index < 0) throw new Error(`No column is named "${column}". ${describeColumns(table)}`);
  return index;
}

function describeColumns({ headers }: CsvTable): string {
  return `The columns are: ${headers.join(', ')}.`;
}

function serializeRow({ content }: ValidRow, mapping: ColumnMapping, project: ImportProject) {
  if (content.collection === 'asset') return pick(content, ['name', 'code', 'lat', 'lng', 'notes']);

  const { assetId, takenAt, utcOffsetMinutes } = content;
  return {
    assetCode: project.findAssetById(assetId)?.code,
    assetId: mapping.assetId === undefined ? undefined : assetId,
    takenAt: formatTimestamp(takenAt, utcOffsetMinutes),
    ...pick(content, ['lat', 'lng', 'values']),
  };
}

printPreview().catch((error: unknown) => {
  console.error(toError(error).message);
  process.exitCode = 1;
});
