import type { LngLat } from '@/types/geo';

/** Set by the record writer and the server. All times are Unix milliseconds. */
export interface RecordMetadata {
  id: string;
  createdBy: string;
  updatedBy: string;
  updatedAt: number;
  deleted: boolean;
  writeId: string;
}

export interface ProjectSettingsContent {
  collection: 'project';
  name: string;
  description: string;
  defaultMarkerColor: string;
  createdAt: number;
}

export type FieldType = 'number' | 'text' | 'choice' | 'boolean';

/** The record id is the field's key in `Sample.values`. The id and `type` never change. */
export interface SampleFieldContent {
  collection: 'sample_field';
  label: string;
  type: FieldType;
  unit: string | null;
  options: string[];
  required: boolean;
  min: number | null;
  max: number | null;
  isInteger: boolean;
  sortIndex: number;
  isArchived: boolean;
}

export interface RecordPosition {
  lat: number;
  lng: number;
  /** `NO_FIX_ACCURACY_M` when the position did not come from a GPS fix. */
  accuracyM: number;
}

interface Importable {
  /** Identifies the imported row, so that a repeated import is detected after edits too. */
  importKey?: string;
}

export interface AssetContent extends RecordPosition, Importable {
  collection: 'asset';
  name: string;
  code: string | null;
  /** Null follows the project's default marker colour. */
  color: string | null;
  notes: string;
  /** The asset's id in the project from whose export it was imported. */
  sourceId?: string;
  createdAt: number;
}

export type SampleValue = number | string | boolean;

export interface SampleContent extends RecordPosition, Importable {
  collection: 'sample';
  assetId: string;
  /** Keyed by field id. A blank value has no entry. */
  values: Record<string, SampleValue>;
  takenAt: number;
  /** Minutes east of UTC at `takenAt`. */
  utcOffsetMinutes: number;
}

export interface PhotoContent {
  collection: 'photo';
  assetId: string;
  /** Null for a photo of the asset itself. */
  sampleId: string | null;
  width: number;
  height: number;
  takenAt: number;
  /** Base64 AES-256 key of the image file. It is stored only inside this encrypted record. */
  fileKey: string;
}

export type ShapeKind = 'line' | 'polygon' | 'circle';

/** Length and area are derived from the geometry, so they cannot disagree with it. */
export interface ShapeContent {
  collection: 'shape';
  kind: ShapeKind;
  name: string;
  /** A polygon's ring is not closed. A circle has one coordinate, its centre. */
  coords: LngLat[];
  radiusM: number | null;
  createdAt: number;
}

export type ProjectSettings = ProjectSettingsContent & RecordMetadata;
export type SampleField = SampleFieldContent & RecordMetadata;
export type Sample = SampleContent & RecordMetadata;
export type Photo = PhotoContent & RecordMetadata;
export type Shape = ShapeContent & RecordMetadata;

export interface Asset extends AssetContent, RecordMetadata {
  /** True when the server found `code` on another asset. Such a code matches no scan. */
  hasCodeConflict?: boolean;
}

export type RecordContent =
  | ProjectSettingsContent
  | SampleFieldContent
  | AssetContent
  | SampleContent
  | PhotoContent
  | ShapeContent;

export type ProjectRecord = ProjectSettings | SampleField | Asset | Sample | Photo | Shape;
export type Collection = ProjectRecord['collection'];
export type RecordOf<C extends Collection> = Extract<ProjectRecord, { collection: C }>;

/** A new record, or an existing one spread with its changes: `{ ...asset, deleted: true }`. */
export type RecordInput<Content extends RecordContent = RecordContent> = Content & {
  id: string;
  deleted?: boolean;
};
