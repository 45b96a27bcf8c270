import {
  formatAccuracy,
  formatCoordinates,
  formatOffset,
  formatRoundedDistance,
  getCompassPoint,
} from '@/services/geo/formatPosition';
import { buildPosition } from '@dev/testing/geometry';

it('formats coordinates to 6 decimals, latitude first, with a true minus sign', () => {
  expect(formatCoordinates({ lat: -36.4203124, lng: 145.35 })).toBe('−36.420312, 145.350000');
});

it.each([
  [46.4, 'metric', '46 m'],
  [999.6, 'metric', '1 km'],
  [1240, 'metric', '1.2 km'],
  [12_400, 'metric', '12 km'],
  [100, 'imperial', '328 ft'],
  [2414, 'imperial', '1.5 mi'],
] as const)('rounds %d m in %s units to %s', (distanceM, units, expected) => {
  expect(formatRoundedDistance(distanceM, units)).toBe(expected);
});

it.each([
  [3.2, '± 3 m'],
  [0.2, '± 1 m'],
  [-1, 'No GPS fix'],
])('formats an accuracy of %d m as %s', (accuracyM, expected) => {
  expect(formatAccuracy(accuracyM, 'metric')).toBe(expected);
});

it.each([
  [22, 'N'],
  [23, 'NE'],
  [180, 'S'],
  [350, 'N'],
])('gives a bearing of %d° the compass point %s', (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});

it('formats an offset as a distance and a compass point', () => {
  expect(formatOffset([0, 0], buildPosition(30, 40), 'metric')).toBe('50 m NE');
});
