import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStore } from '@/types/coreAdapters';
import type { FakeDisk } from '@dev/fakes/storage';

export function createIndexedDbDisk(): FakeDisk {
  return { values: openStore('values'), secrets: openStore('secrets'), files: openStore('files') };
}

function openStore(name: string): KeyValueStore {
  const store = createStore(`quadrat-${name}`, name);
  return {
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: (entries) => setMany(Object.entries(entries), store),
    removeMany: (removedKeys) => delMany(removedKeys, store),
    getAllKeys: () => keys<string>(store),
  };
}
