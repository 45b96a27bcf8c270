import {
  describeTurn,
  formatTravelTime,
  getTurnDeg,
  isAtDestination,
} from '@/services/navigate/guidance';

it.each([
  [20, 'walking', '1 min'],
  [388, 'walking', '5 min'],
  [5_000, 'walking', '1 h'],
  [60_000, 'driving', '1 h 30 min'],
  [570_000, 'driving', '14 h'],
] as const)('estimates %d m of %s as %s', (distanceM, mode, expected) => {
  expect(formatTravelTime(distanceM, mode)).toBe(expected);
});

it.each([
  [5, 355, 'Keep ahead'],
  [42, 0, 'Bear right'],
  [330, 10, 'Bear left'],
  [0, 90, 'Turn left'],
  [180, 0, 'Turn around'],
])('for bearing %d° and heading %d°, says "%s"', (bearingDeg, headingDeg, expected) => {
  expect(describeTurn(getTurnDeg(bearingDeg, headingDeg))).toBe(expected);
});

it.each([
  { distanceM: 9, accuracyM: 3, wasAtDestination: false, expected: true },
  { distanceM: 18, accuracyM: 3, wasAtDestination: false, expected: false },
  { distanceM: 18, accuracyM: 25, wasAtDestination: false, expected: true },
  { distanceM: 300, accuracyM: 900, wasAtDestination: false, expected: false },
  { distanceM: 18, accuracyM: 3, wasAtDestination: true, expected: true },
  { distanceM: 25, accuracyM: 3, wasAtDestination: true, expected: false },
])(
  'arrival at $distanceM ± $accuracyM m is $expected if it was $wasAtDestination',
  ({ distanceM, accuracyM, wasAtDestination, expected }) => {
    expect(isAtDestination(distanceM, accuracyM, wasAtDestination)).toBe(expected);
  },
);
