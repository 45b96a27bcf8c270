import { suggestShapeName } from '@/services/shapes/describeDrawing';
import { buildAsset, buildShape } from '@dev/testing/builders';
import { buildAssetAt, buildCircleDrawing, buildDrawing } from '@dev/testing/geometry';

const CONTEXT = { assets: [], shapes: [], units: 'metric' } as const;

it('suggests the first unused number', () => {
  const shapes = [buildShape({ name: 'Polygon 1' }), buildShape({ name: 'Polygon 2' })];

  expect(suggestShapeName(buildDrawing(), { ...CONTEXT, shapes })).toBe('Polygon 3');
});

it('names a circle after the asset at its centre', () => {
  const assets = [buildAssetAt([0, 0], { code: 'T-098' })];

  expect(suggestShapeName(buildCircleDrawing(200), { ...CONTEXT, assets })).toBe(
    '200 m around T-098',
  );
});

it('names a distance after its two assets', () => {
  const endpoints = [buildAsset({ code: 'T-014' }), buildAsset({ name: 'Gate' })];

  expect(suggestShapeName(buildDrawing({ tool: 'assets', endpoints }), CONTEXT)).toBe(
    'T-014 to Gate',
  );
});

it('truncates a suggestion to 80 characters', () => {
  const assets = [buildAssetAt([0, 0], { name: 'x'.repeat(80) })];

  expect(suggestShapeName(buildCircleDrawing(200), { ...CONTEXT, assets })).toHaveLength(80);
});
