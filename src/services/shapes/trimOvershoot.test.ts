import fc from 'fast-check';

import { findCrossingEdges } from '@/services/geo/polygon';
import { trimOvershoot } from '@/services/shapes/trimOvershoot';
import { buildHectare, buildPosition, buildRegularRing } from '@dev/testing/geometry';

/** A hectare, from the middle of its south side to 8 m short of there. */
const FIRST_LAP = [
  buildPosition(50, 0),
  ...buildHectare().slice(1),
  buildPosition(0, 0),
  buildPosition(42, 1),
];

it('keeps a ring that stops short of its start', () => {
  expect(trimOvershoot(FIRST_LAP)).toEqual(FIRST_LAP);
});

it.each([
  { name: 'crosses the first edge', overshoot: [buildPosition(55, 2), buildPosition(80, -3)] },
  { name: 'runs beside the first edge', overshoot: [buildPosition(55, 2), buildPosition(65, 2)] },
  { name: 'returns to the start', overshoot: [buildPosition(75, 2), buildPosition(51, -1)] },
  { name: 'turns the next corner', overshoot: [buildPosition(98, 2), buildPosition(103, 40)] },
])('removes an overshoot that $name', ({ overshoot }) => {
  expect(trimOvershoot([...FIRST_LAP, ...overshoot])).toEqual(FIRST_LAP);
});

it('removes a last vertex that drifted across the first edge', () => {
  const ring = [...buildHectare(), buildPosition(12, 4)];

  expect(trimOvershoot([...ring, buildPosition(4, -1)])).toEqual(ring);
});

it('removes a crossing overshoot that drifted by 5 m on a 20 m plot', () => {
  const plot = [
    buildPosition(0, 0),
    buildPosition(20, 0),
    buildPosition(20, 20),
    buildPosition(0, 20),
  ];

  expect(trimOvershoot([...plot, buildPosition(1, -5), buildPosition(12, 5)])).toEqual(plot);
});

it('keeps a path that passes the start and continues over new ground', () => {
  const path = [...FIRST_LAP, buildPosition(55, -2), buildPosition(60, -80)];

  expect(trimOvershoot(path)).toEqual(path);
});

it('keeps the end of a 10 m strip whose other side passes the start', () => {
  const strip = [
    buildPosition(12, 0),
    buildPosition(200, 0),
    buildPosition(200, 10),
    buildPosition(0, 10),
    buildPosition(0, 0),
  ];

  expect(trimOvershoot(strip)).toEqual(strip);
});

it('leaves no crossing edges for any overshoot with up to 3 m of GPS noise on each axis', () => {
  const lap = buildRegularRing(40, 70);
  const noiseM = fc.double({ min: -3, max: 3, noNaN: true });
  const offsets = fc.array(fc.tuple(noiseM, noiseM), { minLength: 40, maxLength: 60 });

  fc.assert(
    fc.property(offsets, (offsetsM) => {
      const path = offsetsM.map(([eastM, northM], index): [number, number] => {
        const [lng = 0, lat = 0] = lap[index % lap.length] ?? [];
        const [lngOffset, latOffset] = buildPosition(eastM, northM);
        return [lng + lngOffset, lat + latOffset];
      });

      expect(findCrossingEdges(trimOvershoot(path))).toBeNull();
    }),
    { seed: 1 },
  );
});
