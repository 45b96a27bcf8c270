import {
  estimateDownload,
  findLimitMessage,
  getFreeBytes,
} from '@/services/offline/estimateDownload';
import type { Bounds } from '@/types/geo';
import { buildArea } from '@dev/testing/mapBuilders';

const WORLD: Bounds = [-180, -85, 180, 85];

it('counts 1 + 4 + 16 tiles for the world at zooms 0 to 2', () => {
  expect(estimateDownload(buildArea({ bounds: WORLD, minZoom: 0, maxZoom: 2 })).tileCount).toBe(21);
});

it('counts the tiles on both sides of the antimeridian', () => {
  const area = buildArea({ bounds: [179, -18, 181, -16], minZoom: 3, maxZoom: 3 });

  expect(estimateDownload(area).tileCount).toBe(2);
});

it('allows an area within both limits', () => {
  expect(findLimitMessage(buildArea(), [])).toBeNull();
});

it('names the closest zoom that stays within 6,000 tiles', () => {
  // Zooms 0 to 6 have 5,461 tiles.
  const message = findLimitMessage(buildArea({ bounds: WORLD, minZoom: 0, maxZoom: 9 }), []);

  expect(message).toMatch(/over 6,000 tiles.*zoom 6\./);
});

it('says what to reduce when the total would pass 2 GB', () => {
  const message = findLimitMessage(buildArea(), [buildArea({ sizeBytes: 1_999_900_000 })]);

  expect(message).toMatch(/up to 2 GB\. Delete an area/);
});

it('reserves space for a queued download', () => {
  expect(getFreeBytes([buildArea({ state: 'queued', sizeBytes: 0 })])).toBeLessThan(2_000_000_000);
});
