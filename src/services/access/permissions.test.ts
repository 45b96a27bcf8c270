import { hasPermission, type Action, type PermissionTarget } from '@/services/access/permissions';
import type { Membership, Role } from '@/types/api';
import { buildMembership, USER_ID } from '@dev/testing/builders';

const ACTIONS: Action[] = [
  'read',
  'create',
  'edit',
  'delete',
  'manageProject',
  'manageMembers',
  'deleteProject',
  'transferOwnership',
];
const OWN_RECORD = { createdBy: USER_ID };
const TEAMMATE_RECORD = { createdBy: 'another-user' };

const listAllowedActions = (membership: Membership) =>
  ACTIONS.filter((action) => hasPermission(membership, action));

it.each<[Role, Action[]]>([
  ['owner', ACTIONS],
  ['admin', ['read', 'create', 'edit', 'delete', 'manageProject', 'manageMembers']],
  ['editor', ['read', 'create', 'edit', 'delete']],
  ['viewer', ['read']],
])('allows the %s role its actions and no others', (role, expectedActions) => {
  expect(listAllowedActions(buildMembership({ role }))).toEqual(expectedActions);
});

it('allows nothing after the end date', () => {
  expect(listAllowedActions(buildMembership({ expiresAt: '2020-01-01T00:00:00Z' }))).toEqual([]);
});

it.each<[Action, string, boolean, PermissionTarget]>([
  ['edit', 'an own record', true, OWN_RECORD],
  ['edit', 'a teammate’s record', false, TEAMMATE_RECORD],
  ['delete', 'a teammate’s record', false, TEAMMATE_RECORD],
  ['delete', 'an own asset with own samples', true, { ...OWN_RECORD, samples: [OWN_RECORD] }],
  [
    'delete',
    'an own asset with a teammate’s sample',
    false,
    { ...OWN_RECORD, samples: [TEAMMATE_RECORD] },
  ],
])('with editScope own, %s of %s is %s', (action, _name, isAllowed, record) => {
  expect(hasPermission(buildMembership({ editScope: 'own' }), action, record)).toBe(isAllowed);
});
