import { Mutex } from 'async-mutex';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';

/** Unfinished forms and drawings. Calls run in order, so a removed draft cannot reappear. */
export class DraftStore {
  private readonly mutex = new Mutex();

  constructor(private readonly storage: EncryptedStorage) {}

  loadDraft<Draft>(name: string): Promise<Draft | null> {
    return this.mutex.runExclusive(() => this.storage.getValue<Draft>(STORAGE_KEYS.getDraft(name)));
  }

  saveDraft(name: string, draft: unknown): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.storage.setValues({ [STORAGE_KEYS.getDraft(name)]: draft }),
    );
  }

  removeDraft(name: string): Promise<void> {
    return this.mutex.runExclusive(() => this.storage.removeValues([STORAGE_KEYS.getDraft(name)]));
  }
}
