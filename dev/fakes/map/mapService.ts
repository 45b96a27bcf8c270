import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { estimateDownload } from '@/services/offline/estimateDownload';
import type { MapAdapters, OfflinePackDefinition } from '@/types/mapAdapters';
import type { FakeDevice } from '@dev/fakes/device';

const CHUNK_COUNT = 10;
const BYTES_PER_TILE = 36_000;

/** Keyed by pack name. */
export type FakePacks = Record<string, OfflinePackDefinition & { storedChunkCount: number }>;

export function listCompletePacks(packs: FakePacks): OfflinePackDefinition[] {
  return Object.values(packs).filter(({ storedChunkCount }) => storedChunkCount === CHUNK_COUNT);
}

/** Downloads fail in airplane mode and with a rejected token. `waitForChunk` sets their speed. */
export function createFakeMapService(
  device: FakeDevice,
  packs: StoreApi<FakePacks> = createStore(() => ({})),
  waitForChunk: () => Promise<void> = () => Promise.resolve(),
): Omit<MapAdapters, 'MapView'> {
  return {
    async checkMapToken() {
      const { isAirplaneMode, isMapTokenRejected } = device.getState();
      if (isAirplaneMode) return 'unknown';
      return isMapTokenRejected ? 'rejected' : 'accepted';
    },

    offlinePacks: {
      async downloadPack(definition, onProgress, signal) {
        const { name } = definition;
        const { tileCount } = estimateDownload({ ...definition, baseLayer: 'street' });
        let storedChunkCount = packs.getState()[name]?.storedChunkCount ?? 0;

        do {
          await waitForChunk();
          if (signal.aborted) throw new Error(`Download of pack ${name} was aborted`);
          if (device.getState().isAirplaneMode) throw new Error('isAirplaneMode is set');
          if (device.getState().isMapTokenRejected) throw new Error('isMapTokenRejected is set');

          storedChunkCount = Math.min(CHUNK_COUNT, storedChunkCount + 1);
          packs.setState({ [name]: { ...definition, storedChunkCount } });
          const fraction = storedChunkCount / CHUNK_COUNT;
          onProgress({ fraction, sizeBytes: fraction * tileCount * BYTES_PER_TILE });
        } while (storedChunkCount < CHUNK_COUNT);
      },

      deletePack: async (name) => packs.setState((current) => omit(current, [name]), true),
    },
  };
}
