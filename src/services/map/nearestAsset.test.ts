import { findNearestAsset } from '@/services/map/nearestAsset';
import { buildAsset } from '@dev/testing/builders';

it('compares ground distance, not degrees', () => {
  const north = buildAsset({ lng: 0, lat: 70.01 });
  const east = buildAsset({ lng: 0.02, lat: 70 });

  expect(findNearestAsset([north, east], [0, 70])).toBe(east);
});

it('finds an asset across the antimeridian', () => {
  const sameSide = buildAsset({ lng: 179, lat: 0 });
  const otherSide = buildAsset({ lng: -179.9, lat: 0 });

  expect(findNearestAsset([sameSide, otherSide], [179.9, 0])).toBe(otherSide);
});
