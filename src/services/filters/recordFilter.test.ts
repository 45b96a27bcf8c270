import {
  describeAssetFilter,
  filterAssets,
  filterSamplesByDate,
  type AssetFilter,
} from '@/services/filters/recordFilter';
import { RecordStore } from '@/services/records/RecordStore';
import { buildAsset, buildSample, buildShape } from '@dev/testing/builders';

const circle = buildShape({ name: 'Outbreak zone', coords: [[145, -36]], radiusM: 100 });
const assetInside = buildAsset({ code: 'T-014', lng: 145, lat: -36 });
const assetOutside = buildAsset({ lng: 145, lat: -36.01 });
const assets = [assetInside, assetOutside];
const shapeFilter: AssetFilter = { kind: 'shape', shapeId: circle.id };

it('keeps the selected assets', () => {
  const filter: AssetFilter = { kind: 'selected', assetIds: [assetOutside.id] };

  expect(filterAssets(assets, filter, [])).toEqual([assetOutside]);
});

it('keeps the assets inside the shape', () => {
  expect(filterAssets(assets, shapeFilter, [circle])).toEqual([assetInside]);
});

it('keeps no assets when the shape no longer exists', () => {
  expect(filterAssets(assets, shapeFilter, [])).toEqual([]);
});

it('keeps the samples at both bounds of the date range', () => {
  const startMs = new Date('2027-01-09T00:00').getTime();
  const endMs = new Date('2027-01-09T23:59:59.999').getTime();
  const samples = [startMs - 1, startMs, endMs, endMs + 1].map((takenAt) =>
    buildSample({ takenAt }),
  );

  const matches = filterSamplesByDate(samples, { kind: 'today' }, startMs);

  expect(matches.map(({ takenAt }) => takenAt)).toEqual([startMs, endMs]);
});

it.each<[string, AssetFilter]>([
  ['All assets', { kind: 'all' }],
  ['T-014', { kind: 'selected', assetIds: [assetInside.id] }],
  ['2 assets', { kind: 'selected', assetIds: [assetInside.id, assetOutside.id] }],
  ['In Outbreak zone', shapeFilter],
  ['In a deleted shape', { kind: 'shape', shapeId: 'unknown' }],
])('describes an asset filter as "%s"', (expected, filter) => {
  const records = new RecordStore();
  records.addConfirmed([circle, ...assets]);

  expect(describeAssetFilter(filter, records)).toBe(expected);
});
