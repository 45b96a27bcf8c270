import fc from 'fast-check';

import {
  fitCamera,
  projectPosition,
  unprojectPoint,
  type Viewport,
} from '@/services/geo/projection';

const SIZE = { width: 512, height: 512 };
const WORLD_VIEWPORT: Viewport = { ...SIZE, center: [0, 0], zoom: 0, headingDeg: 0 };

describe('projectPosition', () => {
  it('fits the world in 512 px at zoom 0', () => {
    expect(projectPosition([-90, 85.051129], WORLD_VIEWPORT)).toEqual({
      x: 128,
      y: expect.closeTo(0),
    });
  });

  it('puts east at the top when the heading is 90°', () => {
    const point = projectPosition([90, 0], { ...WORLD_VIEWPORT, headingDeg: 90 });

    expect(point).toEqual({ x: expect.closeTo(256), y: expect.closeTo(128) });
  });

  it('uses the nearest copy of the world across the antimeridian', () => {
    const point = projectPosition([-135, 0], { ...WORLD_VIEWPORT, center: [135, 0] });

    expect(point).toEqual({ x: 384, y: 256 });
  });

  it('inverts unprojectPoint', () => {
    const viewportArbitrary = fc.record({
      center: fc.tuple(fc.integer({ min: -180, max: 180 }), fc.integer({ min: -80, max: 80 })),
      zoom: fc.integer({ min: 5, max: 22 }),
      headingDeg: fc.nat(359),
    });

    fc.assert(
      fc.property(viewportArbitrary, fc.nat(512), fc.nat(512), (camera, x, y) => {
        const viewport = { ...camera, ...SIZE };

        const point = projectPosition(unprojectPoint({ x, y }, viewport), viewport);

        expect(point).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
      }),
      { seed: 5 },
    );
  });
});

describe('fitCamera', () => {
  it('leaves 36 px around the positions', () => {
    const camera = fitCamera(
      [
        [10, 0],
        [20, 1],
      ],
      SIZE,
    );

    expect(projectPosition([10, 0], { ...camera, ...SIZE }).x).toBeCloseTo(36);
  });

  it('centres across the antimeridian when that is shorter', () => {
    expect(
      fitCamera(
        [
          [179, 0],
          [-177, 0],
        ],
        SIZE,
      ).center[0],
    ).toBeCloseTo(-179);
  });

  it('limits the zoom for a single position', () => {
    expect(fitCamera([[145, -36]], SIZE).zoom).toBe(17);
  });

  it('shows the world for no positions', () => {
    expect(fitCamera([], SIZE).zoom).toBe(1);
  });
});
