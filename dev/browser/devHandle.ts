import type { NavigationContainerRef } from '@react-navigation/native';
import type { Map as MapLibreMap } from 'maplibre-gl';

import type { AppParamList } from '@/navigation/paramLists';
import type { AppServices } from '@/services/createAppServices';
import type { FakeDevice } from '@dev/fakes/device';

/** What the dev entry point exposes to Playwright and the browser console. */
export interface DevHandle {
  device: FakeDevice;
  services: Promise<AppServices>;
  navigation: NavigationContainerRef<AppParamList>;
  /** The mounted maps, oldest first. */
  maps: MapLibreMap[];
}

declare global {
  interface Window {
    quadratDev: DevHandle;
  }
}
