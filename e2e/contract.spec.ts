import { expect, test } from '@playwright/test';

import { encryptRecord } from '@/services/crypto/envelopes';
import { createMemoryServer, ROUTES } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildPhoto, buildSample } from '@dev/testing/builders';
import {
  addMember,
  addUnapprovedMember,
  changeAccess,
  createOwner,
  createUser,
  getMembershipId,
  removeMember,
} from '@dev/testing/clients';
import { createHttpBackend } from '@dev/testing/httpBackend';

import { API_URL } from './support/addresses';
import openApi from '../server/openapi.json';

const BACKENDS = {
  'real server': () => createHttpBackend(API_URL),
  'in-memory server': createMemoryServer,
};

async function pushRecords({ user, project }, records) {
  const writes = await Promise.all(
    records.map((record) =>
      encryptRecord(project.getKeyring(), record, record.deleted ? 'delete' : 'set'),
    ),
  );
  const { results } = await user.api.pushWrites(project.id, writes);
  return results.map(({ status }) => status);
}

async function pullIds({ user, project }) {
  const { records } = await user.api.pullChanges(project.id, 0, 100);
  return records.filter(({ collection }) => collection !== 'project').map(({ id }) => id);
}

const buildVersion = (record, changes) => ({ ...record, writeId: crypto.randomUUID(), ...changes });
const getListedProject = async ({ user }) => (await user.api.listProjects()).projects[0];

test('the in-memory server has every route of the OpenAPI document', () => {
  const routes = Object.entries(openApi.paths)
    .filter(([path]) => !path.startsWith('/health'))
    .flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
    );

  expect(Object.keys(ROUTES)).toEqual(expect.arrayContaining(routes));
});

for (const [name, createBackend] of Object.entries(BACKENDS)) {
  test.describe(name, () => {
    test('rejects a token after sign-out', async () => {
      const { user } = await createUser(createBackend());

      await user.api.signOut();

      await expect(user.api.getAccount()).rejects.toMatchObject({ code: 'unauthenticated' });
    });

    test('hides a project from a non-member', async () => {
      const { backend, project } = await createOwner(createBackend());
      const { user } = await createUser(backend);

      await expect(pullIds({ user, project })).rejects.toMatchObject({ code: 'project_not_found' });
    });

    test("rejects a Viewer's batch", async () => {
      const viewer = await addMember(await createOwner(createBackend()), { role: 'viewer' });

      await expect(pushRecords(viewer, [buildAsset()])).rejects.toMatchObject({
        code: 'forbidden',
      });
    });

    test('stores a replayed write once', async () => {
      const owner = await createOwner(createBackend());
      const asset = buildAsset();
      await pushRecords(owner, [asset]);

      expect(await pushRecords(owner, [asset])).toEqual(['applied']);
      expect(await owner.user.api.listRevisions(owner.project.id, asset.id)).toHaveLength(1);
    });

    test('keeps an older write as a superseded revision', async () => {
      const owner = await createOwner(createBackend());
      const asset = buildAsset();

      expect(await pushRecords(owner, [asset, buildVersion(asset, { updatedAt: 1 })])).toEqual([
        'applied',
        'superseded',
      ]);
      expect(await owner.user.api.listRevisions(owner.project.id, asset.id)).toMatchObject([
        { isSuperseded: false },
        { isSuperseded: true },
      ]);
    });

    test('stores the second asset with a code as a duplicate', async () => {
      const owner = await createOwner(createBackend());

      expect(
        await pushRecords(owner, [buildAsset({ code: 'T-1' }), buildAsset({ code: 't-1' })]),
      ).toEqual(['applied', 'duplicate_code']);
      expect((await getListedProject(owner)).assetCount).toBe(2);
    });

    test('pages changes by cursor', async () => {
      const { user, project } = await createOwner(createBackend(), {
        records: [buildAsset(), buildAsset()],
      });

      const firstPage = await user.api.pullChanges(project.id, 0, 2);
      const secondPage = await user.api.pullChanges(project.id, firstPage.cursor, 2);

      expect(
        [firstPage, secondPage].map(({ records, hasMore }) => [records.length, hasMore]),
      ).toEqual([
        [2, true],
        [1, false],
      ]);
    });

    test('returns only assigned assets and own samples to a scoped member', async () => {
      const asset = buildAsset();
      const owner = await createOwner(createBackend(), {
        records: [asset, buildAsset(), buildSample({ assetId: asset.id })],
      });

      const editor = await addMember(owner, {
        assetScope: 'assigned',
        assetIds: [asset.id],
        sampleScope: 'own',
      });

      expect(await pullIds(editor)).toEqual([asset.id]);
    });

    test("forbids only the edit of another member's record under editScope own", async () => {
      const asset = buildAsset();
      const editor = await addMember(await createOwner(createBackend(), { records: [asset] }), {
        editScope: 'own',
      });

      expect(await pushRecords(editor, [buildVersion(asset), buildAsset()])).toEqual([
        'forbidden',
        'applied',
      ]);
    });

    test('changes accessVersion when the readable data changes', async () => {
      const owner = await createOwner(createBackend());
      const editor = await addMember(owner);

      await changeAccess(owner, editor, { sampleScope: 'own' });

      expect((await getListedProject(editor)).membership.accessVersion).not.toBe(
        editor.project.summary.value.membership.accessVersion,
      );
    });

    test('counts a member who awaits approval', async () => {
      const owner = await createOwner(createBackend());

      await addUnapprovedMember(owner);

      expect((await getListedProject(owner)).pendingApprovalCount).toBe(1);
    });

    test('rejects the old key after a removal and rotation', async () => {
      const owner = await createOwner(createBackend());
      const editor = await addMember(owner);
      await removeMember(owner, await addMember(owner));

      await owner.user.projects.refreshProjects();

      await expect(pushRecords(editor, [buildAsset()])).rejects.toMatchObject({
        code: 'key_version_mismatch',
      });
    });

    test('makes the previous Owner an Admin on a transfer', async () => {
      const owner = await createOwner(createBackend());

      await owner.user.api.transferOwnership(
        owner.project.id,
        getMembershipId(await addMember(owner)),
      );

      expect((await owner.user.api.listMembers(owner.project.id)).members).toMatchObject([
        { role: 'admin' },
        { role: 'owner' },
      ]);
    });

    test('logs access events, newest first', async () => {
      const owner = await createOwner(createBackend());

      await addMember(owner);

      const events = await owner.user.api.listAccessEvents(owner.project.id);
      expect(events.map(({ action }) => action)).toEqual([
        'key_approved',
        'invite_accepted',
        'invited',
        'project_created',
      ]);
    });

    test('serves an uploaded photo through its URL', async () => {
      const asset = buildAsset();
      const photo = buildPhoto({ assetId: asset.id });
      const { api } = (await createOwner(createBackend(), { records: [asset, photo] })).user;

      await api.uploadPhoto(photo.id, Uint8Array.of(1, 2, 3));

      expect([...(await api.downloadPhoto((await api.getPhotoUrl(photo.id)).url))]).toEqual([
        1, 2, 3,
      ]);
    });
  });
}
