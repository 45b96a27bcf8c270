import { cipher } from '@/adapters/cipher';
import { createDocumentAdapters } from '@/adapters/documents';
import { fileStore, uploadFile } from '@/adapters/files';
import { location } from '@/adapters/location';
import { createMapAdapters } from '@/adapters/map';
import { createMediaAdapters } from '@/adapters/media';
import { createNetworkAdapters } from '@/adapters/network';
import { createKeyValueStore, secureStore } from '@/adapters/storage';
import { systemAdapters } from '@/adapters/system';
import type { Adapters } from '@/types/adapters';
import type { AppConfig } from '@/types/coreAdapters';

export function createDeviceAdapters(config: AppConfig): Adapters {
  return {
    cipher,
    keyValueStore: createKeyValueStore(),
    secureStore,
    fileStore,
    uploadFile,
    location,
    ...systemAdapters,
    ...createNetworkAdapters(config),
    ...createMapAdapters(config),
    ...createMediaAdapters(),
    ...createDocumentAdapters(),
  };
}
