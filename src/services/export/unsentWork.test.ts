import { strFromU8, unzipSync } from 'fflate';

import { NEW_DRAWING_ID } from '@/services/drafts/drawingDraft';
import { openAssetDraft, openSampleDraft } from '@/services/drafts/openDraft';
import { buildUnsentWorkFile } from '@/services/export/unsentWork';
import { buildPhotoInputs } from '@/services/photos/buildPhotoInputs';
import { appendVertex, createEmptyDrawing } from '@/services/shapes/drawing';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import { addMember, createOwner, removeMember, type TestMember } from '@dev/testing/clients';

const ASSET = buildAsset({ name: 'Weir', code: 'T-1' });
const FIELD = buildField();
const SAMPLE = buildSample({ assetId: ASSET.id, values: { [FIELD.id]: 7 } });
const IMAGE = { bytes: Uint8Array.of(1, 2, 3), width: 1, height: 1 };

async function createOfflineEditor() {
  const owner = await createOwner(createMemoryServer(), { records: [ASSET, FIELD] });
  const editor = await addMember(owner);
  editor.device.setState({ isAirplaneMode: true });
  return { owner, editor, project: editor.project };
}

async function revokeAccess(owner: TestMember, editor: TestMember) {
  await removeMember(owner, editor);
  editor.device.setState({ isAirplaneMode: false });
  await editor.user.projects.refreshProjects();
}

it('writes the newest version of an unsent sample as a CSV', async () => {
  const { project } = await createOfflineEditor();
  await project.saveRecords([SAMPLE]);
  await project.saveRecords([{ ...SAMPLE, values: { [FIELD.id]: 8 } }]);

  const file = await buildUnsentWorkFile(project);

  expect(strFromU8(file.bytes)).toMatch(
    /^id,.*,Count,syncStatus,deleted\r\n.*,8,unsynced,false\r\n$/,
  );
});

it('names the asset and the fields of a rejected sample after access is lost', async () => {
  const { owner, editor, project } = await createOfflineEditor();
  await project.saveRecords([SAMPLE]);
  await revokeAccess(owner, editor);

  const file = await buildUnsentWorkFile(project);

  expect(strFromU8(file.bytes)).toMatch(/,Count,.*\r\n.*,T-1,Weir,.*,7,refused/);
});

it('keeps the values of a field that was rejected with the sample', async () => {
  const owner = await createOwner(createMemoryServer(), { records: [ASSET] });
  const admin = await addMember(owner, { role: 'admin' });
  admin.device.setState({ isAirplaneMode: true });
  await admin.project.saveRecords([FIELD, SAMPLE]);
  await revokeAccess(owner, admin);

  const file = await buildUnsentWorkFile(admin.project);

  const texts = Object.values(unzipSync(file.bytes)).map((bytes) => strFromU8(bytes));
  expect(texts).toContainEqual(expect.stringContaining(',7,refused'));
});

it('zips the photos with the tables after access is lost', async () => {
  const { owner, editor, project } = await createOfflineEditor();
  const draft = await project.photoFiles.storeImage(IMAGE);
  await project.saveRecords(buildPhotoInputs([draft], { assetId: ASSET.id, sampleId: null }));
  await revokeAccess(owner, editor);

  const file = await buildUnsentWorkFile(project);

  expect(Object.entries(unzipSync(file.bytes))).toEqual([
    [expect.stringMatching(/_unsent-photos_\d{8}\.csv$/), expect.anything()],
    [`photos/${draft.id}.jpg`, IMAGE.bytes],
  ]);
});

it('rejects when everything has been sent', async () => {
  const { project } = await createOfflineEditor();

  await expect(buildUnsentWorkFile(project)).rejects.toThrow('nothing to share');
});

describe('drafts', () => {
  it('writes an input as it was typed', async () => {
    const { project } = await createOfflineEditor();
    await project.formDrafts.saveDraft({
      ...openSampleDraft(project, ASSET),
      changes: { [FIELD.id]: '7 or 8' },
    });

    const file = await buildUnsentWorkFile(project);

    expect(strFromU8(file.bytes)).toMatch(
      /^draft,id,assetId,startedAt,field,value\r\nNew sample · Weir,.*,Count,7 or 8\r\n$/,
    );
  });

  it("writes a new asset's position as numbers", async () => {
    const { project } = await createOfflineEditor();
    const position = { lat: -36.42, lng: 145.35, accuracyM: 3 };
    await project.formDrafts.saveDraft({ ...openAssetDraft(project, {}), changes: { position } });

    const file = await buildUnsentWorkFile(project);

    expect(strFromU8(file.bytes)).toMatch(/,lat,-36\.42\r\n.*,lng,145\.35\r\n$/);
  });

  it('includes the image of a photo', async () => {
    const { project } = await createOfflineEditor();
    const photo = await project.photoFiles.storeImage(IMAGE);
    await project.formDrafts.saveDraft({ ...openSampleDraft(project, ASSET), photos: [photo] });

    const file = await buildUnsentWorkFile(project);

    expect(unzipSync(file.bytes)[`photos/${photo.id}.jpg`]).toEqual(IMAGE.bytes);
  });

  it('writes the vertices of a drawing after access is lost', async () => {
    const { owner, editor, project } = await createOfflineEditor();
    const drawing = appendVertex(createEmptyDrawing('line'), [145.35, -36.42]);
    await project.drawingDrafts.saveDraft({
      recordId: NEW_DRAWING_ID,
      subject: null,
      startedAt: 0,
      drawing,
      isSavable: true,
    });
    await revokeAccess(owner, editor);

    const file = await buildUnsentWorkFile(editor.user.projects.getProject(project.id));

    expect(strFromU8(file.bytes)).toContain('lngLatPairs,"[[145.35,-36.42]]"');
  });
});
