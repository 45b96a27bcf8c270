import { buildSampleColumns } from '@/services/tables/sampleColumns';
import type { Sample, SampleField } from '@/types/records';
import { buildField, buildSample } from '@dev/testing/builders';

/** Returns undefined if the table has no column titled `title`. */
function findCellText(title: string, sample: Sample, fields: SampleField[] = []) {
  const columns = buildSampleColumns({
    assets: [],
    samples: [sample],
    fields,
    units: 'metric',
    getMemberName: () => 'Jun Li',
  });
  return columns.find((column) => column.title === title)?.getText(sample);
}

it.each([
  ['number', 0, '0'],
  ['number', 1234.5, '1,234.5'],
  ['boolean', false, 'No'],
  ['choice', 'Damaged', 'Damaged'],
] as const)('shows the %s value %p as "%s"', (type, value, expected) => {
  const field = buildField({ type });
  const sample = buildSample({ values: { [field.id]: value } });

  expect(findCellText(field.label, sample, [field])).toBe(expected);
});

it('leaves the cell of a blank number empty', () => {
  const field = buildField();

  expect(findCellText(field.label, buildSample(), [field])).toBe('');
});

it('keeps the column of an archived field that holds a value', () => {
  const field = buildField({ isArchived: true });
  const sample = buildSample({ values: { [field.id]: 3 } });

  expect(findCellText(field.label, sample, [field])).toBe('3');
});

it('omits the column of an archived field without values', () => {
  const field = buildField({ isArchived: true });

  expect(findCellText(field.label, buildSample(), [field])).toBeUndefined();
});

it('labels accuracy −1 as the asset’s position', () => {
  expect(findCellText('Accuracy', buildSample({ accuracyM: -1 }))).toBe('Asset’s position');
});

it.each([
  ['2020-12-26T15:22', '26 Dec ’20 15:22'],
  ['2020-12-26T00:00', '26 Dec 2020'],
])('shows the local time %s as "%s"', (time, expected) => {
  expect(findCellText('Taken', buildSample({ takenAt: new Date(time).getTime() }))).toBe(expected);
});
