import { buildDirectionsUrl } from '@/services/navigate/directionsUrl';

it.each([
  ['ios', 'walking', 'https://maps.apple.com/?daddr=-36.420300,145.350700&dirflg=w'],
  ['ios', 'driving', 'https://maps.apple.com/?daddr=-36.420300,145.350700&dirflg=d'],
  ['android', 'driving', 'geo:-36.420300,145.350700?q=-36.420300,145.350700'],
] as const)('builds the %s link for %s', (platform, mode, expected) => {
  expect(buildDirectionsUrl([145.3507, -36.4203], mode, platform)).toBe(expected);
});
