import { buildAsset, buildField } from '@dev/testing/builders';
import { readDraft } from '@dev/testing/importFiles';

const PROJECT = {
  assets: [buildAsset({ name: 'Weir', code: 'T-1' }), buildAsset({ name: 'T-2', code: 'T-2' })],
  fields: [buildField({ id: 'count', label: 'Fly count', unit: 'flies' })],
};

it.each([
  ['any case and spacing', ' LON ,Site_Name,decimalLatitude\n1,A,2', { lng: 0, name: 1, lat: 2 }],
  ['degrees over packed integers', 'Latitude,Latitude (degrees)\n485200000,48.87', { lat: 1 }],
  ['coordinates by their values', 'a,b\n145.3495,-36.4192', { lng: 0, lat: 1 }],
  ['no coordinates if both fit either axis', 'a,b\n5.3495,51.4192', {}],
  ['the code as the name if there is none', 'tag,lat\nT-1,1', { name: 0, code: 0, lat: 1 }],
  ['no code from a repeating id', 'name,site id\nA,1\nB,1\nC,1', { name: 0 }],
  ['no marker colour from other colours', 'name,colour\nA,mottled brown', { name: 0 }],
])('suggests %s for assets', async (_case, text, expected) => {
  const { mapping } = await readDraft('assets', text);

  expect(mapping).toEqual(expected);
});

it.each([
  ['codes and dates by their values', 'a,b\n2024-05-14,t-1', { takenAt: 0, assetCode: 1 }],
  ['a column of asset names', 'site,date\nWeir,2024-05-14', { assetName: 0, takenAt: 1 }],
  ['a field with its unit', 'tag,FLY_COUNT (flies)\nT-1,7', { assetCode: 0, 'field:count': 1 }],
  ['codes over identical names', 'trap,mass\nT-2,7', { assetCode: 0 }],
  ['a field by its unit alone', 'tag,Flies\nT-1,7', { assetCode: 0, 'field:count': 1 }],
  ['a separate time', 'time,date\n08:55,2024-05-14', { timeOfDay: 0, takenAt: 1 }],
  ['no time if the date has one', 'date,end time\n2024-05-14 08:55,09:30', { takenAt: 0 }],
  ['no position from a measurement', 'tag,mass\nT-1,12.3456', { assetCode: 0 }],
  ['no position from metres within a plot', 'tag,x,y\nT-1,3.5,12', { assetCode: 0 }],
  ['a position from x and y in degrees', 'x,y\n145.3495,-36.4192', { lng: 0, lat: 1 }],
])('suggests %s for samples', async (_case, text, expected) => {
  const { mapping } = await readDraft('samples', text, PROJECT);

  expect(mapping).toEqual(expected);
});

it.each([
  [['Lure date'], 'date,count\n2024-05-14,7', { takenAt: 0 }],
  [['Fly count', 'Moth count'], 'count,mass\n7,8', {}],
  [['Depth (m)'], 'm,depth\n7,8', { 'field:Depth (m)': 1 }],
  [['+ve', '-ve'], '-ve,+ve\n7,8', { 'field:-ve': 0, 'field:+ve': 1 }],
])('matches the fields %j to no unrelated column of %j', async (labels, text, expected) => {
  const fields = labels.map((label) => buildField({ id: label, label }));

  const { mapping } = await readDraft('samples', text, { fields });

  expect(mapping).toEqual(expected);
});
