import { createStore, type StoreApi } from 'zustand/vanilla';

import { generateId } from '@/services/crypto/primitives';
import { listStyleIds } from '@/services/map/baseLayers';
import {
  findLimitMessage,
  getUsedBytes,
  isUnfinished,
  MAX_OFFLINE_BYTES,
} from '@/services/offline/estimateDownload';
import type { PersistedValue } from '@/services/storage/PersistedValue';
import type { ConnectivityStore } from '@/services/sync/connectivity';
import type { Adapters } from '@/types/adapters';
import type { DownloadProgress, OfflinePackDefinition } from '@/types/mapAdapters';
import type { AreaCoverage, OfflineArea } from '@/types/offline';
import { coalesceCalls } from '@/utils/coalesceCalls';
import { runInBackground, UserError } from '@/utils/errors';

/** Downloads areas one at a time, and resumes after a restart or a lost connection. */
export class OfflineAreaManager {
  readonly areas: StoreApi<OfflineArea[]>;
  /** Keyed by area id. Not stored, as it changes several times a second. */
  readonly progress = createStore<Record<string, DownloadProgress>>(() => ({}));

  private readonly processQueue = coalesceCalls(() => this.downloadUnfinishedAreas());
  private readonly cancelledAreaIds = new Set<string>();
  private activeDownload: { areaId: string; controller: AbortController } | null = null;

  constructor(
    private readonly storedAreas: PersistedValue<OfflineArea[]>,
    private readonly adapters: Pick<Adapters, 'cipher' | 'offlinePacks'>,
    private readonly connectivity: ConnectivityStore,
  ) {
    this.areas = storedAreas.store;
    connectivity.subscribe(() => runInBackground(this.processQueue()));
    runInBackground(this.processQueue());
  }

  /** Resolves when the area is queued. */
  async addArea(name: string, coverage: AreaCoverage): Promise<void> {
    const limitMessage = findLimitMessage(coverage, this.storedAreas.value);
    if (limitMessage) throw new UserError(limitMessage);

    const id = generateId(this.adapters.cipher);
    await this.storedAreas.updateValue((areas) => [
      ...areas,
      { ...coverage, id, name, sizeBytes: 0, state: 'queued', isOverStorageLimit: false },
    ]);
    runInBackground(this.processQueue());
  }

  async retryArea({ id }: OfflineArea): Promise<void> {
    this.cancelledAreaIds.delete(id);
    await this.updateArea(id, { state: 'queued', isOverStorageLimit: false });
    runInBackground(this.processQueue());
  }

  /** Also cancels the area's download. Tiles are deleted first, so this works on a full disk. */
  async removeArea(area: OfflineArea): Promise<void> {
    this.cancelledAreaIds.add(area.id);
    if (this.activeDownload?.areaId === area.id) this.activeDownload.controller.abort();

    await this.deletePacks(area);
    await this.storedAreas.updateValue((areas) => areas.filter(({ id }) => id !== area.id));
  }

  private async downloadUnfinishedAreas(): Promise<void> {
    for (const area of this.storedAreas.value.filter(isUnfinished)) {
      if (!this.connectivity.getState().isOnline) return;
      if (!this.cancelledAreaIds.has(area.id)) await this.downloadArea(area);
    }
  }

  private async downloadArea(area: OfflineArea): Promise<void> {
    const controller = new AbortController();
    this.activeDownload = { areaId: area.id, controller };
    await this.updateArea(area.id, { state: 'downloading' });

    const state = await this.downloadPacks(area, controller).then(
      () => 'ready' as const,
      () => (this.connectivity.getState().isOnline ? ('failed' as const) : ('queued' as const)),
    );
    this.activeDownload = null;

    if (this.exceedsStorageLimit(area)) {
      await this.deletePacks(area);
      await this.updateArea(area.id, { state: 'failed', sizeBytes: 0, isOverStorageLimit: true });
    } else if (!controller.signal.aborted) {
      await this.updateArea(area.id, { state, sizeBytes: this.getDownloadedBytes(area) });
    }
  }

  private async downloadPacks(area: OfflineArea, controller: AbortController): Promise<void> {
    const packs = listPacks(area);

    for (const [index, pack] of packs.entries()) {
      const handleProgress = ({ fraction, sizeBytes }: DownloadProgress) => {
        this.progress.setState({
          [area.id]: {
            fraction: (index + fraction) / packs.length,
            // The light and dark packs refer to the same tiles, which the device stores once.
            sizeBytes: Math.max(sizeBytes, this.getDownloadedBytes(area)),
          },
        });
        if (this.exceedsStorageLimit(area)) controller.abort();
      };
      await this.adapters.offlinePacks.downloadPack(pack, handleProgress, controller.signal);
    }
  }

  private async deletePacks(area: OfflineArea): Promise<void> {
    for (const { name } of listPacks(area)) await this.adapters.offlinePacks.deletePack(name);
    this.progress.setState({ [area.id]: { fraction: 0, sizeBytes: 0 } });
  }

  private getDownloadedBytes(area: OfflineArea): number {
    return this.progress.getState()[area.id]?.sizeBytes ?? area.sizeBytes;
  }

  private exceedsStorageLimit(area: OfflineArea): boolean {
    const otherAreas = this.storedAreas.value.filter(({ id }) => id !== area.id);
    return getUsedBytes(otherAreas) + this.getDownloadedBytes(area) > MAX_OFFLINE_BYTES;
  }

  private updateArea(id: string, changes: Partial<OfflineArea>): Promise<void> {
    return this.storedAreas.updateValue((areas) =>
      areas.map((area) => (area.id === id ? { ...area, ...changes } : area)),
    );
  }
}

function listPacks(area: OfflineArea): OfflinePackDefinition[] {
  const { id, baseLayer, bounds, minZoom, maxZoom } = area;
  return listStyleIds(baseLayer).map((styleId, index) => ({
    name: `${id}-${index}`,
    styleId,
    bounds,
    minZoom,
    maxZoom,
  }));
}
