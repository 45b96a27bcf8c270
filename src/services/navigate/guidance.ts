import { clamp } from 'es-toolkit';

import { getCompassPoint, type CompassPoint } from '@/services/geo/formatPosition';
import { formatNumber } from '@/utils/formatNumber';

export type TravelMode = 'walking' | 'driving';

const SPEEDS_KMH: Record<TravelMode, number> = { walking: 5, driving: 40 };

const MIN_ARRIVAL_RADIUS_M = 10;
const MAX_ARRIVAL_RADIUS_M = 50;
/** Having arrived, the user must move this many radii away to leave, so GPS drift changes nothing. */
const DEPARTURE_FACTOR = 2;

const MAX_STRAIGHT_TURN_DEG = 15;
const MAX_SLIGHT_TURN_DEG = 60;
const MAX_SIDE_TURN_DEG = 135;

const DIRECTION_NAMES: Record<CompassPoint, string> = {
  N: 'north',
  NE: 'north-east',
  E: 'east',
  SE: 'south-east',
  S: 'south',
  SW: 'south-west',
  W: 'west',
  NW: 'north-west',
};

export function isAtDestination(
  distanceM: number,
  accuracyM: number,
  wasAtDestination: boolean,
): boolean {
  const radiusM = clamp(accuracyM, MIN_ARRIVAL_RADIUS_M, MAX_ARRIVAL_RADIUS_M);
  return distanceM <= radiusM * (wasAtDestination ? DEPARTURE_FACTOR : 1);
}

/** Examples: `5 min`, `1 h 20 min`, `14 h`. */
export function formatTravelTime(distanceM: number, mode: TravelMode): string {
  const totalMinutes = Math.max(1, Math.round((distanceM / 1000 / SPEEDS_KMH[mode]) * 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;

  if (hours === 0) return `${minutes} min`;
  if (hours >= 10 || minutes === 0) return `${formatNumber(totalMinutes / 60, 0)} h`;
  return `${hours} h ${minutes} min`;
}

/** Example: `42°`. A decimal would only flicker with the GPS noise. */
export function formatWholeBearing(bearingDeg: number): string {
  return `${Math.round(bearingDeg) % 360}°`;
}

/** Example: `Head north-east`. */
export function describeDirection(bearingDeg: number): string {
  return `Head ${DIRECTION_NAMES[getCompassPoint(bearingDeg)]}`;
}

/** The shorter turn from `headingDeg` to `bearingDeg`: from −180 (left) to 180 (right). */
export function getTurnDeg(bearingDeg: number, headingDeg: number): number {
  return ((bearingDeg - headingDeg + 540) % 360) - 180;
}

export function describeTurn(turnDeg: number): string {
  const side = turnDeg < 0 ? 'left' : 'right';
  const angleDeg = Math.abs(turnDeg);

  if (angleDeg <= MAX_STRAIGHT_TURN_DEG) return 'Keep ahead';
  if (angleDeg <= MAX_SLIGHT_TURN_DEG) return `Bear ${side}`;
  return angleDeg <= MAX_SIDE_TURN_DEG ? `Turn ${side}` : 'Turn around';
}
