import type { AccessRequest } from '@/services/members/accessRequest';
import { describeAccess } from '@/services/members/describeAccess';
import { buildAccess } from '@dev/testing/clients';

it.each<[Partial<AccessRequest>, number | null, string]>([
  [{}, 0, 'All data'],
  [{ sampleScope: 'own' }, 0, 'All assets · own samples'],
  [{ editScope: 'own' }, 0, 'All data · changes own records'],
  [{ assetScope: 'assigned' }, null, 'Assigned assets'],
  [
    { assetScope: 'assigned', expiresAt: '2027-03-31T02:00:00Z' },
    24,
    '24 assets · until 31 Mar 2027',
  ],
])('describes %j with an assigned count of %s as "%s"', (limits, assignedCount, expectedText) => {
  expect(describeAccess(buildAccess(limits), assignedCount)).toBe(expectedText);
});
