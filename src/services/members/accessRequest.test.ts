import { mergeAccess, normalizeAccess } from '@/services/members/accessRequest';
import { buildAccess } from '@dev/testing/clients';

const LIMITED_ACCESS = buildAccess({
  assetScope: 'assigned',
  assetIds: ['a'],
  sampleScope: 'own',
  editScope: 'own',
  expiresAt: '2027-03-31T00:00:00Z',
});

describe('normalizeAccess', () => {
  it('retains every limit of an Editor', () => {
    expect(normalizeAccess(LIMITED_ACCESS)).toEqual(LIMITED_ACCESS);
  });

  it('clears every limit of an Admin', () => {
    expect(normalizeAccess({ ...LIMITED_ACCESS, role: 'admin' })).toEqual(
      buildAccess({ role: 'admin' }),
    );
  });

  it('clears the edit scope of a Viewer', () => {
    expect(normalizeAccess({ ...LIMITED_ACCESS, role: 'viewer' }).editScope).toBe('all');
  });

  it('clears the assignments when the asset scope is all', () => {
    expect(normalizeAccess({ ...LIMITED_ACCESS, assetScope: 'all' }).assetIds).toEqual([]);
  });
});

describe('mergeAccess', () => {
  it('retains a concurrent change to another setting', () => {
    const merged = mergeAccess({
      initial: buildAccess(),
      edited: buildAccess({ role: 'viewer' }),
      latest: buildAccess({ sampleScope: 'own' }),
    });

    expect(merged).toEqual(buildAccess({ role: 'viewer', sampleScope: 'own' }));
  });

  it('applies both sides’ additions and removals of assets', () => {
    const merged = mergeAccess({
      initial: buildAccess({ assetIds: ['a', 'b'] }),
      edited: buildAccess({ assetIds: ['b', 'c'] }),
      latest: buildAccess({ assetIds: ['a', 'd'] }),
    });

    expect(merged.assetIds).toEqual(['d', 'c']);
  });
});
