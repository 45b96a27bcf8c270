import type { AccessRequest } from '@/services/members/accessRequest';
import { countVisibleRecords } from '@/services/members/visibleRecords';
import { buildAsset, buildSample } from '@dev/testing/builders';
import { buildAccess } from '@dev/testing/clients';

const RECORDS = {
  assets: [buildAsset({ id: 'a' }), buildAsset({ id: 'b' })],
  samples: [
    buildSample({ assetId: 'a', createdBy: 'jun' }),
    buildSample({ assetId: 'a', createdBy: 'maya' }),
    buildSample({ assetId: 'b', createdBy: 'jun' }),
  ],
};

it.each<[Partial<AccessRequest>, number, number]>([
  [{}, 2, 3],
  [{ assetScope: 'assigned', assetIds: ['a'] }, 1, 2],
  [{ assetScope: 'assigned', assetIds: ['deleted-asset'] }, 0, 0],
  [{ sampleScope: 'own' }, 2, 2],
  [{ assetScope: 'assigned', assetIds: ['a'], sampleScope: 'own' }, 1, 1],
  [{ role: 'admin', assetScope: 'assigned', sampleScope: 'own' }, 2, 3],
])('with %j, counts %i assets and %i samples', (limits, assetCount, sampleCount) => {
  expect(countVisibleRecords(RECORDS, buildAccess(limits), 'jun')).toEqual({
    assetCount,
    sampleCount,
  });
});
