import { deburr, uniq } from 'es-toolkit';

import type { SampleField } from '@/types/records';

export type ImportKind = 'assets' | 'samples';

export type TargetKey =
  | 'name'
  | 'code'
  | 'notes'
  | 'color'
  | 'createdAt'
  | 'lat'
  | 'lng'
  | 'accuracyM'
  | 'assetCode'
  | 'assetId'
  | 'assetName'
  | 'takenAt'
  | 'timeOfDay'
  | `field:${string}`;

/** The column index of each mapped target. Several targets may share a column. */
export type ColumnMapping = Partial<Record<TargetKey, number>>;

/** A record property that a column can be mapped to. */
export interface ImportTarget {
  key: TargetKey;
  label: string;
  isRequired?: boolean;
  /** Shown while the target has no column. */
  hint?: string;
  /** Headers that name this target, exactly or after `normalizeHeader`, best first. */
  aliases: readonly string[];
  /** Words that suggest this target as part of a longer header, best first. */
  keywords?: readonly string[];
}

const MAX_UNIT_SYMBOL_LENGTH = 3;

const SITE_NOUNS = ['asset', 'site', 'trap', 'plot', 'station', 'point', 'tree', 'location'];
const CODE_NOUNS = ['code', 'tag', 'tagcode', 'tagid', 'barcode', 'codigo'];
const SITE_CODE_ALIASES = SITE_NOUNS.flatMap((noun) =>
  ['code', 'id', 'no', 'number'].map((suffix) => noun + suffix),
);
const NAME_ALIASES = ['name', ...SITE_NOUNS.map((noun) => `${noun}name`), 'nombre', 'nom', 'naam'];

const LATITUDE: ImportTarget = {
  key: 'lat',
  label: 'Latitude',
  aliases: ['lat', 'latitude', 'decimallatitude', 'decimallat', 'y', 'north', 'northing'],
  keywords: ['latitude', 'lat', 'latitud', 'breite', 'breitengrad', 'northing', 'y'],
};
const LONGITUDE: ImportTarget = {
  key: 'lng',
  label: 'Longitude',
  aliases: ['lng', 'lon', 'long', 'longitude', 'decimallongitude', 'decimallong', 'x', 'east'],
  keywords: ['longitude', 'lng', 'lon', 'long', 'longitud', 'lange', 'langengrad', 'easting', 'x'],
};
const ACCURACY: ImportTarget = { key: 'accuracyM', label: 'Accuracy (m)', aliases: ['accuracym'] };

const ASSET_TARGETS: readonly ImportTarget[] = [
  {
    key: 'name',
    label: 'Name',
    isRequired: true,
    aliases: [...NAME_ALIASES, ...SITE_NOUNS, 'locality', 'label', 'title', 'species'],
    keywords: ['name'],
  },
  { ...LATITUDE, isRequired: true },
  { ...LONGITUDE, isRequired: true },
  {
    key: 'code',
    label: 'Code',
    aliases: [...CODE_NOUNS, ...SITE_CODE_ALIASES],
    keywords: ['code', 'tag', 'id'],
  },
  {
    key: 'notes',
    label: 'Notes',
    aliases: ['notes', 'note', 'comments', 'comment', 'remarks', 'description'],
    keywords: ['notes', 'comments', 'remarks'],
  },
  ACCURACY,
  { key: 'color', label: 'Marker colour', aliases: ['color', 'colour', 'markercolour'] },
  { key: 'createdAt', label: 'Date added', aliases: ['createdat'] },
];

const SAMPLE_TARGETS: readonly ImportTarget[] = [
  {
    key: 'assetCode',
    label: 'Asset code',
    aliases: ['assetcode', ...CODE_NOUNS, ...SITE_NOUNS, ...SITE_CODE_ALIASES],
    keywords: ['code', 'tag'],
  },
  {
    key: 'assetName',
    label: 'Asset name',
    hint: 'For rows with no code',
    aliases: ['assetname', ...NAME_ALIASES, ...SITE_NOUNS],
  },
  {
    key: 'takenAt',
    label: 'Date',
    isRequired: true,
    aliases: ['takenat', 'datetime', 'timestamp', 'eventdate', 'date', 'datum', 'fecha', 'time'],
    keywords: ['date', 'taken', 'sampled'],
  },
];

const SAMPLE_DETAIL_TARGETS: readonly ImportTarget[] = [
  {
    key: 'timeOfDay',
    label: 'Time',
    hint: 'If it is not part of the date',
    aliases: ['time'],
    keywords: ['time'],
  },
  LATITUDE,
  LONGITUDE,
  ACCURACY,
  { key: 'assetId', label: 'Asset id', hint: 'For rows with no code', aliases: ['assetid'] },
];

const KNOWN_HEADERS = new Set(
  [...ASSET_TARGETS, ...SAMPLE_TARGETS].flatMap(({ aliases }) => aliases),
);

/** Headers that only a field's whole label may match. */
const RESERVED_HEADERS = new Set([
  'id',
  ...[...SAMPLE_TARGETS, ...SAMPLE_DETAIL_TARGETS].flatMap(({ aliases }) => aliases),
]);

/** In the order in which the mapping step lists them. */
export function listTargets(
  kind: ImportKind,
  fields: readonly SampleField[],
): readonly ImportTarget[] {
  if (kind === 'assets') return ASSET_TARGETS;

  const nouns = fields.flatMap(listNouns);
  const fieldTargets = fields.map((field) => buildFieldTarget(field, nouns));
  return [...SAMPLE_TARGETS, ...fieldTargets, ...SAMPLE_DETAIL_TARGETS];
}

export function getFieldKey({ id }: SampleField): TargetKey {
  return `field:${id}`;
}

/** Returns the targets that need a column before any row can be valid. */
export function listUnmappedTargets(
  targets: readonly ImportTarget[],
  mapping: ColumnMapping,
): ImportTarget[] {
  const needsAssetCode = mapping.assetId === undefined && mapping.assetName === undefined;
  return targets
    .filter(({ key, isRequired }) => (key === 'assetCode' ? needsAssetCode : isRequired))
    .filter(({ key }) => mapping[key] === undefined);
}

/** Example: `decimalLatitude (°N)` gives `decimal`, `latitude`, `n`. */
export function splitHeaderWords(header: string): string[] {
  return deburr(header)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[^a-z0-9\u00c0-\uffff]+/)
    .filter(Boolean);
}

export function normalizeHeader(header: string): string {
  return splitHeaderWords(header).join('') || header;
}

export function isKnownHeader(header: string): boolean {
  return KNOWN_HEADERS.has(normalizeHeader(header));
}

function buildFieldTarget(field: SampleField, allNouns: readonly string[]): ImportTarget {
  const { label, unit, required } = field;
  // `Count` names the field `Fly count`, unless the project also has `Moth count`.
  const uniqueNouns = listNouns(field).filter(
    (noun) => allNouns.indexOf(noun) === allNouns.lastIndexOf(noun),
  );
  const labelWithUnit = `${label} ${unit ?? ''}`;
  const aliases = [label, normalizeHeader(label), normalizeHeader(labelWithUnit), ...uniqueNouns];

  return { key: getFieldKey(field), label, isRequired: required, aliases };
}

/** The label's last word and the unit. Example: `Fly count (adults)` in flies gives `count`, `flies`. */
function listNouns({ label, unit }: SampleField): string[] {
  const lastWord = splitHeaderWords(label.replace(/\(.*\)/, '')).at(-1) ?? '';
  // A symbol such as `min` is too likely to mean something else as a header.
  const unitWord = unit && unit.length > MAX_UNIT_SYMBOL_LENGTH ? normalizeHeader(unit) : '';
  return uniq([lastWord, unitWord]).filter(
    (noun) => noun.length > 1 && !RESERVED_HEADERS.has(noun),
  );
}
