import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import { MapboxView } from '@/adapters/map/MapboxView';
import type { AppConfig } from '@/types/coreAdapters';
import type { MapAdapters } from '@/types/mapAdapters';
import { runInBackground } from '@/utils/errors';

export function createMapAdapters({ mapboxToken }: AppConfig): MapAdapters {
  runInBackground(setAccessToken(mapboxToken ?? '').then(() => setTelemetryEnabled(false)));

  return { MapView: MapboxView };
}
