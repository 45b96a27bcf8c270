import type { MapAdapters } from '@/types/mapAdapters';
import { MapLibreView } from '@dev/browser/map/MapLibreView';
import type { FakeDevice } from '@dev/fakes/device';

export function createBrowserMapAdapters(_device: FakeDevice): MapAdapters {
  return { MapView: MapLibreView };
}
