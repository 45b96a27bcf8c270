import { RecordStore } from '@/services/records/RecordStore';
import { buildAsset, buildPhoto, buildSample } from '@dev/testing/builders';

const asset = buildAsset({ code: 'T-014' });
const sample = buildSample({ assetId: asset.id });

function buildStore(records) {
  const store = new RecordStore();
  store.addConfirmed(records);
  return store;
}

it('shows a pending edit over a version that is pulled later', () => {
  const store = buildStore([asset]);
  store.replacePending([{ ...asset, name: 'Local' }]);

  store.addConfirmed([{ ...asset, name: 'Remote' }]);

  expect(store.getAssets()).toMatchObject([{ name: 'Local' }]);
});

it('returns to the confirmed version when the pending edit is removed', () => {
  const store = buildStore([asset]);
  store.replacePending([{ ...asset, name: 'Local' }]);

  store.replacePending([]);

  expect(store.getAssets()).toEqual([asset]);
});

it('hides the samples and photos of a deleted asset', () => {
  const store = buildStore([
    { ...asset, deleted: true },
    sample,
    buildPhoto({ assetId: asset.id }),
  ]);

  expect([...store.getSamples(), ...store.getPhotos()]).toEqual([]);
});

it('shows the samples again when their asset is restored', () => {
  const store = buildStore([{ ...asset, deleted: true }, sample]);
  store.getSamples();

  store.addConfirmed([asset]);

  expect(store.getSamples()).toEqual([sample]);
});

it('keeps the identity of the asset list when a sample is added', () => {
  const store = buildStore([asset]);
  const assets = store.getAssets();

  store.addConfirmed([sample]);

  expect(store.getAssets()).toBe(assets);
});

it("orders an asset's samples newest first", () => {
  const store = buildStore([
    asset,
    ...[2, 3, 1].map((takenAt) => buildSample({ assetId: asset.id, takenAt })),
  ]);

  expect(store.getAssetSamples(asset.id).map(({ takenAt }) => takenAt)).toEqual([3, 2, 1]);
});

it('does not match a code to the asset that lost it', () => {
  const store = buildStore([asset, buildAsset({ code: 'T-014', hasCodeConflict: true })]);

  expect(store.findAssetByCode('t-014')).toBe(asset);
});

it('shows the version that was pulled during a pending edit once the edit is removed', () => {
  const store = buildStore([asset]);
  store.replacePending([{ ...asset, name: 'Local' }]);
  store.addConfirmed([{ ...asset, name: 'Remote' }]);

  store.replacePending([]);

  expect(store.getAssets()).toMatchObject([{ name: 'Remote' }]);
});

it('lists no pending write as confirmed', () => {
  const store = buildStore([asset]);

  store.replacePending([{ ...asset, name: 'First edit' }, sample]);
  store.replacePending([{ ...asset, name: 'Second edit' }, sample]);

  expect(store.listConfirmed()).toEqual([asset]);
});

it('drops a record that left the cache during its pending edit once the edit is removed', () => {
  const store = buildStore([asset]);
  store.replacePending([{ ...asset, name: 'Local' }]);
  store.replaceConfirmed([]);

  store.replacePending([]);

  expect(store.getAssets()).toEqual([]);
});

it('hides a sample whose asset is missing', () => {
  const store = buildStore([asset, sample, buildSample({ assetId: buildAsset().id })]);

  expect(store.getSamples()).toEqual([sample]);
});

it('does not notify when a pending write is confirmed unchanged', () => {
  const store = buildStore([asset]);
  store.replacePending([sample]);
  const listener = jest.fn();
  store.subscribe(listener);

  store.addConfirmed([sample]);
  store.replacePending([]);

  expect(listener).not.toHaveBeenCalled();
});
