import {
  applyFieldFormValues,
  buildFieldSchema,
  toFieldFormValues,
} from '@/services/fields/fieldForm';
import { buildField } from '@dev/testing/builders';

const field = buildField({ label: 'Depth' });
const validValues = toFieldFormValues(field);

it.each([
  [{ label: ' ' }, 'Field name is required'],
  [{ label: 'COUNT' }, 'Field name is already used by another field'],
  [{ min: 'low' }, 'Minimum should be a number, like 12 or 1.5'],
  [{ min: '5', max: '4' }, 'Maximum must be at least the minimum'],
  [{ type: 'choice', options: '' }, 'Choices needs 2 to 100 lines, one for each choice'],
  [{ type: 'choice', options: 'Good\ngood' }, 'Choices must all be different'],
])('rejects %j with a message that names the input', (changes, expected) => {
  const schema = buildFieldSchema([buildField({ label: 'Count' })]);

  expect(schema.validate({ ...validValues, ...changes }).error?.message).toBe(expected);
});

it('ignores invalid number settings, which are hidden, on a text field', () => {
  const values = { ...validValues, type: 'text', unit: 'x'.repeat(21), min: 'low' };

  expect(buildFieldSchema([]).validate(values).error).toBeUndefined();
});

it('keeps a minimum of 0 distinct from no maximum', () => {
  expect(applyFieldFormValues(field, { ...validValues, min: '0', max: '' })).toMatchObject({
    min: 0,
    max: null,
  });
});

it('drops the number settings from a choice field', () => {
  const values = {
    ...validValues,
    type: 'choice',
    options: 'Sand\n\n Clay ',
    unit: 'cm',
    min: '1',
  };

  expect(applyFieldFormValues(field, values)).toMatchObject({
    options: ['Sand', 'Clay'],
    unit: null,
    min: null,
  });
});
