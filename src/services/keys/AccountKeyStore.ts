import { uniqBy } from 'es-toolkit';

import { SECURE_KEYS } from '@/constants/storageKeys';
import type { AccountKey, PublishedAccountKey } from '@/services/crypto/accountKey';
import type { SecureStore } from '@/types/coreAdapters';

/** Keeps the value under the secure store's limit of 2 KB. */
const MAX_KEY_COUNT = 6;

/** The private account keys that this device holds for one user. Sign-out does not remove them. */
export class AccountKeyStore {
  private constructor(
    private readonly secureStore: SecureStore,
    private readonly storageKey: string,
    private keys: AccountKey[],
  ) {}

  static async load(secureStore: SecureStore, userId: string): Promise<AccountKeyStore> {
    const storageKey = SECURE_KEYS.getAccountKeys(userId);
    const json = await secureStore.getItem(storageKey);
    return new AccountKeyStore(
      secureStore,
      storageKey,
      json ? (JSON.parse(json) as AccountKey[]) : [],
    );
  }

  findKey(publicKey: string): AccountKey | undefined {
    return this.keys.find((key) => key.publicKey === publicKey);
  }

  findUnpublishedKey(publishedKeys: readonly PublishedAccountKey[]): AccountKey | undefined {
    return this.keys.find((key) =>
      publishedKeys.every(({ publicKey }) => publicKey !== key.publicKey),
    );
  }

  async addKey(accountKey: AccountKey): Promise<void> {
    const keys = uniqBy([accountKey, ...this.keys], (key) => key.publicKey).slice(0, MAX_KEY_COUNT);
    await this.secureStore.setItem(this.storageKey, JSON.stringify(keys));
    this.keys = keys;
  }

  async removeAllKeys(): Promise<void> {
    await this.secureStore.removeItem(this.storageKey);
    this.keys = [];
  }
}
