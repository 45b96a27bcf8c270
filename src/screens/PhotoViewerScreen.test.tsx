import { act, screen, waitFor } from '@testing-library/react-native';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildPhoto } from '@dev/testing/builders';
import { addMember, createOwner, saveAndSync, type TestMember } from '@dev/testing/clients';
import { saveAndUploadPhoto } from '@dev/testing/photos';
import { renderProject } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';

const asset = buildAsset({ name: 'Packhouse east' });
let owner: TestMember;

beforeEach(async () => {
  owner = await createOwner(createMemoryServer(), { records: [asset] });
  await saveAndUploadPhoto(owner.project, asset.id);
});

async function renderViewer({ member = owner, isAirplaneMode = false } = {}) {
  const app = await renderProject(member, { isAirplaneMode });
  await app.navigate('AssetDetail', { assetId: asset.id });
  await pressButton(/^Photo 1/);
  return app;
}

it('shows the downloaded image', async () => {
  await renderViewer();

  expect(await screen.findByLabelText('Photo')).toBeOnTheScreen();
});

it('shares the photo as a JPEG', async () => {
  const { device } = await renderViewer();

  await pressButton('Share photo');

  await waitFor(() =>
    expect(device.getState().sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]),
  );
});

it('pages to the next photo', async () => {
  await saveAndUploadPhoto(owner.project, asset.id);
  await renderViewer();

  await pressButton('Next photo');

  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

it('closes after its only photo is deleted', async () => {
  const { project } = await renderViewer({ isAirplaneMode: true });

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(await screen.findByRole('heading', { name: 'Packhouse east' })).toBeOnTheScreen();
  expect(project.records.getPhotos()).toEqual([]);
});

it.each([{ role: 'viewer' }, { editScope: 'own' }] as const)(
  'hides Delete from a member with %j',
  async (access) => {
    await renderViewer({ member: await addMember(owner, access) });

    await screen.findByLabelText('Photo');

    expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
  },
);

it('says so when another member deletes the photo', async () => {
  await renderViewer({ member: await addMember(owner) });
  const deletedPhotos = owner.project.records
    .getPhotos()
    .map((photo) => ({ ...photo, deleted: true }));

  await act(() => saveAndSync(owner, deletedPhotos));

  expect(await screen.findByText('This photo was deleted')).toBeOnTheScreen();
});

it('downloads the image when the device reconnects', async () => {
  const { setDeviceState } = await renderViewer({ isAirplaneMode: true });
  await screen.findByText('Not on this phone yet');

  await setDeviceState({ isAirplaneMode: false });

  expect(await screen.findByLabelText('Photo')).toBeOnTheScreen();
});

it('says so when the image has not been uploaded', async () => {
  await saveAndSync(owner, [buildPhoto({ assetId: asset.id, takenAt: 0 })]);

  await renderViewer();

  expect(await screen.findByText('Not uploaded yet')).toBeOnTheScreen();
});
