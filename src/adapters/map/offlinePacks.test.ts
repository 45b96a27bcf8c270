import '@rnmapbox/maps/setup-jest';
import { offlineManager } from '@rnmapbox/maps';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { offlinePacks } from '@/adapters/map/offlinePacks';
import type { OfflinePackDefinition } from '@/types/mapAdapters';

const nativeModule = NativeModules.RNMBXOfflineModule;

/** The payload of both native modules: `state` is `complete` whenever the two counts are equal. */
function buildStatus(completedResourceCount: number, requiredResourceCount: number) {
  const { Active, Complete } = NativeModules.RNMBXModule.OfflinePackDownloadState;
  return {
    state: completedResourceCount === requiredResourceCount ? Complete : Active,
    completedResourceCount,
    requiredResourceCount,
    completedResourceSize: completedResourceCount * 1_000,
  };
}

async function startDownload(name: string = crypto.randomUUID()) {
  const definition: OfflinePackDefinition = {
    name,
    styleId: 'mapbox/streets-v12',
    bounds: [145.33, -36.44, 145.37, -36.4],
    minZoom: 8,
    maxZoom: 16,
  };
  const controller = new AbortController();
  const [onProgress, onResolved, onRejected] = [jest.fn(), jest.fn(), jest.fn()];

  async function emitEvent(type: 'Progress' | 'Error', payload: object) {
    DeviceEventEmitter.emit(type, { payload: { name, ...payload } });
    await jest.advanceTimersByTimeAsync(0);
  }

  offlinePacks.downloadPack(definition, onProgress, controller.signal).then(onResolved, onRejected);
  await jest.advanceTimersByTimeAsync(0);
  return { name, controller, emitEvent, onProgress, onResolved, onRejected };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it('creates a pack with the style URL, the zoom range and north-east then south-west bounds', async () => {
  const createPack = jest.spyOn(offlineManager, 'createPack');

  await startDownload('valley');

  expect(createPack.mock.calls[0]?.[0]).toEqual({
    name: 'valley',
    styleURL: 'mapbox://styles/mapbox/streets-v12',
    bounds: [
      [145.37, -36.4],
      [145.33, -36.44],
    ],
    minZoom: 8,
    maxZoom: 16,
  });
});

it('resumes a pack that an earlier run created', async () => {
  jest.spyOn(nativeModule, 'getPacks').mockResolvedValue([{ metadata: '{"name":"earlier"}' }]);
  const resumePackDownload = jest.spyOn(nativeModule, 'resumePackDownload');

  await startDownload('earlier');

  expect(resumePackDownload).toHaveBeenCalledWith('earlier');
});

it('reports progress from the resource counts', async () => {
  const { emitEvent, onProgress } = await startDownload();

  await emitEvent('Progress', buildStatus(10, 40));

  expect(onProgress).toHaveBeenCalledWith({ fraction: 0.25, sizeBytes: 10_000 });
});

it('resolves when every resource is stored', async () => {
  const { emitEvent, onResolved } = await startDownload();

  await emitEvent('Progress', buildStatus(40, 40));

  expect(onResolved).toHaveBeenCalled();
});

it('keeps downloading after a "complete" status of 0 of 0 resources', async () => {
  const { emitEvent, onProgress, onResolved } = await startDownload();

  await emitEvent('Progress', buildStatus(0, 0));
  await emitEvent('Progress', buildStatus(10, 40));

  expect(onResolved).not.toHaveBeenCalled();
  expect(onProgress).toHaveBeenCalledTimes(1);
});

it('resolves from the polled status when no event arrives', async () => {
  jest.spyOn(nativeModule, 'getPackStatus').mockResolvedValue(buildStatus(40, 40));
  const { onResolved } = await startDownload();

  await jest.advanceTimersByTimeAsync(2_000);

  expect(onResolved).toHaveBeenCalled();
});

it('does not list the native packs on each poll', async () => {
  jest.spyOn(nativeModule, 'getPackStatus').mockResolvedValue(buildStatus(10, 40));
  await startDownload();
  await jest.advanceTimersByTimeAsync(2_000);
  const getPack = jest.spyOn(offlineManager, 'getPack');

  await jest.advanceTimersByTimeAsync(10_000);

  expect(getPack).not.toHaveBeenCalled();
});

it('rejects on a native error', async () => {
  const { emitEvent, onRejected } = await startDownload('full');

  await emitEvent('Error', { message: 'Disk is full' });

  expect(onRejected).toHaveBeenCalledWith(new Error('Download of pack full failed: Disk is full'));
});

it('unsubscribes when aborted', async () => {
  const unsubscribe = jest.spyOn(offlineManager, 'unsubscribe');
  const { name, controller } = await startDownload();

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(unsubscribe).toHaveBeenCalledWith(name);
});

it('deletes the native pack', async () => {
  const deletePack = jest.spyOn(nativeModule, 'deletePack');
  const { name } = await startDownload();

  await offlinePacks.deletePack(name);

  expect(deletePack).toHaveBeenCalledWith(name);
});
