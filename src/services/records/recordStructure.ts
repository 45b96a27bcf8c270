/**
 * The structure that screens rely on. It runs on every pulled record, so it uses plain predicates
 * and not joi, and it never applies today's field rules to an older sample.
 */
import { MAX_SHAPE_VERTEX_COUNT } from '@/constants/limits';
import type { Collection, RecordContent } from '@/types/records';

type Check = (value: unknown) => boolean;
type PropertyChecks = {
  [Content in RecordContent as Content['collection']]: Record<
    Exclude<keyof Content, 'collection'>,
    Check
  >;
};

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);
const MAX_UTC_OFFSET_MINUTES = 24 * 60;

const isString: Check = (value) => typeof value === 'string';
const isOptionalString: Check = (value) => value === undefined || isString(value);
const isBoolean: Check = (value) => typeof value === 'boolean';
const isNumber: Check = (value) => Number.isFinite(value);
const isColor: Check = (value) => typeof value === 'string' && /^#[0-9A-F]{6}$/i.test(value);
const isLatitude = allowMagnitude(90);
const isLongitude = allowMagnitude(180);
const isTimestamp = allowMagnitude(MAX_TIMESTAMP_MS);
const isLngLat: Check = (value) =>
  Array.isArray(value) && isLongitude(value[0]) && isLatitude(value[1]);
const isSampleValue: Check = (value) => isNumber(value) || isString(value) || isBoolean(value);

const POSITION_CHECKS = { lat: isLatitude, lng: isLongitude, accuracyM: isNumber };

const CHECKS: PropertyChecks = {
  project: {
    name: isString,
    description: isString,
    defaultMarkerColor: isColor,
    createdAt: isTimestamp,
  },
  sample_field: {
    label: isString,
    type: allowValues('number', 'text', 'choice', 'boolean'),
    unit: allowNull(isString),
    options: (value) => Array.isArray(value) && value.every(isString),
    required: isBoolean,
    min: allowNull(isNumber),
    max: allowNull(isNumber),
    isInteger: isBoolean,
    sortIndex: isNumber,
    isArchived: isBoolean,
  },
  asset: {
    ...POSITION_CHECKS,
    name: isString,
    code: allowNull(isString),
    color: allowNull(isColor),
    notes: isString,
    sourceId: isOptionalString,
    importKey: isOptionalString,
    createdAt: isTimestamp,
  },
  sample: {
    ...POSITION_CHECKS,
    assetId: isString,
    values: (value) => isObject(value) && Object.values(value).every(isSampleValue),
    takenAt: isTimestamp,
    importKey: isOptionalString,
    utcOffsetMinutes: allowMagnitude(MAX_UTC_OFFSET_MINUTES),
  },
  photo: {
    assetId: isString,
    sampleId: allowNull(isString),
    width: isNumber,
    height: isNumber,
    takenAt: isTimestamp,
    fileKey: isString,
  },
  shape: {
    kind: allowValues('line', 'polygon', 'circle'),
    name: isString,
    coords: (value) =>
      Array.isArray(value) &&
      value.length > 0 &&
      value.length <= MAX_SHAPE_VERTEX_COUNT &&
      value.every(isLngLat),
    radiusM: allowNull(isNumber),
    createdAt: isTimestamp,
  },
};

export function isRecordContent(value: unknown, collection: Collection): value is RecordContent {
  if (!isObject(value) || value.collection !== collection) return false;
  return Object.entries(CHECKS[collection]).every(([property, isValid]) =>
    isValid(value[property]),
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function allowMagnitude(maxMagnitude: number): Check {
  return (value) => typeof value === 'number' && Math.abs(value) <= maxMagnitude;
}

function allowNull(isValid: Check): Check {
  return (value) => value === null || isValid(value);
}

function allowValues(...values: unknown[]): Check {
  return (value) => values.includes(value);
}
