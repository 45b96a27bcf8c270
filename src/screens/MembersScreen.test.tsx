import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { getKeyFingerprint } from '@/services/crypto/accountKey';
import { sendInvite } from '@/services/members/memberChanges';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { fetchMember, resetKeyOnNewDevice } from '@dev/testing/accessClients';
import { buildAsset } from '@dev/testing/builders';
import {
  addMember,
  addUnapprovedMember,
  buildAccess,
  createOwner,
  type TestMember,
} from '@dev/testing/clients';
import { renderMembers } from '@dev/testing/renderMembers';
import { fillField, pressButton, selectOption } from '@dev/testing/screenActions';

const EMAIL = 'sam@example.org';

it('lists each member with their role and access', async () => {
  const asset = buildAsset();
  const owner = await createOwner(createMemoryServer(), { records: [asset, buildAsset()] });
  await addMember(owner, { assetScope: 'assigned', assetIds: [asset.id] });

  await renderMembers(owner);

  expect(await screen.findByRole('button', { name: /Jun Li/ })).toHaveTextContent(
    /1 asset.*Editor/,
  );
});

it('lists the limits of a pending invite', async () => {
  const owner = await createOwner(createMemoryServer());
  await sendInvite(owner.project, EMAIL, buildAccess({ sampleScope: 'own' }));

  await renderMembers(owner);

  expect(await screen.findByRole('button', { name: /sam@/ })).toHaveTextContent(/own samples/);
});

it('hides the management controls from an Editor', async () => {
  await renderMembers(await addMember(await createOwner(createMemoryServer())));

  expect(screen.queryByRole('button', { name: /Invite member|Access log|Maya/ })).toBeNull();
});

it('does not let an Admin open the Owner’s access', async () => {
  await renderMembers(await addMember(await createOwner(createMemoryServer()), { role: 'admin' }));

  expect(screen.queryByRole('button', { name: /Maya/ })).toBeNull();
});

it('shows the stored team offline, with inviting disabled', async () => {
  await renderMembers(await createOwner(createMemoryServer()), { isAirplaneMode: true });

  expect(await screen.findByText('Maya Okafor (you)')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite member' })).toBeDisabled();
});

it('returns to Projects after leaving', async () => {
  await renderMembers(await addMember(await createOwner(createMemoryServer())));

  await pressButton('Leave project');
  await pressButton('Leave');

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});

it('marks the user’s own role among the roles', async () => {
  await renderMembers(await createOwner(createMemoryServer()));

  await pressButton('What each role can do');

  expect(await screen.findByText('Your role')).toBeOnTheScreen();
});

describe('a list of 500', () => {
  async function renderLongList(): Promise<void> {
    const owner = await createOwner(createMemoryServer());
    for (const index of range(1, 500)) {
      const email = `student-${index}@example.org`;
      await owner.user.api.inviteMember(owner.project.id, { ...buildAccess(), email });
    }
    await renderMembers(owner);
  }

  it('does not render the rows that are far off screen', async () => {
    await renderLongList();

    expect(screen.getAllByText(/^student-/).length).toBeLessThan(50);
  });

  it('finds its last entry by search', async () => {
    await renderLongList();

    await fillField('Search by name or email', 'student-499');

    expect(await screen.findByText('student-499@example.org')).toBeOnTheScreen();
  });
});

describe('approval', () => {
  it('shows the safety number of the key on the member’s device', async () => {
    const owner = await createOwner(createMemoryServer());
    const { publicKey } = (await addUnapprovedMember(owner)).user.getOwnMemberKey();

    await renderMembers(owner);

    expect(await screen.findByText(getKeyFingerprint(publicKey))).toBeOnTheScreen();
  });

  it('warns that the key of an approved member has changed', async () => {
    const owner = await createOwner(createMemoryServer());
    await resetKeyOnNewDevice(await addMember(owner));

    await renderMembers(owner);

    expect(await screen.findByText('Their key has changed.')).toBeOnTheScreen();
  });

  it('removes a member whose safety number does not match', async () => {
    const owner = await createOwner(createMemoryServer());
    await addUnapprovedMember(owner);
    await renderMembers(owner);

    await pressButton('It doesn’t match');
    await pressButton('Remove');

    expect(await screen.findByText('Team · 1')).toBeOnTheScreen();
  });

  it('grants the keyring in one tap', async () => {
    const owner = await createOwner(createMemoryServer());
    const member = await addUnapprovedMember(owner);
    await renderMembers(owner);

    await pressButton('Approve Jun');

    await screen.findByText('Jun Li can now open the project');
    await member.project.refreshAccess();
    expect(member.project.summary.value.status).toBe('ready');
  });
});

describe('a new invite', () => {
  async function renderInviteForm(): Promise<TestMember> {
    const owner = await createOwner(createMemoryServer());
    await renderMembers(owner);
    await pressButton('Invite member');
    return owner;
  }

  it('has the chosen role and data access', async () => {
    const owner = await renderInviteForm();
    await fillField('Email', ' Sam@Example.org ');
    await selectOption('Role', /Viewer/);
    await selectOption('Sees samples', 'Their own');

    await pressButton('Send invite');

    await screen.findByText('Pending invites · 1');
    expect(await fetchMember(owner, EMAIL)).toMatchObject({ role: 'viewer', sampleScope: 'own' });
  });

  it('is refused for the email of a member', async () => {
    const owner = await renderInviteForm();
    await fillField('Email', owner.email);

    await pressButton('Send invite');

    expect(await screen.findByText(/already a member/)).toBeOnTheScreen();
  });
});

describe('a pending invite', () => {
  async function renderInviteMenu(): Promise<TestMember> {
    const owner = await createOwner(createMemoryServer());
    await sendInvite(owner.project, EMAIL, buildAccess());
    await renderMembers(owner);
    await pressButton(/sam@/);
    return owner;
  }

  it('can be resent', async () => {
    const owner = await renderInviteMenu();

    await pressButton('Resend invite');

    await screen.findByText(`Invite sent again to ${EMAIL}`);
    const [latestEvent] = await owner.user.api.listAccessEvents(owner.project.id);
    expect(latestEvent?.action).toBe('invite_resent');
  });

  it('can be revoked', async () => {
    await renderInviteMenu();

    await pressButton('Revoke invite');
    await pressButton('Revoke');

    await screen.findByText('Invite revoked');
    expect(screen.queryByText(EMAIL)).toBeNull();
  });
});
