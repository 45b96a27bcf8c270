import type { Adapters } from '@/types/adapters';
import { createBrowserDocumentAdapters } from '@dev/browser/documents';
import { createIndexedDbDisk } from '@dev/browser/indexedDbDisk';
import { createBrowserMapAdapters } from '@dev/browser/map';
import { createBrowserMediaAdapters } from '@dev/browser/media';
import { createFakeServiceAdapters } from '@dev/fakes/createFakeServiceAdapters';
import type { FakeDevice } from '@dev/fakes/device';
import { createFakeLocation } from '@dev/fakes/location';
import type { Backend } from '@dev/fakes/network';
import { createFakeSystem } from '@dev/fakes/system';

export function createBrowserAdapters(device: FakeDevice, backend: Backend): Adapters {
  return {
    ...createFakeServiceAdapters(device, createIndexedDbDisk(), backend),
    ...createFakeSystem(device),
    ...createBrowserMapAdapters(device),
    ...createBrowserMediaAdapters(device),
    ...createBrowserDocumentAdapters(device),
    location: createFakeLocation(device, { isStreaming: true }),
  };
}
