import { waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { estimateDownload, MAX_OFFLINE_BYTES } from '@/services/offline/estimateDownload';
import { OfflineAreaManager } from '@/services/offline/OfflineAreaManager';
import { PersistedValue } from '@/services/storage/PersistedValue';
import type { OfflineArea } from '@/types/offline';
import { createFakeDevice } from '@dev/fakes/device';
import { createFakeMapService, type FakePacks } from '@dev/fakes/map/mapService';
import { webCryptoCipher } from '@dev/fakes/webCryptoCipher';
import { buildArea } from '@dev/testing/mapBuilders';
import { openTestStorage } from '@dev/testing/openTestStorage';

async function createManager(storedAreas: OfflineArea[] = []) {
  const device = createFakeDevice();
  const packs = createStore<FakePacks>(() => ({}));
  const waitForChunk = jest.fn(() => Promise.resolve());
  const connectivity = createStore(() => ({ isOnline: true, isForeground: true }));
  device.subscribe(({ isAirplaneMode }) => connectivity.setState({ isOnline: !isAirplaneMode }));

  const manager = new OfflineAreaManager(
    await PersistedValue.load(await openTestStorage(), 'areas', storedAreas),
    { cipher: webCryptoCipher, ...createFakeMapService(device, packs, waitForChunk) },
    connectivity,
  );

  /** Resolves to the newest area once it is in `state`. */
  const waitForState = (state: OfflineArea['state']) =>
    waitFor(() => {
      const area = manager.areas.getState().at(-1);
      if (area?.state !== state) throw new Error(`state is ${area?.state}, expected ${state}`);
      return area;
    });
  const listPackStyles = () => Object.values(packs.getState()).map(({ styleId }) => styleId);

  return { manager, device, waitForChunk, waitForState, listPackStyles };
}

it.each([
  ['street', ['mapbox/streets-v12', 'mapbox/dark-v11']],
  ['satellite', ['mapbox/satellite-streets-v12']],
] as const)('downloads the styles that %s needs in both themes', async (baseLayer, expected) => {
  const { manager, waitForState, listPackStyles } = await createManager();

  await manager.addArea('Valley', buildArea({ baseLayer }));
  await waitForState('ready');

  expect(listPackStyles()).toEqual(expected);
});

it('stores the measured size of a finished area', async () => {
  const { manager, waitForState } = await createManager();

  await manager.addArea('One tile', buildArea({ minZoom: 0, maxZoom: 0 }));

  expect((await waitForState('ready')).sizeBytes).toBe(36_000);
});

it('rejects an area of over 6,000 tiles', async () => {
  const { manager } = await createManager();

  const result = manager.addArea('State', buildArea({ bounds: [141, -39, 150, -34] }));

  await expect(result).rejects.toThrow('over 6,000 tiles');
});

it('resumes a download that a restart interrupted', async () => {
  const { waitForState } = await createManager([buildArea({ state: 'downloading' })]);

  await expect(waitForState('ready')).resolves.toBeDefined();
});

it('resumes a download when the connection returns', async () => {
  const { manager, device, waitForChunk, waitForState } = await createManager();
  waitForChunk.mockImplementationOnce(async () => device.setState({ isAirplaneMode: true }));
  await manager.addArea('Valley', buildArea());
  await waitFor(() => expect(waitForChunk).toHaveBeenCalled());
  await waitForState('queued');

  device.setState({ isAirplaneMode: false });

  await expect(waitForState('ready')).resolves.toBeDefined();
});

it('finishes a failed download on retry', async () => {
  const { manager, waitForChunk, waitForState } = await createManager();
  waitForChunk.mockRejectedValueOnce(new Error('HTTP status 500'));
  await manager.addArea('Valley', buildArea());

  await manager.retryArea(await waitForState('failed'));

  await expect(waitForState('ready')).resolves.toBeDefined();
});

it('leaves no pack of a cancelled download', async () => {
  const { manager, waitForChunk, waitForState, listPackStyles } = await createManager();
  let resolveChunk = noop;
  waitForChunk
    .mockResolvedValueOnce()
    .mockReturnValueOnce(new Promise((resolve) => (resolveChunk = resolve)));
  await manager.addArea('Cancelled', buildArea({ baseLayer: 'street' }));

  await manager.removeArea(await waitForState('downloading'));
  resolveChunk();
  await manager.addArea('Next', buildArea({ baseLayer: 'satellite' }));
  await waitForState('ready');

  expect(listPackStyles()).toEqual(['mapbox/satellite-streets-v12']);
});

it('stops and deletes a download that outgrows its estimate and passes 2 GB', async () => {
  const sizeBytes = MAX_OFFLINE_BYTES - estimateDownload(buildArea()).sizeBytes;
  const { manager, waitForState, listPackStyles } = await createManager([buildArea({ sizeBytes })]);

  await manager.addArea('Valley', buildArea());

  expect(await waitForState('failed')).toMatchObject({ isOverStorageLimit: true, sizeBytes: 0 });
  expect(listPackStyles()).toEqual([]);
});
