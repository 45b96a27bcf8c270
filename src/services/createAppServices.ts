import type { StoreApi } from 'zustand/vanilla';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import { createCoreServices, type CoreServices } from '@/services/createCoreServices';
import { LocationTracker } from '@/services/location/LocationTracker';
import { watchMapToken, type MapTokenStatus } from '@/services/map/mapToken';
import { OfflineAreaManager } from '@/services/offline/OfflineAreaManager';
import { DEFAULT_PREFERENCES, type Preferences } from '@/services/preferences/preferences';
import { PersistedValue } from '@/services/storage/PersistedValue';
import type { Adapters } from '@/types/adapters';
import type { AppConfig } from '@/types/coreAdapters';
import type { OfflineArea } from '@/types/offline';

export interface AppServices extends CoreServices {
  adapters: Adapters;
  config: AppConfig;
  preferences: PersistedValue<Preferences>;
  locationTracker: LocationTracker;
  mapTokenStatus: StoreApi<MapTokenStatus>;
  offlineAreas: OfflineAreaManager;
}

export async function createAppServices(
  adapters: Adapters,
  config: AppConfig,
): Promise<AppServices> {
  const core = await createCoreServices(adapters, config.apiUrl);
  const preferences = await PersistedValue.load(
    core.storage,
    STORAGE_KEYS.preferences,
    DEFAULT_PREFERENCES,
  );
  const locationPermission = await adapters.location.getPermission();
  const locationTracker = new LocationTracker(
    adapters.location,
    core.connectivity,
    locationPermission,
  );
  const mapTokenStatus = watchMapToken(config.mapboxToken, adapters, core.connectivity);
  const offlineAreas = new OfflineAreaManager(
    await PersistedValue.load<OfflineArea[]>(core.storage, STORAGE_KEYS.offlineAreas, []),
    adapters,
    core.connectivity,
  );

  return { ...core, adapters, config, preferences, locationTracker, mapTokenStatus, offlineAreas };
}
