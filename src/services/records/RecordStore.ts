import { RecordIndex } from '@/services/records/RecordIndex';
import type { Unsubscribe } from '@/types/coreAdapters';
import type { ProjectRecord } from '@/types/records';

/**
 * The confirmed records with the pending writes applied on top. A pull therefore never overwrites
 * local work, and a rejected write needs no rollback.
 */
export class RecordStore extends RecordIndex {
  private confirmedById = new Map<string, ProjectRecord>();
  private pendingById = new Map<string, ProjectRecord>();
  private readonly listeners = new Set<() => void>();

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  findConfirmed(id: string): ProjectRecord | undefined {
    return this.confirmedById.get(id);
  }

  listConfirmed(): ProjectRecord[] {
    return [...this.confirmedById.values()];
  }

  addConfirmed(records: readonly ProjectRecord[]): void {
    for (const record of records) this.confirmedById.set(record.id, record);
    this.refreshRecords(records.map(({ id }) => id));
  }

  replaceConfirmed(records: readonly ProjectRecord[]): void {
    const previousIds = [...this.confirmedById.keys()];
    this.confirmedById = indexById(records);
    this.refreshRecords([...previousIds, ...this.confirmedById.keys()]);
  }

  replacePending(records: readonly ProjectRecord[]): void {
    const previousIds = [...this.pendingById.keys()];
    this.pendingById = indexById(records);
    this.refreshRecords([...previousIds, ...this.pendingById.keys()]);
  }

  private refreshRecords(ids: string[]): void {
    let hasChanged = false;
    for (const id of ids) {
      const record = this.pendingById.get(id) ?? this.confirmedById.get(id);
      if (this.setRecord(id, record)) hasChanged = true;
    }
    if (hasChanged) this.listeners.forEach((listener) => listener());
  }
}

/** A later copy of a record wins. */
function indexById(records: readonly ProjectRecord[]): Map<string, ProjectRecord> {
  return new Map(records.map((record) => [record.id, record]));
}
