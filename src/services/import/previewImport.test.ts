import { previewImport } from '@/services/import/previewImport';
import type { SampleField } from '@/types/records';
import { buildAsset, buildField } from '@dev/testing/builders';
import { readDraft } from '@dev/testing/importFiles';

const WEIR = buildAsset({ name: 'Weir', code: 'T-1', lat: -36, lng: 145 });

describe('assets', () => {
  async function previewRows(rows: string) {
    const text = `name,code,lat,lng\n${rows}`;
    return previewImport(await readDraft('assets', text, { assets: [WEIR] }));
  }

  it.each([
    ['Mill,007,1,2', { code: '007', lat: 1, lng: 2, accuracyM: -1, color: null }],
    ['Mill,="007",1,2', { code: '007' }],
    ['Mill,A,1,2,', { lng: 2 }],
    ['NA,NA,1,2', { name: 'NA', code: null }],
    ['Mill,,"1,5","2,5"', { lat: 1.5, lng: 2.5 }],
  ])('reads the row %j', async (row, expected) => {
    const { validRows } = await previewRows(row);

    expect(validRows).toMatchObject([{ content: expected }]);
  });

  it.each([
    [',,NA,2', ['Name is missing', 'Latitude is missing']],
    [`${'x'.repeat(81)},,1,2`, ['Name can have up to 80 characters']],
    ['Mill, t-1 ,1,2', ['Code already used by Weir']],
    ['Mill,A,1,2\nShed,a,3,4', ['Code already used by Mill']],
    ['Mill,,145,-36', [expect.any(String), 'Latitude and longitude look swapped']],
    ['Mill,,1,5,2,5', [expect.stringContaining('more cells than the header')]],
    ['Mill,,1.5,2.5\nShed,,"1,5",2.5', [expect.stringContaining('has a decimal comma')]],
    ['Mill,9.31234E+12,1,2', [expect.stringContaining('rounded by a spreadsheet')]],
  ])('gives the reasons for skipping %j', async (rows, expected) => {
    const { invalidRows } = await previewRows(rows);

    expect(invalidRows).toMatchObject([{ reasons: expected }]);
  });

  it('skips a shifted row whose last cell is blank', async () => {
    const draft = await readDraft('assets', 'name,lat,lng,notes\nWeir,51.2,4.3,\nMill,51,5,4.3,');

    expect(previewImport(draft).invalidRows).toMatchObject([{ lineNumber: 3 }]);
  });

  it.each([
    ['name,lat,N/S,lng,E/W\nMill,36.4,S,145.3,E', { lat: -36.4, lng: 145.3 }],
    ['name,Lat (°S),Longitude_W\nMill,36.4,71.2', { lat: -36.4, lng: -71.2 }],
    ['name,lat,Longitude (W)\nMill,51.4,0.2\nWeir,51.4,-0.1', { lng: 0.2 }],
    ['name,Lat (d m s),lng\nMill,36 30 0,71.2', { lat: 36.5 }],
    ['name,lat,lng,aspect\nMill,36.4,71.2,W', { lng: 71.2 }],
  ])('reads the hemisphere of %j', async (text, expected) => {
    const { validRows } = previewImport(await readDraft('assets', text));

    expect(validRows[0]?.content).toMatchObject(expected);
  });

  it('does not reserve the code of an invalid row', async () => {
    const { validRows } = await previewRows('Mill,A,,2\nShed,A,3,4');

    expect(validRows).toMatchObject([{ lineNumber: 3 }]);
  });
});

describe('samples', () => {
  const CHOICE: Partial<SampleField> = { type: 'choice', options: ['Good', 'N/A'] };

  async function previewText(text: string, field: Partial<SampleField> = {}) {
    const fields = [buildField({ id: 'value', label: 'Value', ...field })];
    const assets = [WEIR, buildAsset({ name: 'Shed' }), buildAsset({ name: 'Shed' })];
    return previewImport(await readDraft('samples', text, { assets, fields }));
  }

  it.each<[string, Partial<SampleField>, unknown]>([
    ['-1,5', {}, -1.5],
    ['1 234,5', {}, 1234.5],
    ['1,234.5', {}, 1234.5],
    ['1.5E-3', {}, 0.0015],
    ['0', { required: true }, 0],
    ['YES', { type: 'boolean' }, true],
    ['1', { type: 'boolean' }, true],
    ['false', { type: 'boolean', required: true }, false],
    ['gOOD', CHOICE, 'Good'],
    ['n/a', CHOICE, 'N/A'],
    ['007', { type: 'text' }, '007'],
  ])('reads %j for the field %j', async (cell, field, expected) => {
    const { validRows } = await previewText(`code;date;value\nT-1;2024-05-14;${cell}`, field);

    expect(validRows).toMatchObject([{ content: { values: { value: expected } } }]);
  });

  it.each<[string, Partial<SampleField>, string]>([
    ['many', {}, 'Value “many” should be a number'],
    ['1.5', { isInteger: true }, 'Value “1.5” should be a whole number'],
    ['-1', { min: 0 }, 'Value “-1” should be at least 0'],
    ['NA', { required: true }, 'Value is missing'],
    ['NA', {}, 'Every sample value is missing'],
    ['maybe', { type: 'boolean' }, 'Value “maybe” should be yes or no'],
    ['Poor', CHOICE, 'Value “Poor” should be one of: Good, N/A'],
  ])('skips %j for the field %j', async (cell, field, expected) => {
    const { invalidRows } = await previewText(`code;date;value\nT-1;2024-05-14;${cell}`, field);

    expect(invalidRows).toMatchObject([{ reasons: [expected] }]);
  });

  it.each([
    ['assetCode', 't-1'],
    ['assetId', WEIR.id],
    ['assetName', 'weir'],
  ])('finds the asset by %s', async (header, cell) => {
    const { validRows } = await previewText(`${header},date,value\n${cell},2024-05-14,7`);

    expect(validRows).toMatchObject([{ content: { assetId: WEIR.id } }]);
  });

  it.each([
    ['T-9,,2024-05-14', 'No asset has the code “T-9”'],
    [',Shed,2024-05-14', 'Several assets are named “Shed”'],
    ['T-1,,45426', 'looks like a spreadsheet’s day number'],
    ['T-1,,', 'Date is missing'],
  ])('skips the row %j', async (row, expected) => {
    const { invalidRows } = await previewText(`assetCode,assetName,date,value\n${row},7`);

    expect(invalidRows).toMatchObject([{ reasons: [expect.stringContaining(expected)] }]);
  });

  it('gives a row without a position the asset’s position and accuracy −1', async () => {
    const { validRows } = await previewText('code,date,lat,lng,value\nT-1,2024-05-14,,,7');

    expect(validRows).toMatchObject([{ content: { lat: -36, lng: 145, accuracyM: -1 } }]);
  });

  it('does not read the end of a time range as a UTC offset', async () => {
    const { invalidRows } = await previewText('code,date,time,value\nT-1,2024-05-14,09:00-10:00,7');

    expect(invalidRows).toMatchObject([
      { reasons: [expect.stringContaining('looks like a range')] },
    ]);
  });

  it('combines a date column and a time column in local time', async () => {
    const preview = await previewText('code,date,time,value\nT-1,14/05/2024,2:05 PM,7');

    expect(preview).toMatchObject({
      hasLocalTimes: true,
      validRows: [{ content: { takenAt: Date.parse('2024-05-14T14:05+10:00') } }],
    });
  });
});
