import { range } from 'es-toolkit';

import { suggestAssets } from '@/services/scanner/suggestAssets';
import { buildAsset } from '@dev/testing/builders';

it.each(['t-0', 'T014', '14', 'packh'])('suggests Packhouse east, T-014, for %j', (text) => {
  const asset = buildAsset({ name: 'Packhouse east', code: 'T-014' });

  expect(suggestAssets([asset], text)).toEqual([asset]);
});

it.each(['', ' - ', 'T-2'])('suggests nothing for %j', (text) => {
  expect(suggestAssets([buildAsset({ code: 'T-014' })], text)).toEqual([]);
});

it('ranks a code prefix, then part of a code, then part of a name', () => {
  const byName = buildAsset({ name: 'Row 14' });
  const byPart = buildAsset({ code: 'T-14' });
  const byPrefix = buildAsset({ code: '14-NORTH' });

  expect(suggestAssets([byName, byPart, byPrefix], '14')).toEqual([byPrefix, byPart, byName]);
});

it('orders T-2 before T-10', () => {
  const assets = [buildAsset({ code: 'T-10' }), buildAsset({ code: 'T-2' })];

  expect(suggestAssets(assets, 'T').map(({ code }) => code)).toEqual(['T-2', 'T-10']);
});

it('returns at most 4 assets', () => {
  const assets = range(10).map((index) => buildAsset({ code: `T-${index}` }));

  expect(suggestAssets(assets, 'T')).toHaveLength(4);
});
