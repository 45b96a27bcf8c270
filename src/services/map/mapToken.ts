import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectivityStore } from '@/services/sync/connectivity';
import type { MapAdapters } from '@/types/mapAdapters';
import { runInBackground } from '@/utils/errors';

export type MapTokenStatus = 'accepted' | 'rejected' | 'missing';

/**
 * Checks `token` now, and on each return to the network or the foreground. It counts as accepted
 * until the map service rejects it, so downloaded areas draw after an offline start.
 */
export function watchMapToken(
  token: string | null,
  adapters: Pick<MapAdapters, 'checkMapToken'>,
  connectivity: ConnectivityStore,
): StoreApi<MapTokenStatus> {
  const status = createStore<MapTokenStatus>(() => (token ? 'accepted' : 'missing'));

  async function updateStatus(): Promise<void> {
    const { isOnline, isForeground } = connectivity.getState();
    if (!token || !isOnline || !isForeground) return;

    const result = await adapters.checkMapToken(token);
    if (result !== 'unknown') status.setState(result);
  }

  connectivity.subscribe(() => runInBackground(updateStatus()));
  runInBackground(updateStatus());
  return status;
}
