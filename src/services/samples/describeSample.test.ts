import { describeSample, formatSampleValue } from '@/services/samples/describeSample';
import { buildField } from '@dev/testing/builders';

const count = buildField({ id: 'count', label: 'Fly count', unit: 'flies' });
const FIELDS = [
  count,
  buildField({ id: 'condition', label: 'Condition', type: 'choice' }),
  buildField({ id: 'lure', label: 'Lure replaced', type: 'boolean' }),
  buildField({ id: 'ph', label: 'pH' }),
];

it.each([
  [1250.5, '1,250.5 flies'],
  [0, '0 flies'],
  [true, 'Yes'],
  [false, 'No'],
  ['Damaged', 'Damaged'],
  [undefined, ''],
])('formats the value %p as "%s"', (value, expected) => {
  expect(formatSampleValue(count, value)).toBe(expected);
});

describe('describeSample', () => {
  it('joins the first three values in field order', () => {
    const values = { ph: 7, lure: true, condition: 'Good', count: 4 };

    expect(describeSample({ values }, FIELDS)).toBe('4 flies · Good · Lure replaced');
  });

  it('labels a number that has no unit', () => {
    expect(describeSample({ values: { ph: 6.5 } }, FIELDS)).toBe('pH: 6.5');
  });

  it('omits a No when there are other values', () => {
    expect(describeSample({ values: { count: 0, lure: false } }, FIELDS)).toBe('0 flies');
  });

  it('shows a No when it is the only value', () => {
    expect(describeSample({ values: { lure: false } }, FIELDS)).toBe('Lure replaced: No');
  });

  it('says so when every field is blank', () => {
    expect(describeSample({ values: {} }, FIELDS)).toBe('No values');
  });
});
