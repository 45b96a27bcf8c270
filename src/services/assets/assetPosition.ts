import { round, sumBy } from 'es-toolkit';
import Joi from 'joi';

import { NO_FIX_ACCURACY_M } from '@/constants/records';
import { toLngLat, wrapLongitude } from '@/services/geo/coordinates';
import { getDistanceM } from '@/services/geo/measurement';
import { parseCoordinate } from '@/services/import/parseCoordinate';
import type { LngLat } from '@/types/geo';
import type { RecordPosition } from '@/types/records';

export const COORDINATES_SCHEMA = Joi.object<{ lat: number; lng: number }>({
  lat: buildCoordinateSchema('lat'),
  lng: buildCoordinateSchema('lng'),
});

/** A position from a map pin or typed coordinates, which has no measured accuracy. */
export function toManualPosition([lng, lat]: LngLat): RecordPosition {
  return { lat, lng: wrapLongitude(lng), accuracyM: NO_FIX_ACCURACY_M };
}

/**
 * Returns the inverse-variance weighted mean of `fixes`, or null if there are none. Consecutive GPS
 * errors are correlated, so the accuracy is not divided by √n: it is the weighted mean of the
 * reported accuracies, or the scatter of the fixes if that is larger.
 */
export function averageFixes(fixes: readonly RecordPosition[]): RecordPosition | null {
  const [firstFix] = fixes;
  if (!firstFix) return null;

  const getWeight = (fix: RecordPosition) => fix.accuracyM ** -2;
  const getMean = (getValue: (fix: RecordPosition) => number) =>
    sumBy(fixes, (fix) => getValue(fix) * getWeight(fix)) / sumBy(fixes, getWeight);

  const lat = getMean((fix) => fix.lat);
  const lng = wrapLongitude(getMean((fix) => wrapLongitude(fix.lng, firstFix.lng)));
  const scatterM = Math.sqrt(getMean((fix) => getDistanceM(toLngLat(fix), [lng, lat]) ** 2));
  const reportedAccuracyM = getMean((fix) => fix.accuracyM);
  return { lat, lng, accuracyM: round(Math.max(reportedAccuracyM, scatterM), 2) };
}

function buildCoordinateSchema(axis: 'lat' | 'lng'): Joi.Schema {
  return Joi.any()
    .custom((text: string, helpers) => {
      const { value, error } = parseCoordinate(text, axis);
      return error === undefined ? value : helpers.error('any.invalid', { reason: error });
    })
    .messages({ 'any.invalid': '{#reason}' });
}
