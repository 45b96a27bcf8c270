import { chunk, uniq } from 'es-toolkit';

import { SECURE_KEYS } from '@/constants/storageKeys';
import { decryptJson, encryptJson, KEY_BYTE_COUNT } from '@/services/crypto/primitives';
import type { CipherKey, KeyValueStore, ServiceAdapters } from '@/types/coreAdapters';
import { fromBase64, toBase64 } from '@/utils/bytes';
import { StorageError } from '@/utils/errors';

const MAX_KEYS_PER_CALL = 400;

/** JSON values in the key-value store, encrypted under the device key and bound to their key. */
export class EncryptedStorage {
  private constructor(
    private readonly store: KeyValueStore,
    private readonly deviceKey: CipherKey,
    private readonly prefix: string,
  ) {}

  static async open(
    adapters: Pick<ServiceAdapters, 'cipher' | 'keyValueStore' | 'secureStore'>,
  ): Promise<EncryptedStorage> {
    const { cipher, keyValueStore, secureStore } = adapters;
    const storedKey = await secureStore.getItem(SECURE_KEYS.deviceKey);
    const keyBytes = storedKey ? fromBase64(storedKey) : cipher.getRandomBytes(KEY_BYTE_COUNT);
    const storage = new EncryptedStorage(keyValueStore, await cipher.importKey(keyBytes), '');

    if (!storedKey) {
      // Values restored from another device's backup can never be decrypted.
      await storage.clear();
      await secureStore.setItem(SECURE_KEYS.deviceKey, toBase64(keyBytes));
    }
    return storage;
  }

  createScope(name: string): EncryptedStorage {
    return new EncryptedStorage(this.store, this.deviceKey, `${this.prefix}${name}/`);
  }

  async getValue<Value>(key: string): Promise<Value | null> {
    const fullKey = this.prefix + key;
    const ciphertext = (await this.store.getMany([fullKey]))[fullKey];
    if (!ciphertext) return null;

    return (await decryptJson(this.deviceKey, ciphertext, [fullKey])) as Value;
  }

  /** Atomic: stores every value or none. */
  async setValues(values: Record<string, unknown>): Promise<void> {
    const entries = await Promise.all(
      Object.entries(values).map(async ([key, value]) => {
        const fullKey = this.prefix + key;
        return [fullKey, await encryptJson(this.deviceKey, value, [fullKey])] as const;
      }),
    );
    await this.store.setMany(Object.fromEntries(entries)).catch(throwStorageError);
  }

  async removeValues(keys: string[]): Promise<void> {
    for (const keyChunk of chunk(keys, MAX_KEYS_PER_CALL)) {
      await this.store
        .removeMany(keyChunk.map((key) => this.prefix + key))
        .catch(throwStorageError);
    }
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  async listScopeNames(): Promise<string[]> {
    const scopedKeys = (await this.listKeys()).filter((key) => key.includes('/'));
    return uniq(scopedKeys.map((key) => key.slice(0, key.indexOf('/'))));
  }

  async clear(): Promise<void> {
    await this.removeValues(await this.listKeys());
  }
}

function throwStorageError(cause: unknown): never {
  throw new StorageError('Key-value store write failed', { cause });
}
