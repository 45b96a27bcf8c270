import { offlineManager } from '@rnmapbox/maps';
import { noop } from 'es-toolkit';

import { toStyleUrl } from '@/adapters/map/styleUrls';
import type { OfflinePackDefinition, OfflinePacks } from '@/types/mapAdapters';

const STATUS_POLL_INTERVAL_MS = 2_000;

/** The fields that both platforms send. `state` is not used: it is `complete` for 0 of 0 resources. */
interface PackStatus {
  requiredResourceCount?: number;
  completedResourceCount?: number;
  completedResourceSize?: number;
}

type StatusListener = (pack: unknown, status: PackStatus) => void;
type ErrorListener = (pack: unknown, error: { message: string }) => void;

export const offlinePacks: OfflinePacks = {
  downloadPack(definition, onProgress, signal) {
    const { name } = definition;
    const readStatus = createStatusReader(name);
    let pollTimer: ReturnType<typeof setInterval> | undefined;

    return new Promise<void>((resolve, reject) => {
      function reportStatus(status: PackStatus): void {
        const { requiredResourceCount, completedResourceCount = 0 } = status;
        if (!requiredResourceCount) return;

        const fraction = completedResourceCount / requiredResourceCount;
        onProgress({ fraction, sizeBytes: status.completedResourceSize ?? 0 });
        if (fraction >= 1) resolve();
      }

      const handleAbort = () => reject(new Error(`Download of pack ${name} was aborted`));
      const handleError: ErrorListener = (_pack, { message }) =>
        reject(new Error(`Download of pack ${name} failed: ${message}`));
      const handleStatus: StatusListener = (_pack, status) => {
        if (status.requiredResourceCount) return reportStatus(status);

        // offlineManager takes 0 of 0 for complete, and unsubscribes when this listener returns.
        Promise.resolve()
          .then(() => offlineManager.subscribe(name, handleStatus, handleError))
          .catch(reject);
      };

      if (signal.aborted) return handleAbort();
      signal.addEventListener('abort', handleAbort);

      // A pack whose tiles are already stored can finish without an event. The status request
      // rejects until the native region exists; download failures arrive through handleError.
      pollTimer = setInterval(() => readStatus().then(reportStatus, noop), STATUS_POLL_INTERVAL_MS);
      startDownload(definition, handleStatus, handleError, signal).catch(reject);
    }).finally(() => {
      clearInterval(pollTimer);
      offlineManager.unsubscribe(name);
    });
  },

  deletePack: (name) => offlineManager.deletePack(name),
};

async function startDownload(
  { name, styleId, bounds: [west, south, east, north], minZoom, maxZoom }: OfflinePackDefinition,
  onStatus: StatusListener,
  onError: ErrorListener,
  signal: AbortSignal,
): Promise<void> {
  const existingPack = await offlineManager.getPack(name);
  if (signal.aborted) return;

  if (existingPack) {
    await offlineManager.subscribe(name, onStatus, onError);
    return existingPack.resume();
  }

  const northEast = [east, north];
  const southWest = [west, south];
  await offlineManager.createPack(
    { name, styleURL: toStyleUrl(styleId), bounds: [northEast, southWest], minZoom, maxZoom },
    onStatus,
    onError,
  );
  // A deletePack call made while the pack was being created found nothing to delete.
  if (signal.aborted) await offlineManager.deletePack(name);
}

/** Keeps the pack, because `getPack` lists every pack and blocks Android's UI thread meanwhile. */
function createStatusReader(name: string): () => Promise<PackStatus> {
  let pack: Awaited<ReturnType<typeof offlineManager.getPack>>;

  return async () => {
    pack ??= await offlineManager.getPack(name);
    return pack ? pack.status() : {};
  };
}
