import { createStore, type StoreApi } from 'zustand/vanilla';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import type { FormDraft } from '@/services/drafts/formDraft';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { coalesceCalls } from '@/utils/coalesceCalls';

const STORAGE_KEY = STORAGE_KEYS.getDraft('forms');

/** One project's form drafts. A change applies in memory first, so a full disk does not drop it. */
export class FormDraftStore {
  /** The most recently changed draft is first. */
  readonly store: StoreApi<readonly FormDraft[]>;

  private readonly writeDrafts = coalesceCalls(() =>
    this.storage.setValues({ [STORAGE_KEY]: this.listDrafts() }),
  );

  private constructor(
    private readonly storage: EncryptedStorage,
    drafts: readonly FormDraft[],
  ) {
    this.store = createStore(() => drafts);
  }

  static async load(storage: EncryptedStorage): Promise<FormDraftStore> {
    const drafts = await storage.getValue<FormDraft[]>(STORAGE_KEY).catch((error: unknown) => {
      // Unreadable drafts must not block the project.
      console.error(`Reading ${STORAGE_KEY} failed`, error);
      return null;
    });
    return new FormDraftStore(storage, drafts ?? []);
  }

  listDrafts(): readonly FormDraft[] {
    return this.store.getState();
  }

  saveDraft(draft: FormDraft): Promise<void> {
    return this.replaceDrafts([draft, ...this.listOtherDrafts(draft.recordId)]);
  }

  async removeDraft(recordId: string): Promise<void> {
    const otherDrafts = this.listOtherDrafts(recordId);
    if (otherDrafts.length < this.listDrafts().length) await this.replaceDrafts(otherDrafts);
  }

  private listOtherDrafts(recordId: string): FormDraft[] {
    return this.listDrafts().filter((draft) => draft.recordId !== recordId);
  }

  private replaceDrafts(drafts: readonly FormDraft[]): Promise<void> {
    this.store.setState(drafts, true);
    return this.writeDrafts();
  }
}
