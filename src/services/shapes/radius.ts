import { tickStep } from 'd3-array';
import { clamp } from 'es-toolkit';
import Joi from 'joi';

import { LENGTH_UNITS } from '@/constants/units';
import { getDistanceM } from '@/services/geo/measurement';
import { unprojectPoint, type Viewport } from '@/services/geo/projection';
import { parseDecimal } from '@/services/validation/parseDecimal';
import type { UnitSystem } from '@/types/geo';
import { formatNumber } from '@/utils/formatNumber';

export const MIN_RADIUS_M = 0.01;
/** At this radius, π r² exceeds the area of the spherical cap by 0.05%. */
export const MAX_RADIUS_M = 500_000;

const INITIAL_RADIUS_PX = 90;

/** A round radius that is easy to drag at the viewport's scale. */
export function suggestRadiusM(viewport: Viewport, units: UnitSystem): number {
  const { size } = LENGTH_UNITS[units].small;
  const edgePoint = { x: viewport.width / 2 + INITIAL_RADIUS_PX, y: viewport.height / 2 };
  const distanceM = getDistanceM(viewport.center, unprojectPoint(edgePoint, viewport));
  return clamp(tickStep(0, distanceM / size, 1) * size, MIN_RADIUS_M, MAX_RADIUS_M);
}

/** A radius as it is typed, in metres or feet. Examples: `100 m`, `328.08 ft`. */
export function formatRadius(radiusM: number, units: UnitSystem): string {
  const { label, size } = LENGTH_UNITS[units].small;
  return `${formatNumber(radiusM / size, 2)} ${label}`;
}

/** Converts `radius` from text, in the metres or feet of `units`, to a number of metres. */
export function buildRadiusSchema(units: UnitSystem): Joi.ObjectSchema<{ radius: number }> {
  const { small, large } = LENGTH_UNITS[units];
  const maxRadiusText = `${Math.floor(MAX_RADIUS_M / large.size)} ${large.label}`;

  return Joi.object({
    radius: Joi.any().custom((text: string, helpers) => {
      const buildError = (reason: string) => helpers.message({ custom: `The radius ${reason}` });
      const { value, error } = parseDecimal(text);
      if (error !== undefined) return buildError(error);

      const radiusM = value * small.size;
      if (radiusM <= 0) return buildError('must be more than 0');
      if (radiusM < MIN_RADIUS_M) return buildError('is too small to measure');
      if (radiusM > MAX_RADIUS_M) return buildError(`can be up to ${maxRadiusText}`);
      return radiusM;
    }),
  });
}
