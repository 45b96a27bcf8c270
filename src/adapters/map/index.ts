import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import { checkMapToken } from '@/adapters/map/checkMapToken';
import { MapboxView } from '@/adapters/map/MapboxView';
import { offlinePacks } from '@/adapters/map/offlinePacks';
import type { AppConfig } from '@/types/coreAdapters';
import type { MapAdapters } from '@/types/mapAdapters';
import { runInBackground } from '@/utils/errors';

// On Android, creating a map view with a blank token throws, and setTelemetryEnabled creates one.
const PLACEHOLDER_TOKEN = 'pk.missing';

export function createMapAdapters({ mapboxToken }: AppConfig): MapAdapters {
  runInBackground(
    setAccessToken(mapboxToken ?? PLACEHOLDER_TOKEN).then(() => setTelemetryEnabled(false)),
  );

  return { MapView: MapboxView, offlinePacks, checkMapToken };
}
