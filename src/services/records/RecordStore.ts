import { RecordIndex } from '@/services/records/RecordIndex';
import type { Unsubscribe } from '@/types/coreAdapters';
import type { ProjectRecord } from '@/types/records';

/**
 * The confirmed records with the pending writes applied on top. A pull therefore never overwrites
 * local work, and a rejected write needs no rollback.
 */
export class RecordStore extends RecordIndex {
  /** Keyed by the id of each pending write: the confirmed version that it hides, if there is one. */
  private readonly shadowedById = new Map<string, ProjectRecord | undefined>();
  private pendingById = new Map<string, ProjectRecord>();
  private readonly listeners = new Set<() => void>();
  private notifiedChangeCount = 0;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  findConfirmed(id: string): ProjectRecord | undefined {
    return this.shadowedById.has(id) ? this.shadowedById.get(id) : this.findById(id);
  }

  listConfirmed(): ProjectRecord[] {
    return this.listRecords().flatMap(({ id }) => this.findConfirmed(id) ?? []);
  }

  addConfirmed(records: readonly ProjectRecord[]): void {
    for (const record of records) this.setConfirmedVersion(record, record);
    this.notifyIfChanged();
  }

  replaceConfirmed(records: readonly ProjectRecord[]): void {
    const retainedById = indexById(records);
    for (const record of this.listConfirmed()) {
      if (!retainedById.has(record.id)) this.setConfirmedVersion(record, undefined);
    }
    this.addConfirmed(records);
  }

  replacePending(records: readonly ProjectRecord[]): void {
    const previousRecords = this.pendingById.values();
    this.pendingById = indexById(records);

    for (const record of previousRecords) {
      if (this.pendingById.has(record.id)) continue;

      this.setVisibleVersion(record, this.shadowedById.get(record.id));
      this.shadowedById.delete(record.id);
    }
    for (const record of this.pendingById.values()) {
      this.shadowedById.set(record.id, this.findConfirmed(record.id));
      this.setVisibleVersion(record, record);
    }
    this.notifyIfChanged();
  }

  private setConfirmedVersion(record: ProjectRecord, version: ProjectRecord | undefined): void {
    if (this.shadowedById.has(record.id)) this.shadowedById.set(record.id, version);
    else this.setVisibleVersion(record, version);
  }

  private notifyIfChanged(): void {
    const changeCount = this.getChangeCount();
    if (changeCount === this.notifiedChangeCount) return;

    this.notifiedChangeCount = changeCount;
    this.listeners.forEach((listener) => listener());
  }
}

/** A later copy of a record wins. */
function indexById(records: readonly ProjectRecord[]): Map<string, ProjectRecord> {
  return new Map(records.map((record) => [record.id, record]));
}
