import { buildAssetColumns } from '@/services/tables/assetColumns';
import { sortByColumn } from '@/services/tables/columns';
import type { Asset, Sample } from '@/types/records';
import { buildAsset, buildSample } from '@dev/testing/builders';

function buildColumns(assets: Asset[], latestSamples = new Map<string, Sample>()) {
  return buildAssetColumns({
    assets,
    latestSamples,
    countSamples: () => 0,
    getMemberName: () => 'Jun Li',
  });
}

it('sorts an asset without samples as the least recently sampled', () => {
  const sampledAsset = buildAsset();
  const unsampledAsset = buildAsset();
  const assets = [sampledAsset, unsampledAsset];
  const columns = buildColumns(assets, new Map([[sampledAsset.id, buildSample()]]));

  const rows = sortByColumn(assets, columns, { columnId: 'lastSampled', direction: 'ascending' });

  expect(rows).toEqual([unsampledAsset, sampledAsset]);
});

it('identifies an asset without a code by its name', () => {
  const asset = buildAsset({ code: null, name: 'Weir north' });

  expect(buildColumns([asset])[0].getText(asset)).toBe('Weir north');
});

it('omits the Name column when no asset has a code', () => {
  const columns = buildColumns([buildAsset({ code: null })]);

  expect(columns.map(({ title }) => title)).not.toContain('Name');
});
