import { delay } from 'es-toolkit';
import { createElement } from 'react';
import { createStore } from 'zustand/vanilla';

import type { MapAdapters } from '@/types/mapAdapters';
import { BrowserMapView } from '@dev/browser/map/BrowserMapView';
import type { FakeDevice } from '@dev/fakes/device';
import { createFakeMapService, type FakePacks } from '@dev/fakes/map/mapService';

const PACK_STORAGE_KEY = 'quadrat-fake-packs';
const CHUNK_DURATION_MS = 200;

/** Packs survive a reload, so a download can be resumed after a restart. */
export function createBrowserMapAdapters(device: FakeDevice): MapAdapters {
  const packStore = createStore(
    () => JSON.parse(localStorage.getItem(PACK_STORAGE_KEY) ?? '{}') as FakePacks,
  );
  packStore.subscribe((packs) => localStorage.setItem(PACK_STORAGE_KEY, JSON.stringify(packs)));

  return {
    MapView: (props) => createElement(BrowserMapView, { ...props, device, packStore }),
    ...createFakeMapService(device, packStore, () => delay(CHUNK_DURATION_MS)),
  };
}
