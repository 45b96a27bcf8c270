import { createStore, type StoreApi } from 'zustand/vanilla';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import type { PhotoFiles } from '@/services/photos/PhotoFiles';
import { buildResendEntry } from '@/services/records/buildOutboxEntries';
import { isNewerVersion } from '@/services/records/recordParts';
import { RecordStore } from '@/services/records/RecordStore';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { SegmentedList } from '@/services/storage/SegmentedList';
import { Outbox } from '@/services/sync/Outbox';
import type { ProjectRecord } from '@/types/records';
import type { CorruptRecord } from '@/types/sync';
import { CorruptValueError, ignoreCorruption } from '@/utils/errors';

/** Stored in the same write as the records that it describes. */
export interface Checkpoint {
  cursor: number;
  accessVersion: string | null;
  serverEpoch: string | null;
  /** False until a pull has reached the last page. */
  isComplete: boolean;
  corruptRecords: CorruptRecord[];
}

export const EMPTY_CHECKPOINT: Checkpoint = {
  cursor: 0,
  accessVersion: null,
  serverEpoch: null,
  isComplete: false,
  corruptRecords: [],
};

/** In the `map` stage, `records` has every collection except the confirmed samples and photos. */
export type LoadStage = 'none' | 'map' | 'complete';

type RecordCache = SegmentedList<ProjectRecord, Checkpoint>;

const MAP_GROUP = 'map';
const SAMPLE_GROUP = 'samples';

/** One project's data on this device: the confirmed cache, the outbox and their merged view. */
export class Replica {
  readonly records = new RecordStore();
  readonly loadStage: StoreApi<LoadStage> = createStore<LoadStage>(() => 'none');
  private loading: Promise<void> | null = null;

  private constructor(
    readonly outbox: Outbox,
    private readonly cache: RecordCache,
    private readonly photoFiles: PhotoFiles,
  ) {}

  /** Reads the outbox and the checkpoint. `loadRecords` reads the cache, which can be large. */
  static async open(storage: EncryptedStorage, photoFiles: PhotoFiles): Promise<Replica> {
    const [outbox, cache] = await Promise.all([
      Outbox.load(storage.createScope(STORAGE_KEYS.outbox)),
      openCache(storage.createScope(STORAGE_KEYS.recordCache)),
    ]);
    return new Replica(outbox, cache, photoFiles);
  }

  get checkpoint(): Checkpoint {
    return this.cache.metadata;
  }

  loadRecords(): Promise<void> {
    this.loading ??= this.readCache().catch((error: unknown) => {
      this.loading = null;
      throw error;
    });
    return this.loading;
  }

  async addConfirmed(records: readonly ProjectRecord[], checkpoint: Checkpoint): Promise<void> {
    const currentRecords = records.filter((record) => {
      const cached = this.records.findConfirmed(record.id);
      return !cached || !isNewerVersion(cached, record);
    });
    await this.cache.appendItems(currentRecords, checkpoint);
    this.records.addConfirmed(currentRecords);
  }

  /** Swaps the whole cache, and deletes the image files of photos that are no longer in it. */
  async replaceConfirmed(records: readonly ProjectRecord[], checkpoint: Checkpoint): Promise<void> {
    const retainedIds = new Set(records.map(({ id }) => id));
    await this.rejectUnsentPhotos(retainedIds);
    await this.photoFiles.pruneCache(retainedIds);
    await this.cache.replaceItems(() => records, checkpoint);
    this.records.replaceConfirmed(records);
  }

  /** An image that was never uploaded must stay reachable when its record leaves the cache. */
  private async rejectUnsentPhotos(retainedIds: ReadonlySet<string>): Promise<void> {
    const queuedIds = new Set(this.outbox.getPendingWrites().map(({ record }) => record.id));
    const photos = [...this.photoFiles.unsentIds.getState()]
      .filter((id) => !retainedIds.has(id) && !queuedIds.has(id))
      .flatMap((id) => this.records.findConfirmed(id) ?? []);
    await this.outbox.prependEntries(
      photos.map((photo) => ({ ...buildResendEntry(photo, this.records), status: 'forbidden' })),
    );
  }

  private async readCache(): Promise<void> {
    try {
      await this.readMapRecords();
      await this.cache.loadItems(SAMPLE_GROUP, (records) => this.records.addConfirmed(records));
    } catch (error) {
      if (!(error instanceof CorruptValueError)) throw error;

      await this.cache.replaceItems(() => [], EMPTY_CHECKPOINT);
      this.records.replaceConfirmed([]);
    }

    this.applyPendingWrites();
    this.outbox.store.subscribe(() => this.applyPendingWrites());
    this.loadStage.setState('complete');
  }

  private async readMapRecords(): Promise<void> {
    // One update for all segments, because the project summary is derived from the whole group.
    const segments: ProjectRecord[][] = [];
    await this.cache.loadItems(MAP_GROUP, (records) => segments.push(records));
    this.records.addConfirmed(segments.flat());
    this.applyPendingWrites();

    // The map shows the unsynced count, which needs the record of each unsent image.
    const unsentImageIds = [...this.photoFiles.unsentIds.getState()];
    if (unsentImageIds.every((id) => this.records.findById(id))) this.loadStage.setState('map');
  }

  private applyPendingWrites(): void {
    this.records.replacePending(this.outbox.getPendingWrites().map(({ record }) => record));
  }
}

/** The server has every confirmed record, so the next pull replaces a corrupt cache. */
async function openCache(storage: EncryptedStorage): Promise<RecordCache> {
  const openList = () => SegmentedList.open(storage, EMPTY_CHECKPOINT, getCacheGroup);
  return (await ignoreCorruption(openList())) ?? storage.clear().then(openList);
}

function getCacheGroup({ collection }: ProjectRecord): string {
  return collection === 'sample' || collection === 'photo' ? SAMPLE_GROUP : MAP_GROUP;
}
