import { getInitials, groupMembers, searchMembers } from '@/services/members/memberList';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { fetchMember } from '@dev/testing/accessClients';
import { addUnapprovedMember, changeAccess, createOwner } from '@dev/testing/clients';

it.each([
  ['Maya N. Okafor', 'MO'],
  ['sam@example.org', 'S'],
  ['𠮷田 太郎', '𠮷太'],
])('abbreviates %s to %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it.each([' TOMAS ', 'reyes', 'orchard.example'])('finds a member by the query %j', (query) => {
  const tomas = { displayName: 'Tomás Reyes', email: 'tr@orchard.example' };
  const invite = { displayName: null, email: 'sam@example.org' };

  expect(searchMembers([tomas, invite], query)).toEqual([tomas]);
});

it('does not offer an expired member for approval', async () => {
  const owner = await createOwner(createMemoryServer());
  const member = await addUnapprovedMember(owner);
  await changeAccess(owner, member, { expiresAt: '2020-01-01T00:00:00Z' });

  const { unapproved } = groupMembers([await fetchMember(owner, member.email)]);

  expect(unapproved).toEqual([]);
});
