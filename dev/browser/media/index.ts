import type { MediaAdapters } from '@/types/mediaAdapters';
import type { FakeDevice } from '@dev/fakes/device';

export function createBrowserMediaAdapters(_device: FakeDevice): MediaAdapters {
  return {};
}
