import { compact, partition } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { coalesceCalls } from '@/utils/coalesceCalls';
import { ignoreCorruption } from '@/utils/errors';

interface StoredDraft<Draft> {
  draft: Draft;
  /** Higher for a later change. */
  changeIndex: number;
}

/**
 * Unsaved forms or drawings, stored as one value each. A change applies in memory first, so a full
 * disk does not drop it.
 */
export class DraftStore<Draft extends { recordId: string }> {
  /** The most recently changed draft is first. */
  readonly store: StoreApi<readonly Draft[]>;
  /** Resolves when every earlier change is stored, including any whose write failed. */
  readonly flushChanges = coalesceCalls(() => this.writeChanges());
  /** Keyed by record id. Null is a removal. */
  private readonly unwrittenChanges = new Map<string, StoredDraft<Draft> | null>();
  private lastChangeIndex: number;

  private constructor(
    private readonly storage: EncryptedStorage,
    latestFirst: readonly StoredDraft<Draft>[],
  ) {
    this.store = createStore<readonly Draft[]>(() => latestFirst.map(({ draft }) => draft));
    this.lastChangeIndex = latestFirst[0]?.changeIndex ?? 0;
  }

  /** Skips a corrupt draft, which must not block the project. */
  static async load<Draft extends { recordId: string }>(
    storage: EncryptedStorage,
  ): Promise<DraftStore<Draft>> {
    const keys = await storage.listKeys();
    const drafts = await Promise.all(
      keys.map((key) => ignoreCorruption(storage.getValue<StoredDraft<Draft>>(key))),
    );
    const latestFirst = compact(drafts).sort((a, b) => b.changeIndex - a.changeIndex);
    return new DraftStore<Draft>(storage, latestFirst);
  }

  listDrafts(): readonly Draft[] {
    return this.store.getState();
  }

  findDraft(recordId: string): Draft | undefined {
    return this.listDrafts().find((draft) => draft.recordId === recordId);
  }

  saveDraft(draft: Draft): Promise<void> {
    return this.applyChange(draft.recordId, draft);
  }

  async removeDraft(recordId: string): Promise<void> {
    if (this.findDraft(recordId) || this.unwrittenChanges.has(recordId))
      await this.applyChange(recordId, null);
  }

  private applyChange(recordId: string, draft: Draft | null): Promise<void> {
    const otherDrafts = this.listDrafts().filter((other) => other.recordId !== recordId);
    this.store.setState(draft ? [draft, ...otherDrafts] : otherDrafts, true);
    this.unwrittenChanges.set(recordId, draft && { draft, changeIndex: ++this.lastChangeIndex });
    return this.flushChanges();
  }

  private async writeChanges(): Promise<void> {
    const changes = [...this.unwrittenChanges];
    const [saves, removals] = partition(changes, ([, draft]) => draft !== null);

    // Removals go first, because they free space.
    await this.storage.removeValues(removals.map(([recordId]) => recordId));
    if (saves.length > 0) await this.storage.setValues(Object.fromEntries(saves));

    for (const [recordId, draft] of changes) {
      if (this.unwrittenChanges.get(recordId) === draft) this.unwrittenChanges.delete(recordId);
    }
  }
}
