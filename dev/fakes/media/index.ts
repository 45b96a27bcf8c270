import type { MediaAdapters } from '@/types/mediaAdapters';
import type { FakeDevice } from '@dev/fakes/device';

export function createFakeMediaAdapters(_device: FakeDevice): MediaAdapters {
  return {};
}
