/** Reference figures are from GeographicLib 2.1.2 (GeodSolve and Planimeter, `-e 6371008.8 0`). */
import fc from 'fast-check';

import { wrapLongitude } from '@/services/geo/coordinates';
import {
  getBearingDeg,
  getDestination,
  getDistanceM,
  getPathLengthM,
  getPolygonAreaM2,
} from '@/services/geo/measurement';
import type { LngLat } from '@/types/geo';
import { buildHectare } from '@dev/testing/geometry';

const SEEDED = { seed: 5 };

const buildNumberArbitrary = (min: number, max: number) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const arbitraryPosition = fc.tuple(buildNumberArbitrary(-180, 180), buildNumberArbitrary(-89, 89));
/** One vertex on each compass axis around a centre, so no edges cross. */
const arbitraryQuadrilateral = fc
  .tuple(arbitraryPosition, fc.array(buildNumberArbitrary(1, 2000), { minLength: 4, maxLength: 4 }))
  .map(([center, distancesM]) =>
    distancesM.map((distanceM, index) => getDestination(center, 90 * index, distanceM)),
  );

describe.each<{ name: string; from: LngLat; to: LngLat; distanceM: number; bearingDeg: number }>([
  {
    name: 'a 1 m line',
    from: [147.342095894, -35.051702987],
    to: [147.342104106, -35.051697013],
    distanceM: 1.0000286,
    bearingDeg: 48.374393,
  },
  {
    name: 'a line at 79° north',
    from: [11.927348455, 78.924889033],
    to: [11.935050591, 78.922110919],
    distanceM: 349.9999899,
    bearingDeg: 151.95474,
  },
  {
    name: 'Suva to Apia, across the antimeridian',
    from: [178.4419, -18.1416],
    to: [-171.7514, -13.8333],
    distanceM: 1152189.9250919,
    bearingDeg: 66.852249,
  },
  {
    name: 'London to New York',
    from: [-0.1276, 51.5072],
    to: [-74.006, 40.7128],
    distanceM: 5570250.007119,
    bearingDeg: 288.329984,
  },
])('$name', ({ from, to, distanceM, bearingDeg }) => {
  it('has the reference distance', () => {
    expect(getDistanceM(from, to)).toBeCloseTo(distanceM, 4);
  });

  it('has the reference bearing', () => {
    expect(getBearingDeg(from, to)).toBeCloseTo(bearingDeg, 5);
  });
});

describe('getDistanceM', () => {
  it('is symmetric', () => {
    fc.assert(
      fc.property(arbitraryPosition, arbitraryPosition, (from, to) => {
        expect(getDistanceM(from, to)).toBeCloseTo(getDistanceM(to, from), 6);
      }),
      SEEDED,
    );
  });

  it('recovers the distance passed to getDestination', () => {
    fc.assert(
      fc.property(
        arbitraryPosition,
        buildNumberArbitrary(0, 360),
        buildNumberArbitrary(0, 100_000),
        (from, bearingDeg, distanceM) => {
          expect(getDistanceM(from, getDestination(from, bearingDeg, distanceM))).toBeCloseTo(
            distanceM,
            4,
          );
        },
      ),
      SEEDED,
    );
  });
});

describe('getPathLengthM', () => {
  it('sums the segments without closing the path', () => {
    expect(getPathLengthM(buildHectare())).toBeCloseTo(300, 4);
  });

  it('is 0 for an empty path', () => {
    expect(getPathLengthM([])).toBe(0);
  });
});

describe('getPolygonAreaM2', () => {
  it.each<{ name: string; areaM2: number; coords: LngLat[] }>([
    {
      name: 'a 1 m quadrat on the antimeridian',
      areaM2: 0.99989,
      coords: [
        [179.999995181, -16.801195624],
        [179.999995429, -16.801204614],
        [-179.999995181, -16.801204376],
        [-179.999995429, -16.801195386],
      ],
    },
    {
      name: 'a 10 m plot at 79° north',
      areaM2: 99.9998,
      coords: [
        [11.930965949, 78.923455034],
        [11.931434051, 78.923455034],
        [11.931434053, 78.923544966],
        [11.930965947, 78.923544966],
      ],
    },
    {
      name: 'a concave paddock',
      areaM2: 112500.00902,
      coords: [
        [147.3421, -35.0517],
        [147.346144996, -35.053105503],
        [147.3467888, -35.051863737],
        [147.344260692, -35.050985326],
        [147.345762897, -35.04808789],
        [147.344246103, -35.047560837],
      ],
    },
  ])('has the reference area for $name', ({ coords, areaM2 }) => {
    expect(getPolygonAreaM2(coords)).toBeCloseTo(areaM2, 3);
  });

  it('is the same in either winding', () => {
    fc.assert(
      fc.property(arbitraryQuadrilateral, (coords) => {
        expect(getPolygonAreaM2([...coords].reverse())).toBeCloseTo(getPolygonAreaM2(coords), 2);
      }),
      SEEDED,
    );
  });

  it('is the same at any longitude', () => {
    fc.assert(
      fc.property(arbitraryQuadrilateral, buildNumberArbitrary(0, 360), (coords, offsetDeg) => {
        const shiftedCoords = coords.map(([lng, lat]): LngLat => [
          wrapLongitude(lng + offsetDeg),
          lat,
        ]);

        expect(getPolygonAreaM2(shiftedCoords)).toBeCloseTo(getPolygonAreaM2(coords), 2);
      }),
      SEEDED,
    );
  });

  it('equals the sum of the triangles on each side of a diagonal', () => {
    fc.assert(
      fc.property(arbitraryQuadrilateral, (coords) => {
        const eastAreaM2 = getPolygonAreaM2(coords.filter((_vertex, index) => index !== 3));
        const westAreaM2 = getPolygonAreaM2(coords.filter((_vertex, index) => index !== 1));

        expect(getPolygonAreaM2(coords)).toBeCloseTo(eastAreaM2 + westAreaM2, 2);
      }),
      SEEDED,
    );
  });
});
