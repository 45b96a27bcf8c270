import {
  appendDecimalPoint,
  formatNumberInput,
  stepInteger,
  toggleSign,
} from '@/services/samples/numberInput';

it.each([
  ['', '-'],
  ['1.5', '-1.5'],
  ['+2', '-2'],
  ['-1.5', '1.5'],
  ['−3', '3'],
])('toggles the sign of "%s" to "%s"', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});

it.each([
  ['1', '1.'],
  ['', '0.'],
  ['-', '-0.'],
  ['1,5', '1,5'],
])('appends a decimal point to "%s" to give "%s"', (text, expected) => {
  expect(appendDecimalPoint(text)).toBe(expected);
});

it.each([
  [1500, '1500'],
  [-0.25, '-0.25'],
  [1e-7, '0.0000001'],
])('formats %p for editing as "%s"', (value, expected) => {
  expect(formatNumberInput(value)).toBe(expected);
});

describe('stepInteger', () => {
  const RANGE = { min: 0, max: 10 };

  it('adds the step', () => {
    expect(stepInteger('6', 1, RANGE)).toBe('7');
  });

  it('stops at the maximum', () => {
    expect(stepInteger('10', 1, RANGE)).toBe('10');
  });

  it('turns a blank count into 0 on a step down', () => {
    expect(stepInteger('', -1, RANGE)).toBe('0');
  });

  it.each(['1,500', '2.5', 'many'])('leaves "%s" as typed', (text) => {
    expect(stepInteger(text, 1, RANGE)).toBe(text);
  });
});
