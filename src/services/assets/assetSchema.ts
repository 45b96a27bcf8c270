import Joi from 'joi';

import { MAX_CODE_LENGTH } from '@/constants/limits';
import { findCodeError } from '@/services/assets/codeConflict';
import type { RecordIndex } from '@/services/records/RecordIndex';
import { buildNameSchema, buildTextSchema } from '@/services/validation/textSchemas';
import type { Asset, AssetContent, RecordPosition } from '@/types/records';

export interface AssetValues {
  name: string;
  code: string;
  /** Null takes the GPS position at the time of saving. */
  position: RecordPosition | null;
  color: string | null;
  notes: string;
}

export const EMPTY_ASSET_VALUES: AssetValues = {
  name: '',
  code: '',
  position: null,
  color: null,
  notes: '',
};

/** Reads `records` at each validation, so it sees a code that a teammate has just taken. */
export function buildAssetSchema(
  records: RecordIndex,
  assetId: string,
): Joi.ObjectSchema<AssetValues> {
  return Joi.object<AssetValues>({
    name: buildNameSchema('Name'),
    code: buildTextSchema('Code', MAX_CODE_LENGTH)
      .custom((code: string, helpers) => {
        const reason = findCodeError(records, { id: assetId, code });
        return reason ? helpers.error('any.invalid', { reason }) : code;
      })
      .messages({ 'any.invalid': '{#reason}' }),
    position: Joi.object().allow(null),
    color: Joi.string().allow(null),
    notes: buildTextSchema('Notes'),
  });
}

export function toAssetValues(asset: Asset): AssetValues {
  const { name, code, lat, lng, accuracyM, color, notes } = asset;
  return { name, code: code ?? '', position: { lat, lng, accuracyM }, color, notes };
}

export function toAssetContent(
  { name, code, color, notes }: AssetValues,
  { lat, lng, accuracyM }: RecordPosition,
  createdAt: number,
): AssetContent {
  return {
    collection: 'asset',
    name,
    code: code || null,
    lat,
    lng,
    accuracyM,
    color,
    notes,
    createdAt,
  };
}
