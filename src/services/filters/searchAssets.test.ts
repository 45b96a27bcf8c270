import { searchAssets } from '@/services/filters/searchAssets';
import { buildAsset } from '@dev/testing/builders';

const codedAsset = buildAsset({ code: 'T-014', name: 'Forêt (east)' });
const assets = [codedAsset, buildAsset({ code: null, name: 'Weir north' })];

it.each([
  ['a code in another case', ' t-014 '],
  ['part of a code', '14'],
  ['a name without its accents', 'foret'],
  ['punctuation literally', '(east'],
])('matches %s', (_description, query) => {
  expect(searchAssets(assets, query)).toEqual([codedAsset]);
});

it('returns every asset for a blank query', () => {
  expect(searchAssets(assets, '  ')).toBe(assets);
});
