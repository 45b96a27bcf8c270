import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceAdapters } from '@/types/coreAdapters';

interface Connectivity {
  isOnline: boolean;
  isForeground: boolean;
}

export type ConnectivityStore = StoreApi<Connectivity>;

export function watchConnectivity(adapters: ServiceAdapters): ConnectivityStore {
  const store = createStore<Connectivity>(() => ({ isOnline: true, isForeground: true }));
  adapters.watchOnline((isOnline) => {
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  });
  adapters.watchForeground((isForeground) => {
    if (isForeground !== store.getState().isForeground) store.setState({ isForeground });
  });
  return store;
}
