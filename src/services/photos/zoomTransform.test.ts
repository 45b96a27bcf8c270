import {
  clampTranslation,
  IDENTITY_TRANSFORM,
  scaleAroundPoint,
} from '@/services/photos/zoomTransform';

const VIEWPORT = { width: 400, height: 800 };
const LANDSCAPE_IMAGE = { width: 1600, height: 1200 };

it('keeps the image point under the focus stationary', () => {
  const transform = scaleAroundPoint(IDENTITY_TRANSFORM, 3, { x: 300, y: 350 }, VIEWPORT);

  expect(transform).toEqual({ scale: 3, x: -200, y: 100 });
});

it.each([
  [0.5, 1],
  [50, 6],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  const { scale } = scaleAroundPoint(IDENTITY_TRANSFORM, factor, { x: 0, y: 0 }, VIEWPORT);

  expect(scale).toBe(expectedScale);
});

it('stops a pan at the edge of the image', () => {
  expect(clampTranslation({ scale: 2, x: 999, y: 0 }, LANDSCAPE_IMAGE, VIEWPORT).x).toBe(200);
});

it('centres the image on an axis where it is smaller than the viewport', () => {
  expect(clampTranslation({ scale: 2, x: 0, y: 50 }, LANDSCAPE_IMAGE, VIEWPORT).y).toBe(0);
});
