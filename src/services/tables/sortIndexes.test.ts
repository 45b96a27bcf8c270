import { ascending, sort } from 'd3-array';
import fc from 'fast-check';

import { sortIndexes } from '@/services/tables/sortIndexes';

it('orders close keys next to a very large one', () => {
  expect(sortIndexes([1e30, 0.2, 0.1])).toEqual([2, 1, 0]);
});

it('orders infinite keys', () => {
  expect(sortIndexes([Infinity, 3, -Infinity, -Infinity])).toEqual([2, 3, 1, 0]);
});

it.each([
  ['repeated integers', fc.integer({ min: -3, max: 3 })],
  ['timestamps', fc.integer({ min: 0, max: 2e12 })],
  ['any doubles', fc.double({ noNaN: true })],
])('matches a stable comparator sort for %s', (_description, keyArbitrary) => {
  fc.assert(
    fc.property(fc.array(keyArbitrary, { size: 'medium' }), (keys) => {
      const expected = sort(keys.keys(), (a, b) => ascending(keys[a], keys[b]));
      expect(sortIndexes(keys)).toEqual(expected);
    }),
    { seed: 8 },
  );
});
