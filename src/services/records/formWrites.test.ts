import { buildFormWrites } from '@/services/records/formWrites';
import { buildAsset, buildPhoto, buildSample } from '@dev/testing/builders';

it('writes a new sample before its photo', () => {
  const sample = buildSample();

  expect(buildFormWrites(sample, [buildPhoto()], undefined)).toMatchObject([
    { id: sample.id },
    { collection: 'photo', assetId: sample.assetId, sampleId: sample.id },
  ]);
});

it('writes only the photo when the record is unchanged', () => {
  const asset = buildAsset();

  expect(buildFormWrites({ ...asset }, [buildPhoto()], asset)).toMatchObject([
    { collection: 'photo' },
  ]);
});

it('restores a record that was deleted during the edit', () => {
  const asset = buildAsset({ deleted: true });

  expect(buildFormWrites(asset, [], asset)).toMatchObject([{ deleted: false }]);
});

it('writes an unchanged asset whose code is in conflict', () => {
  const asset = buildAsset({ code: 'T-014', hasCodeConflict: true });

  expect(buildFormWrites(asset, [], asset)).toHaveLength(1);
});
