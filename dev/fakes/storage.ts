import type { FileStore, KeyValueStore, SecureStore, ServiceAdapters } from '@/types/coreAdapters';
import { fromBase64, toBase64 } from '@/utils/bytes';
import type { FakeDevice } from '@dev/fakes/device';

/** A device's persistent state. Creating adapters on the same disk again simulates a restart. */
export type FakeDisk = Record<'values' | 'secrets' | 'files', KeyValueStore>;

export function createMemoryDisk(): FakeDisk {
  return { values: createMemoryStore(), secrets: createMemoryStore(), files: createMemoryStore() };
}

export function createFakeStorage(
  device: FakeDevice,
  disk: FakeDisk,
): Pick<ServiceAdapters, 'keyValueStore' | 'secureStore' | 'fileStore'> {
  return {
    keyValueStore: rejectWritesWhenFull(device, disk.values),
    secureStore: createSecureStore(disk.secrets),
    fileStore: createFileStore(rejectWritesWhenFull(device, disk.files)),
  };
}

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

function rejectWritesWhenFull(device: FakeDevice, store: KeyValueStore): KeyValueStore {
  return {
    ...store,
    async setMany(entries) {
      if (device.getState().isStorageFull) throw new Error('isStorageFull is set');
      await store.setMany(entries);
    },
  };
}

function createSecureStore(store: KeyValueStore): SecureStore {
  return {
    getItem: async (key) => (await store.getMany([key]))[key] ?? null,
    setItem: (key, value) => store.setMany({ [key]: value }),
    removeItem: (key) => store.removeMany([key]),
  };
}

function createFileStore(store: KeyValueStore): FileStore {
  const findBase64 = async (path: string) => (await store.getMany([path]))[path];

  return {
    writeFile: (path, bytes) => store.setMany({ [path]: toBase64(bytes) }),
    removeFile: (path) => store.removeMany([path]),
    async readFile(path) {
      const base64 = await findBase64(path);
      if (!base64) throw new Error(`File ${path} does not exist`);
      return fromBase64(base64);
    },
    async findUri(path) {
      const base64 = await findBase64(path);
      return base64 ? `data:image/jpeg;base64,${base64}` : null;
    },
    async listFileNames(directory) {
      const paths = await store.getAllKeys();
      return paths
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1));
    },
  };
}
