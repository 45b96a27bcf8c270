import { suggestAssetName } from '@/services/assets/suggestAssetName';
import { buildAsset, USER_ID } from '@dev/testing/builders';

const CONTEXT = { userId: USER_ID, assetScope: 'all' } as const;

it.each([
  [['Trap 9'], 'Trap 10'],
  [['T-009'], 'T-010'],
  [['Block 2 row 7'], 'Block 2 row 8'],
  [['41'], '42'],
  [['Trap 12', 'Trap 3'], 'Trap 13'],
  [['Trap 12', 'Plot 3'], 'Plot 4'],
  [['Packhouse east'], ''],
  [['5901234123457'], ''],
  [[], ''],
])('after the names %j, oldest first, suggests "%s"', (names, expected) => {
  const assets = names.map((name, index) => buildAsset({ name, createdAt: index }));

  expect(suggestAssetName(assets, CONTEXT)).toBe(expected);
});

it('suggests the scanned code when assets are named by their code', () => {
  const assets = [buildAsset({ name: 'GV-04', code: 'GV-04' })];

  expect(suggestAssetName(assets, { ...CONTEXT, code: 'GV-09' })).toBe('GV-09');
});

it('does not continue a teammate’s series for a member who sees only assigned assets', () => {
  const assets = [buildAsset({ name: 'Trap 4', createdBy: 'teammate' })];

  expect(suggestAssetName(assets, { ...CONTEXT, assetScope: 'assigned' })).toBe('');
});

it('continues the user’s series when a teammate added an asset later', () => {
  const assets = [
    buildAsset({ name: 'North 4', createdAt: 1 }),
    buildAsset({ name: 'South 9', createdAt: 2, createdBy: 'teammate' }),
  ];

  expect(suggestAssetName(assets, CONTEXT)).toBe('North 5');
});
