import { countRecentlySampled, listUnsampledAssets } from '@/services/map/roundProgress';
import { buildAsset, buildSample } from '@dev/testing/builders';

const NOW_MS = new Date(2027, 2, 20, 9).getTime();
const ASSETS = ['today', 'sixDaysAgo', 'sevenDaysAgo', 'never'].map((id) => buildAsset({ id }));
const LATEST_SAMPLES = new Map([
  ['today', buildSample({ takenAt: new Date(2027, 2, 20, 0, 0).getTime() })],
  ['sixDaysAgo', buildSample({ takenAt: new Date(2027, 2, 14, 0, 0).getTime() })],
  ['sevenDaysAgo', buildSample({ takenAt: new Date(2027, 2, 13, 23, 59).getTime() })],
]);

it.each([
  ['notToday', ['sixDaysAgo', 'sevenDaysAgo', 'never']],
  ['notInWeek', ['sevenDaysAgo', 'never']],
] as const)('filter %s leaves %j', (filter, expectedIds) => {
  const assets = listUnsampledAssets(ASSETS, LATEST_SAMPLES, filter, NOW_MS);

  expect(assets.map(({ id }) => id)).toEqual(expectedIds);
});

it('counts the assets sampled in the last 7 calendar days', () => {
  expect(countRecentlySampled(LATEST_SAMPLES, NOW_MS)).toBe(2);
});
