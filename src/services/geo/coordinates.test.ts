import { closeRing, listSegments, wrapLongitude } from '@/services/geo/coordinates';

it.each([
  { lng: 145, referenceLng: 0, expected: 145 },
  { lng: 190, referenceLng: 0, expected: -170 },
  { lng: -550, referenceLng: 0, expected: 170 },
  { lng: -179, referenceLng: 179, expected: 181 },
  { lng: 179, referenceLng: -179, expected: -181 },
])('wraps $lng to $expected near $referenceLng', ({ lng, referenceLng, expected }) => {
  expect(wrapLongitude(lng, referenceLng)).toBe(expected);
});

it('lists consecutive vertices as segments', () => {
  expect(listSegments(['a', 'b', 'c'])).toEqual([
    ['a', 'b'],
    ['b', 'c'],
  ]);
});

it('lists no segment for a single vertex', () => {
  expect(listSegments(['a'])).toEqual([]);
});

it('closes a ring with its first vertex', () => {
  expect(closeRing(['a', 'b', 'c'])).toEqual(['a', 'b', 'c', 'a']);
});
