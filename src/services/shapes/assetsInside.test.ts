import { listAssetsInside } from '@/services/shapes/assetsInside';
import { buildShape } from '@dev/testing/builders';
import { buildAssetAt, buildHectare, buildPosition } from '@dev/testing/geometry';

const innerAsset = buildAssetAt(buildPosition(50, 50));
const boundaryAsset = buildAssetAt(buildPosition(100, 0));
const ASSETS = [innerAsset, boundaryAsset, buildAssetAt(buildPosition(101, 0))];

it.each([
  buildShape({ kind: 'polygon', coords: buildHectare(), radiusM: null }),
  buildShape({ kind: 'circle', coords: [[0, 0]], radiusM: 100 }),
])('lists the assets in a $kind and on its boundary', (shape) => {
  expect(listAssetsInside(shape, ASSETS)).toEqual([innerAsset, boundaryAsset]);
});

it('lists no assets for a line', () => {
  const line = buildShape({ kind: 'line', coords: buildHectare(), radiusM: null });

  expect(listAssetsInside(line, ASSETS)).toEqual([]);
});

it('lists an asset across the antimeridian from the centre of a circle', () => {
  const circle = buildShape({ coords: [buildPosition(-20, 0, 180)], radiusM: 100 });
  const asset = buildAssetAt(buildPosition(20, 0, 180));

  expect(listAssetsInside(circle, [asset])).toEqual([asset]);
});
