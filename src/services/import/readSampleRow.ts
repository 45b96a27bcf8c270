import { NO_FIX_ACCURACY_M } from '@/constants/records';
import { unescapeText } from '@/services/csv/textEscape';
import { readText } from '@/services/import/cells';
import type { ImportProject } from '@/services/import/importProject';
import { quoteText } from '@/services/import/parseResult';
import type { RowReader } from '@/services/import/RowReader';
import { getFieldKey } from '@/services/import/targets';
import type { Asset, RecordPosition, SampleContent, SampleField } from '@/types/records';

/** The result is valid only if `reader.reasons` is empty. */
export function readSampleRow(reader: RowReader, project: ImportProject): SampleContent | null {
  const asset = readAsset(reader, project);
  const timestamp = reader.readTimestamp('takenAt');
  const values = readValues(reader, project.fields);
  const position = readSamplePosition(reader, asset);
  if (!asset || !timestamp || !position) return null;

  return {
    collection: 'sample',
    assetId: asset.id,
    takenAt: timestamp.timestampMs,
    utcOffsetMinutes: timestamp.utcOffsetMinutes,
    ...position,
    values,
  };
}

function readAsset(reader: RowReader, project: ImportProject): Asset | null {
  const code = readText(reader.getCell('assetCode'));
  if (code) {
    // An export has the id in this column if neither the code nor the name identifies the asset.
    const asset = project.findAssetByCode(code) ?? project.findAssetById(code);
    return asset ?? reader.addReason(`No asset has the code ${quoteText(code)}`);
  }

  const id = readText(reader.getCell('assetId'));
  if (id) return project.findAssetById(id) ?? reader.addReason('No asset has this id');

  const name = unescapeText(reader.getCell('assetName'));
  if (!name) return reader.addReason('Asset code is missing');

  const [asset, secondAsset] = project.listAssetsByName(name);
  if (secondAsset) {
    return reader.addReason(`Several assets are named ${quoteText(name)}. Give this row a code`);
  }
  return asset ?? reader.addReason(`No asset is named ${quoteText(name)}`);
}

function readValues(reader: RowReader, fields: readonly SampleField[]): SampleContent['values'] {
  const initialReasonCount = reader.reasons.length;
  const values: SampleContent['values'] = {};
  for (const field of fields) {
    const value = reader.readFieldValue(field);
    if (value !== null) values[field.id] = value;
  }

  const isBlank = Object.keys(values).length === 0 && reader.reasons.length === initialReasonCount;
  if (isBlank && !allowsBlankSample(reader, fields)) {
    reader.addReason('Every sample value is missing');
  }
  return values;
}

/** An exported row is a sample that someone saved, even if it holds only a photo. */
function allowsBlankSample(reader: RowReader, fields: readonly SampleField[]): boolean {
  if (fields.length === 0) return true;

  const hasMappedField = fields.some((field) => reader.isMapped(getFieldKey(field)));
  return hasMappedField && reader.findExportedId() !== undefined;
}

function readSamplePosition(reader: RowReader, asset: Asset | null): RecordPosition | null {
  if (reader.hasValue('lat') || reader.hasValue('lng')) return reader.readPosition();
  return asset && { lat: asset.lat, lng: asset.lng, accuracyM: NO_FIX_ACCURACY_M };
}
