import { detectColumnFormats } from '@/services/import/columnFormats';
import { buildField } from '@dev/testing/builders';
import { readDraft } from '@dev/testing/importFiles';

const FIELDS = [buildField({ id: 'count' }), buildField({ id: 'mass', label: 'Mass' })];

async function detectFormats(text: string) {
  const { table, mapping } = await readDraft('samples', text, { fields: FIELDS });
  return detectColumnFormats(table, mapping, FIELDS);
}

it.each([
  ['13/02/2024', 'dayFirst'],
  ['02/13/2024', 'monthFirst'],
])('takes the date order of the whole column from %s', async (date, expected) => {
  const formats = await detectFormats(`date,count\n01/02/2024,1\n${date},1`);

  expect(formats).toMatchObject({ dateOrder: expected, questions: [] });
});

it('asks for the date order, with the row and both readings, if no date shows it', async () => {
  const { questions } = await detectFormats('date,count\n03/03/2024,1\n01/02/2024,1');

  expect(questions).toMatchObject([
    {
      message: expect.stringContaining('Row 3 has the date “01/02/2024”'),
      options: [{ description: '1 Feb 2024' }, { description: '2 Jan 2024' }],
    },
  ]);
});

it.each([
  ['dateOrder', 'date,count\n13/02/2024,1\n02/13/2024,1'],
  ['decimalSeparator', 'count,mass\n"1,234",2'],
  ['decimalSeparator', 'count;mass\n1.234;2'],
  ['decimalSeparator', 'count;mass\n1,234;2.5'],
  ['decimalSeparator', 'count;mass\n1,234;2\n1.5;2\n1,5;2'],
  ['decimalSeparator', 'count;mass\n1,234;2\n2,345;2\n0.5;2'],
  ['decimalSeparator', 'count,mass\n1.234,2\n2.345,2\n"0,5",2'],
])('asks for %s in %j', async (expected, text) => {
  const { questions } = await detectFormats(text);

  expect(questions).toMatchObject([{ key: expected }]);
});

it.each([
  [',', 'count;mass\n1,234;2\n0,5;2'],
  ['.', 'count,mass\n"1,234",2\n0.5,2'],
  [',', 'count;mass\n1,234;2,5'],
  ['.', 'count;mass\n1,234;2,000.5'],
  ['.', 'count,mass\n1.234,2'],
])('detects the decimal separator "%s" in %j', async (expected, text) => {
  const formats = await detectFormats(text);

  expect(formats).toMatchObject({ decimalSeparators: { 'field:count': expected }, questions: [] });
});
