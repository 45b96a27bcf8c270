import { applyMapPress } from '@/services/shapes/addPosition';
import { listSnapTargets } from '@/services/shapes/snapping';
import { buildShape } from '@dev/testing/builders';
import {
  buildAssetAt,
  buildCircleDrawing,
  buildDrawing,
  buildHectare,
  buildMapPress,
  buildPosition,
  METER_VIEWPORT,
  toMeters,
} from '@dev/testing/geometry';

const westAsset = buildAssetAt(buildPosition(-100, 0));
const southAsset = buildAssetAt(buildPosition(0, -100));
const savedPolygon = buildShape({ kind: 'polygon', coords: buildHectare(), radiusM: null });
const CONTEXT = {
  viewport: METER_VIEWPORT,
  units: 'metric',
  snapTargets: listSnapTargets([westAsset, southAsset], [savedPolygon]),
} as const;

it.each([
  { name: 'at the press', press: buildMapPress(50, 50), expected: [50, 50] },
  { name: 'at a nearby asset', press: buildMapPress(-95, 8), expected: [-100, 0] },
  {
    name: 'at a nearby vertex of a saved shape',
    press: buildMapPress(95, 108),
    expected: [100, 100],
  },
])('adds a vertex $name', ({ press, expected }) => {
  expect(applyMapPress(buildDrawing(), press, CONTEXT).vertices.map(toMeters)).toEqual([expected]);
});

it('starts a circle with a round radius for the map scale', () => {
  const { circle } = applyMapPress(
    buildDrawing({ tool: 'circle' }),
    buildMapPress(50, 50),
    CONTEXT,
  );

  expect(circle?.radiusM).toBe(100);
});

it('keeps the radius when a press moves a circle', () => {
  const { circle } = applyMapPress(buildCircleDrawing(42), buildMapPress(50, 50), CONTEXT);

  expect(circle?.radiusM).toBe(42);
});

describe('with the assets tool', () => {
  it.each([
    { name: 'picks the first asset', endpoints: [], expected: [westAsset] },
    { name: 'picks the second asset', endpoints: [southAsset], expected: [southAsset, westAsset] },
    { name: 'does not pair an asset with itself', endpoints: [westAsset], expected: [westAsset] },
    {
      name: 'starts a new pair after a complete one',
      endpoints: [southAsset, westAsset],
      expected: [westAsset],
    },
  ])('$name', ({ endpoints, expected }) => {
    const drawing = buildDrawing({ tool: 'assets', endpoints });

    expect(applyMapPress(drawing, buildMapPress(-80, 0), CONTEXT).endpoints).toEqual(expected);
  });

  it('ignores a press that is near no asset', () => {
    const drawing = buildDrawing({ tool: 'assets' });

    expect(applyMapPress(drawing, buildMapPress(100, 100), CONTEXT)).toBe(drawing);
  });
});
