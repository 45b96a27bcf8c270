import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceAdapters } from '@/types/coreAdapters';

const CLOCK_OFFSET_RESOLUTION_MS = 60_000;

interface Connectivity {
  isOnline: boolean;
  isForeground: boolean;
  /** Server time minus the device's clock, to within a minute. 0 until the first response. */
  serverClockOffsetMs: number;
}

export type ConnectivityStore = StoreApi<Connectivity>;

export function watchConnectivity(adapters: ServiceAdapters): ConnectivityStore {
  const store = createStore<Connectivity>(() => ({
    isOnline: true,
    isForeground: true,
    serverClockOffsetMs: 0,
  }));
  adapters.watchOnline((isOnline) => {
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  });
  adapters.watchForeground((isForeground) => {
    if (isForeground !== store.getState().isForeground) store.setState({ isForeground });
  });
  return store;
}

/** Ignores a small change, because every change of the store triggers a sync. */
export function recordServerTime(store: ConnectivityStore, serverTimeMs: number): void {
  const serverClockOffsetMs = serverTimeMs - Date.now();
  const changeMs = Math.abs(serverClockOffsetMs - store.getState().serverClockOffsetMs);
  if (changeMs > CLOCK_OFFSET_RESOLUTION_MS) store.setState({ serverClockOffsetMs });
}
