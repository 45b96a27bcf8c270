import fc from 'fast-check';

import { sortRows, type SortDirection, type SortKey } from '@/services/tables/sortRows';

function sortKeys(keys: SortKey[], direction?: SortDirection): SortKey[] {
  return sortRows(keys, (key) => key, direction);
}

it('orders digit runs by value', () => {
  expect(sortKeys(['T-10', 'T-003', 'T-2'])).toEqual(['T-2', 'T-003', 'T-10']);
});

it('ignores case and accents', () => {
  expect(sortKeys(['Ford', 'Étang', 'dam'])).toEqual(['dam', 'Étang', 'Ford']);
});

it('orders numbers by value', () => {
  expect(sortKeys([10, -2.5, 0, 9, -11])).toEqual([-11, -2.5, 0, 9, 10]);
});

it.each([
  ['ascending', [0, 1, undefined]],
  ['descending', [1, 0, undefined]],
] as const)('puts blanks last when %s', (direction, expected) => {
  expect(sortKeys([undefined, 1, 0], direction)).toEqual(expected);
});

it('keeps the input order of equal keys when descending', () => {
  const rows = ['b', 'ccc', 'a'];

  expect(sortRows(rows, ({ length }) => length, 'descending')).toEqual(['ccc', 'b', 'a']);
});

it('orders codes as the ICU numeric collator does', () => {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const codeLists = fc.array(fc.stringMatching(/^[a-c]{1,2}(-[1-9]\d{0,12}[a-c]?){0,2}$/));

  fc.assert(
    fc.property(codeLists, (codes) => {
      expect(sortKeys(codes)).toEqual([...codes].sort(compare));
    }),
    { seed: 8 },
  );
});
