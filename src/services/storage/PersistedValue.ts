import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { ignoreCorruption } from '@/utils/errors';

/** A small observable value. Subscribers see a change only after it is stored. */
export class PersistedValue<Value> {
  readonly store: StoreApi<Value>;
  private readonly mutex = new Mutex();

  private constructor(
    private readonly storage: EncryptedStorage,
    private readonly key: string,
    value: Value,
    private isStored: boolean,
  ) {
    this.store = createStore(() => value);
  }

  /** A corrupt value loads as `defaultValue`, so store only what can be fetched or chosen again. */
  static async load<Value>(
    storage: EncryptedStorage,
    key: string,
    defaultValue: Value,
  ): Promise<PersistedValue<Value>> {
    const storedValue = await ignoreCorruption(storage.getValue<Value>(key));
    return new PersistedValue(storage, key, storedValue ?? defaultValue, storedValue !== null);
  }

  get value(): Value {
    return this.store.getState();
  }

  setValue(value: Value): Promise<void> {
    return this.updateValue(() => value);
  }

  updateValue(getNextValue: (value: Value) => Value): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const nextValue = getNextValue(this.value);
      if (this.isStored && isEqual(nextValue, this.value)) return;

      await this.storage.setValues({ [this.key]: nextValue });
      this.isStored = true;
      this.store.setState(nextValue, true);
    });
  }
}
