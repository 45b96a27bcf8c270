import type { Membership } from '@/types/api';
import type { Asset, Photo, RecordMetadata, Sample, SampleField, Shape } from '@/types/records';

export const USER_ID = '00000000-0000-4000-8000-000000000001';

const CREATED_AT_MS = Date.UTC(2027, 0, 4, 9, 0);
const POSITION = { lat: -36.4203, lng: 145.3507, accuracyM: 3 };

function buildMetadata(): RecordMetadata {
  return {
    id: crypto.randomUUID(),
    createdBy: USER_ID,
    updatedBy: USER_ID,
    updatedAt: CREATED_AT_MS,
    deleted: false,
    writeId: crypto.randomUUID(),
  };
}

export function buildAsset(overrides: Partial<Asset> = {}): Asset {
  return {
    ...buildMetadata(),
    ...POSITION,
    collection: 'asset',
    name: 'Packhouse east',
    code: null,
    color: null,
    notes: '',
    createdAt: CREATED_AT_MS,
    ...overrides,
  };
}

export function buildSample(overrides: Partial<Sample> = {}): Sample {
  return {
    ...buildMetadata(),
    ...POSITION,
    collection: 'sample',
    assetId: crypto.randomUUID(),
    values: {},
    takenAt: CREATED_AT_MS,
    utcOffsetMinutes: 0,
    ...overrides,
  };
}

export function buildField(overrides: Partial<SampleField> = {}): SampleField {
  return {
    ...buildMetadata(),
    collection: 'sample_field',
    label: 'Count',
    type: 'number',
    unit: null,
    options: [],
    required: false,
    min: null,
    max: null,
    isInteger: false,
    sortIndex: 0,
    isArchived: false,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return {
    ...buildMetadata(),
    collection: 'photo',
    assetId: crypto.randomUUID(),
    sampleId: null,
    width: 1600,
    height: 1200,
    takenAt: CREATED_AT_MS,
    fileKey: `${'A'.repeat(43)}=`,
    ...overrides,
  };
}

export function buildShape(overrides: Partial<Shape> = {}): Shape {
  return {
    ...buildMetadata(),
    collection: 'shape',
    kind: 'circle',
    name: 'Detection zone',
    coords: [[POSITION.lng, POSITION.lat]],
    radiusM: 100,
    createdAt: CREATED_AT_MS,
    ...overrides,
  };
}

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    id: crypto.randomUUID(),
    userId: USER_ID,
    role: 'editor',
    assetScope: 'all',
    sampleScope: 'all',
    editScope: 'all',
    expiresAt: null,
    accessVersion: crypto.randomUUID(),
    ...overrides,
  };
}
