import { uniqBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { dropCorruptSegments, SegmentedList } from '@/services/storage/SegmentedList';
import type { OutboxEntry, OutboxStatus } from '@/types/sync';
import { ignoreCorruption } from '@/utils/errors';

/** Its metadata is the stored value of `wasCorrupt`. */
type EntryList = SegmentedList<OutboxEntry, boolean>;

export function isPending({ status }: OutboxEntry): boolean {
  return status === 'pending';
}

export function isRejected({ status }: OutboxEntry): boolean {
  return status === 'forbidden' || status === 'invalid';
}

/**
 * The pending queue and the rejected writes, as one list in save order. Rejecting or retrying a
 * write changes its status in place, so it is atomic and keeps an asset ahead of its samples.
 */
export class Outbox {
  readonly store: StoreApi<readonly OutboxEntry[]>;
  /** True from the repair of a corrupt outbox until the user has read the warning. */
  readonly wasCorrupt: StoreApi<boolean>;

  private constructor(private readonly list: EntryList) {
    this.store = createStore<readonly OutboxEntry[]>(() => list.getItems());
    this.wasCorrupt = createStore(() => list.metadata);
  }

  /** Keeps every readable entry of a corrupt outbox, so one bad value cannot block the others. */
  static async load(storage: EncryptedStorage): Promise<Outbox> {
    const list = await ignoreCorruption(loadList(storage));
    if (list) return new Outbox(list);

    await dropCorruptSegments(storage, true);
    return new Outbox(await loadList(storage));
  }

  async acknowledgeCorruption(): Promise<void> {
    await this.list.appendItems([], false);
    this.wasCorrupt.setState(false);
  }

  getPendingWrites(): OutboxEntry[] {
    return this.store.getState().filter(isPending);
  }

  getRejectedWrites(): OutboxEntry[] {
    return this.store.getState().filter(isRejected);
  }

  appendEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.publishAfter(this.list.appendItems(entries));
  }

  /** An entry replaces any existing one with the same write id. */
  async prependEntries(entries: readonly OutboxEntry[]): Promise<void> {
    if (entries.length === 0) return;

    const getEntries = () =>
      uniqBy([...entries, ...this.list.getItems()], (entry) => entry.record.writeId);
    await this.publishAfter(this.list.replaceItems(getEntries));
  }

  /** A null status removes the entry. */
  setStatuses(statusByWriteId: ReadonlyMap<string, OutboxStatus | null>): Promise<void> {
    const update = this.list.updateItems((entry) => {
      const status = statusByWriteId.get(entry.record.writeId);
      if (status === undefined) return entry;
      return status === null ? null : { ...entry, status };
    });
    return this.publishAfter(update);
  }

  setStatus(entries: readonly OutboxEntry[], status: OutboxStatus | null): Promise<void> {
    return this.setStatuses(new Map(entries.map(({ record }) => [record.writeId, status])));
  }

  private publishAfter(change: Promise<void>): Promise<void> {
    return change.finally(() => this.store.setState(this.list.getItems(), true));
  }
}

async function loadList(storage: EncryptedStorage): Promise<EntryList> {
  const list = await SegmentedList.open<OutboxEntry, boolean>(storage, false);
  await list.loadItems();
  return list;
}
