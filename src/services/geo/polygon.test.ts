import fc from 'fast-check';

import { getDestination } from '@/services/geo/measurement';
import { listCircleVertices } from '@/services/geo/outline';
import { createContainmentTest, findCrossingEdges } from '@/services/geo/polygon';
import type { LngLat } from '@/types/geo';
import {
  buildCrossedRing,
  buildHectare,
  buildPosition,
  buildRegularRing,
} from '@dev/testing/geometry';

/** Parses `east,north` pairs in metres. */
function parseRing(text: string, originLng = 0): LngLat[] {
  return text.split(' ').map((pair) => {
    const [eastM = 0, northM = 0] = pair.split(',').map(Number);
    return buildPosition(eastM, northM, originLng);
  });
}

const U_SHAPED_RING = parseRing('0,0 90,0 90,90 60,90 60,30 30,30 30,90 0,90');

describe('findCrossingEdges', () => {
  it('returns the two edges that cross', () => {
    const ring = buildCrossedRing();

    expect(findCrossingEdges(ring)).toEqual([ring.slice(0, 2), ring.slice(2)]);
  });

  it.each([
    ['at the closing edge', parseRing('0,0 100,0 0,100 100,100')],
    ['at a repeated vertex', parseRing('0,0 50,50 100,100 100,0 50,50 0,100')],
    ['on the antimeridian', parseRing('-50,0 50,100 50,0 -50,100', 180)],
  ])('finds a crossing %s', (_name, ring) => {
    expect(findCrossingEdges(ring)).not.toBeNull();
  });

  it.each([
    ['a triangle', parseRing('0,0 100,0 0,100')],
    ['a concave ring with collinear edges', U_SHAPED_RING],
    ['consecutive duplicate vertices', parseRing('0,0 100,0 100,0 100,100 0,100')],
    ['an explicitly closed ring', parseRing('0,0 100,0 100,100 0,100 0,0')],
    ['5,000 vertices across the antimeridian', buildRegularRing(5000, 1000, 180)],
  ])('finds no crossing in %s', (_name, ring) => {
    expect(findCrossingEdges(ring)).toBeNull();
  });
});

describe('createContainmentTest', () => {
  it.each([
    ['an interior position', buildPosition(15, 60), true],
    ['a position level with a vertex', buildPosition(15, 30), true],
    ['a vertex', buildPosition(90, 90), true],
    ['a position on an edge', buildPosition(90, 45), true],
    ['a position in the concavity', buildPosition(45, 60), false],
    ['a position 5 cm outside', buildPosition(90.05, 45), false],
  ])('classifies %s of a concave ring', (_name, position, expected) => {
    expect(createContainmentTest(U_SHAPED_RING)(position)).toBe(expected);
  });

  it('excludes the antipode of an interior position', () => {
    expect(createContainmentTest(buildHectare())(buildPosition(50, -50, 180))).toBe(false);
  });

  it('includes the pole that a ring surrounds', () => {
    const ring = [0, 120, -120].map((lng): LngLat => [lng, 89]);

    expect(createContainmentTest(ring)([0, 90])).toBe(true);
  });

  it('agrees with the distance from the centre of a circular ring, anywhere on Earth', () => {
    const centerArbitrary = fc.tuple(
      fc.constantFrom(-180, -70, 0, 145, 179.999),
      fc.integer({ min: -90, max: 90 }),
    );

    fc.assert(
      fc.property(centerArbitrary, fc.nat(359), fc.nat(2000), (center, bearingDeg, distanceM) => {
        const containsPosition = createContainmentTest(listCircleVertices(center, 1000.5));

        expect(containsPosition(getDestination(center, bearingDeg, distanceM))).toBe(
          distanceM <= 1000,
        );
      }),
      { seed: 5 },
    );
  });
});
