import { parseDecimal } from '@/services/validation/parseDecimal';

it.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['1.500', 1.5],
  ['0,500', 0.5],
  ['1500', 1500],
  ['.5', 0.5],
  [' -3 ', -3],
  ['−3,25', -3.25],
  ['-0', 0],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toEqual({ value: expected });
});

it('rejects 1,500 with both readings', () => {
  expect(parseDecimal('1,500').error).toContain('could mean 1500 or 1.5');
});

it.each(['', '-', 'seven', '1 5', '1,2,3', '1,500.5', '1e3', '0x10', 'Infinity'])(
  'rejects %j',
  (text) => {
    expect(parseDecimal(text).error).toContain('should be a number');
  },
);

it('rejects a number that would be rounded', () => {
  expect(parseDecimal('9007199254740993').error).toContain('up to 15 digits');
});
