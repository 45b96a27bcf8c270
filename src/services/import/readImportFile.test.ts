import { readImportFile } from '@/services/import/readImportFile';
import { buildPickedFile } from '@dev/testing/importFiles';

const CSV = 'name,code,lat\nCafé,007,-36.4\n';

it.each([
  ['commas', CSV],
  ['semicolons', CSV.replaceAll(',', ';')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['spaces after the delimiters', CSV.replaceAll(',', ', ')],
  ['spaces before quoted cells', '"name", "code", "lat"\n"Café", "007", "-36.4"\n'],
  ['a UTF-8 BOM', `\uFEFF${CSV}`],
  ['UTF-16LE', Buffer.from(`\uFEFF${CSV}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${CSV}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(CSV, 'latin1')],
  ['CRLF line ends', CSV.replaceAll('\n', '\r\n')],
  ['CR line ends', CSV.replaceAll('\n', '\r')],
  ['empty rows', `\n${CSV},,\n\n`],
  ['a padded title', `Trap survey,,\nExported,2024-05-14,\n${CSV}`],
  ['a title with commas', `Traps, plots, sites, and more\n${CSV.replaceAll(',', ';')}`],
  ['comments', `# Traps\n${CSV}# End`],
  ['a sep= line', `sep=,\n${CSV}`],
])('reads a file with %s', async (_form, content) => {
  const table = await readImportFile(buildPickedFile(content));

  expect(table).toMatchObject({
    headers: ['name', 'code', 'lat'],
    rows: [{ cells: ['Café', '007', '-36.4'] }],
  });
});

it('numbers each row by the line on which it starts', async () => {
  const { rows } = await readImportFile(buildPickedFile('Title\nname,notes\nA,"1\n2"\n\nB,3'));

  expect(rows.map(({ lineNumber }) => lineNumber)).toEqual([3, 6]);
});

it('does not take a data row with words such as North for the header', async () => {
  const text =
    'Sensor,When,Aspect,Kind\nA,2024-05-14,South,Post\nB,2024-05-14,North,Tree\nC,2024-05-14,West,Post';

  const { headerLineNumber } = await readImportFile(buildPickedFile(text));

  expect(headerLineNumber).toBe(1);
});

it('accepts exactly 5,000 rows', async () => {
  const { rows } = await readImportFile(buildPickedFile(`name,lat\n${'A,1\n'.repeat(5_000)}`));

  expect(rows).toHaveLength(5_000);
});

it.each([
  ['more than 5,000 rows', `name,lat\n${'A,1\n'.repeat(5_001)}`],
  ['workbook', Uint8Array.of(0x50, 0x4b, 0x03, 0x04, 0x14)],
  ['workbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
  ['not a CSV file', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00)],
  ['is empty', '\n'],
  ['no rows under its header', 'name,lat,lng\n'],
  ['no header row', 'Weir,-36.4,145.3\nMill,-36.5,145.4'],
  ['Row 2 has a quotation mark', 'name,lat\n"Weir,1\nMill,2'],
])('rejects a file with the message "%s"', async (expected, content) => {
  await expect(readImportFile(buildPickedFile(content))).rejects.toThrow(expected);
});

it('rejects a file over 10 MB without reading it', async () => {
  const file = { name: 'large.csv', sizeBytes: 10 * 1024 * 1024 + 1, readBytes: jest.fn() };

  await expect(readImportFile(file)).rejects.toThrow('larger than 10 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('tells the user to unzip a zip file', async () => {
  const file = { ...buildPickedFile('PK\u0003\u0004'), name: 'unsent.zip' };

  await expect(readImportFile(file)).rejects.toThrow('Unzip it');
});
