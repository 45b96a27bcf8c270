import {
  applyValueChanges,
  buildSampleSchema,
  listVisibleFields,
  type FieldInput,
} from '@/services/samples/sampleSchema';
import type { SampleField } from '@/types/records';
import { buildField } from '@dev/testing/builders';

function validateInput(
  overrides: Partial<SampleField>,
  input: FieldInput | undefined,
  isEdit = false,
) {
  const field = buildField(overrides);
  const result = buildSampleSchema([field], { isEdit }).validate({ [field.id]: input });
  return result.error ? { error: result.error.message } : { value: result.value[field.id] };
}

describe('number field', () => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['-3', -3],
    [' 0 ', 0],
  ])('parses "%s" as %p', (text, value) => {
    expect(validateInput({}, text)).toEqual({ value });
  });

  it('treats blank as no value, not as zero', () => {
    expect(validateInput({}, ' ')).toEqual({ value: null });
  });

  it.each(['0', '14'])('accepts the limit %s', (text) => {
    expect(validateInput({ min: 0, max: 14 }, text)).toEqual({ value: Number(text) });
  });

  it.each([
    ['1,500', {}, 'Count could mean 1500 or 1.5. Type the one you mean'],
    ['seven', {}, 'Count should be a number, like 12 or 1.5'],
    ['1.5', { isInteger: true }, 'Count should be a whole number'],
    ['-1', { min: 0 }, 'Count should be at least 0'],
    ['101', { max: 100 }, 'Count should be at most 100'],
  ])('rejects "%s" under the rules %j', (text, rules, error) => {
    expect(validateInput(rules, text)).toEqual({ error });
  });
});

describe('required field', () => {
  it.each([undefined, '', '  '])('rejects the input %p', (input) => {
    expect(validateInput({ required: true }, input)).toEqual({ error: 'Count is required' });
  });

  it('accepts No for a boolean', () => {
    expect(validateInput({ type: 'boolean', required: true }, false)).toEqual({ value: false });
  });

  it('is optional once archived', () => {
    expect(validateInput({ required: true, isArchived: true }, undefined).error).toBeUndefined();
  });

  it('may stay untouched in an edit', () => {
    expect(validateInput({ required: true }, undefined, true).error).toBeUndefined();
  });

  it('cannot be cleared in an edit', () => {
    expect(validateInput({ required: true }, '', true)).toEqual({ error: 'Count is required' });
  });
});

it('keeps a choice that is no longer among the options', () => {
  expect(validateInput({ type: 'choice', options: ['Good'] }, 'Damaged')).toEqual({
    value: 'Damaged',
  });
});

it('rejects text longer than 2,000 characters', () => {
  expect(validateInput({ type: 'text', label: 'Notes' }, 'x'.repeat(2_001))).toEqual({
    error: 'Notes can have up to 2,000 characters',
  });
});

it('prints a label that contains template syntax as it is', () => {
  expect(validateInput({ label: 'N {#total} <1>', required: true }, '')).toEqual({
    error: 'N {#total} <1> is required',
  });
});

it('changes only the touched values, and removes a cleared one', () => {
  const values = applyValueChanges(
    { count: 70, notes: 'Wet', lure: true },
    { count: 7, notes: null },
  );

  expect(values).toEqual({ count: 7, lure: true });
});

it('shows an archived field only if it has a value', () => {
  const filledField = buildField({ isArchived: true });
  const blankField = buildField({ isArchived: true });

  expect(listVisibleFields([filledField, blankField], { [filledField.id]: 0 })).toEqual([
    filledField,
  ]);
});
