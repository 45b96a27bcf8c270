import type { DocumentAdapters } from '@/types/documentAdapters';
import type { FakeDevice } from '@dev/fakes/device';

export function createFakeDocumentAdapters(_device: FakeDevice): DocumentAdapters {
  return {};
}
