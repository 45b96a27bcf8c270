import {
  formatArea,
  formatBearing,
  formatFullLength,
  formatLength,
  joinQuantity,
} from '@/services/geo/formatMeasurement';

it.each([
  [272.8, 'metric', '272.80 m'],
  [999.996, 'metric', '1.00 km'],
  [12_340, 'metric', '12.34 km'],
  [100, 'imperial', '328.08 ft'],
  [1609.344, 'imperial', '1.00 mi'],
] as const)('formats a length of %d m in %s units as %s', (lengthM, units, expected) => {
  expect(joinQuantity(formatLength(lengthM, units))).toBe(expected);
});

it.each([
  [833.16, '833.16 m'],
  [1254.3, '1,254.30 m (1.25 km)'],
  [5_570_250, '5,570.25 km'],
])('formats a full length of %d m as %s', (lengthM, expected) => {
  expect(joinQuantity(formatFullLength(lengthM, 'metric'))).toBe(expected);
});

it.each([
  [1, 'metric', '1.00 m²'],
  [Math.PI * 100 ** 2, 'metric', '31,415.93 m² (3.14 ha)'],
  [Math.PI * 1000 ** 2, 'metric', '314.16 ha'],
  [4046.8564224, 'imperial', '43,560.00 ft² (1.00 acres)'],
  [1_000_000, 'imperial', '247.11 acres'],
] as const)('formats an area of %d m² in %s units as %s', (areaM2, units, expected) => {
  expect(joinQuantity(formatArea(areaM2, units))).toBe(expected);
});

it.each([
  [48.374, '48.4° NE'],
  [359.97, '0.0° N'],
])('formats a bearing of %d° as %s', (bearingDeg, expected) => {
  expect(formatBearing(bearingDeg)).toBe(expected);
});
