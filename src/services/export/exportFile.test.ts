import { buildAsset, buildField, buildPhoto, buildSample, buildShape } from '@dev/testing/builders';
import { exportRecords } from '@dev/testing/exportRecords';

const ASSET = buildAsset({ id: 'a1', name: 'Weir, north', code: 'T-1', lat: -36.5, lng: 145.5 });
const COUNT = buildField({ id: 'count' });
const SAMPLE = buildSample({
  id: 's1',
  assetId: 'a1',
  lat: -36.4,
  lng: 145.3,
  values: { count: -7 },
  takenAt: Date.UTC(2027, 0, 4, 12, 30),
  utcOffsetMinutes: -210,
});
const RECORDS = [ASSET, COUNT, SAMPLE];

it('writes the specified sample columns, with the offset at which the sample was taken', () => {
  expect(exportRecords('samples', RECORDS)).toBe(
    'id,assetCode,assetName,takenAt,lat,lng,Count\r\n' +
      's1,T-1,"Weir, north",2027-01-04T09:00:00-03:30,-36.4,145.3,-7\r\n',
  );
});

it('writes the specified asset columns', () => {
  expect(exportRecords('assets', RECORDS)).toBe(
    'id,name,code,lat,lng,accuracyM,color,notes,createdAt\r\n' +
      'a1,"Weir, north",T-1,-36.5,145.5,3,,,2027-01-04T20:00:00+11:00\r\n',
  );
});

it.each(['=1+1', '+61 3', '-ve', '@gate'])(
  'writes the text %j so that it is no formula',
  (notes) => {
    expect(exportRecords('assets', [{ ...ASSET, notes }])).toContain(`,'${notes},`);
  },
);

it('keeps an archived field apart from its replacement', () => {
  const archivedField = buildField({ isArchived: true, sortIndex: -1 });

  expect(exportRecords('samples', [...RECORDS, archivedField])).toContain('Count (archived),Count');
});

it('appends the extra columns', () => {
  const photo = buildPhoto({ assetId: 'a1', sampleId: 's1' });

  const text = exportRecords('samples', [...RECORDS, photo], { hasExtraColumns: true });

  expect(text).toMatch(/Count,collectedBy,accuracyM,photoCount\r\n.*,-7,Maya Okafor,3,1\r\n/);
});

it('starts with a BOM for Excel', () => {
  expect(exportRecords('assets', RECORDS, { hasBom: true })).toMatch(/^\uFEFFid,/);
});

it('writes samples as GeoJSON points with the longitude first', () => {
  const geoJson = JSON.parse(exportRecords('samples', RECORDS, { format: 'geojson' }));

  expect(geoJson.features).toMatchObject([
    { geometry: { coordinates: [145.3, -36.4] }, properties: { assetCode: 'T-1', Count: -7 } },
  ]);
});

it('writes shapes as GeoJSON whatever the format', () => {
  const geoJson = JSON.parse(exportRecords('shapes', [buildShape()], { format: 'csv' }));

  expect(geoJson.features).toMatchObject([{ geometry: { type: 'Polygon' } }]);
});
