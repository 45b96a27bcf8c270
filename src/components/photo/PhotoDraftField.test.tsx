import { screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import type { FakeDeviceState } from '@dev/fakes/device';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { createOwner } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';

async function renderCaptureSheet(deviceState: Partial<FakeDeviceState> = {}) {
  const app = await renderProject(await createOwner(createMemoryServer()), deviceState);
  await app.navigate('AssetForm', {});
  await pressButton('Add photo');
  return app;
}

async function takePhoto() {
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await pressButton('Take photo');
}

it('adds a photo from the camera while offline', async () => {
  await renderCaptureSheet({ isAirplaneMode: true });

  await takePhoto();

  expect(await screen.findByRole('button', { name: 'Photo 1', busy: false })).toBeOnTheScreen();
});

it('adds several photos from the library without camera access', async () => {
  await renderCaptureSheet({ cameraPermission: 'blocked' });

  await pressButton('Choose from library');

  expect(await screen.findByRole('button', { name: 'Photo 2', busy: false })).toBeOnTheScreen();
});

it('keeps the sheet open while an image is being processed', async () => {
  const { project } = await renderCaptureSheet();
  jest.spyOn(project.photoFiles, 'storeImage').mockReturnValue(new Promise(noop));
  await takePhoto();

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Take photo', busy: true })).toBeOnTheScreen();
});

it('releases the camera after a photo', async () => {
  const { device } = await renderCaptureSheet();

  await takePhoto();

  await screen.findByRole('button', { name: 'Photo 1', busy: false });
  expect(device.getState().systemCalls).toContain('camera:stop');
});

it('deletes the file of a removed photo', async () => {
  const { project } = await renderCaptureSheet();
  await takePhoto();
  await pressButton('Photo 1');

  await pressButton('Remove photo');

  await waitFor(() => expect(project.photoFiles.unsentIds.getState().size).toBe(0));
});

it('shows a storage failure', async () => {
  const { setDeviceState } = await renderCaptureSheet();
  await setDeviceState({ isStorageFull: true });

  await takePhoto();

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});
