import { isEqual } from 'es-toolkit';

import { NO_FIX_ACCURACY_M } from '@/constants/records';
import { formatLength } from '@/services/geo/formatMeasurement';
import { formatAccuracy, formatCoordinates } from '@/services/geo/formatPosition';
import type { VersionedRecord } from '@/services/history/loadVersions';
import { formatSampleValue } from '@/services/samples/describeSample';
import { MARKER_COLORS } from '@/theme/colors';
import type { UnitSystem } from '@/types/geo';
import type { Asset, SampleField, Shape } from '@/types/records';
import { formatCount } from '@/utils/formatNumber';

export interface FormatContext {
  fields: readonly SampleField[];
  units: UnitSystem;
}

/** An empty string is a blank value. */
export interface PropertyChange {
  label: string;
  before: string;
  after: string;
}

interface Property {
  label: string;
  text: string;
  /** Compared as well, because `text` only summarises an outline. */
  coords?: Shape['coords'];
}

/** Returns the differences between two versions. Without `previous`, it lists every value. */
export function listChanges(
  previous: VersionedRecord | undefined,
  record: VersionedRecord,
  context: FormatContext,
): PropertyChange[] {
  const previousProperties = previous ? listProperties(previous, context) : [];

  return listProperties(record, context).flatMap((property, index) => {
    const previousProperty = previousProperties[index] ?? { label: property.label, text: '' };
    if (isEqual(previousProperty, property)) return [];

    const { label, text } = property;
    return previousProperty.text === text
      ? [{ label, before: '', after: 'Moved' }]
      : [{ label, before: previousProperty.text, after: text }];
  });
}

/** Every version of a record gives the same labels in the same order. */
function listProperties(record: VersionedRecord, { fields, units }: FormatContext): Property[] {
  if (record.collection === 'asset') return listAssetProperties(record, units);
  if (record.collection === 'shape') return listShapeProperties(record, units);

  return fields.map((field) => ({
    label: field.label,
    text: formatSampleValue(field, record.values[field.id]),
  }));
}

function listAssetProperties(asset: Asset, units: UnitSystem): Property[] {
  const hasFix = asset.accuracyM !== NO_FIX_ACCURACY_M;
  return [
    { label: 'Name', text: asset.name },
    { label: 'Code', text: asset.code ?? '' },
    { label: 'Position', text: formatCoordinates(asset) },
    { label: 'Accuracy', text: hasFix ? formatAccuracy(asset.accuracyM, units) : 'Not from GPS' },
    { label: 'Colour', text: getColorName(asset.color) },
    { label: 'Notes', text: asset.notes },
  ];
}

function listShapeProperties(shape: Shape, units: UnitSystem): Property[] {
  const [lng = 0, lat = 0] = shape.coords[0] ?? [];
  const radius = shape.radiusM === null ? null : formatLength(shape.radiusM, units);
  return [
    { label: 'Name', text: shape.name },
    shape.kind === 'circle'
      ? { label: 'Centre', text: formatCoordinates({ lat, lng }) }
      : { label: 'Outline', text: formatCount(shape.coords.length, 'point'), coords: shape.coords },
    { label: 'Radius', text: radius ? `${radius.value} ${radius.unit}` : '' },
  ];
}

function getColorName(color: string | null): string {
  if (color === null) return 'Project default';
  return MARKER_COLORS.find(({ hex }) => hex === color)?.name ?? color;
}
