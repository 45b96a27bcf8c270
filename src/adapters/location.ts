import { attemptAsync } from 'es-toolkit';
import {
  Accuracy,
  enableNetworkProviderAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
  watchPositionAsync,
} from 'expo-location';

import { toPermissionStatus } from '@/adapters/permissionStatus';
import type { PermissionStatus } from '@/types/coreAdapters';
import type { LocationAdapters } from '@/types/locationAdapters';

// With a distance filter, a user who stands at a trap would get no fix newer than 30 s.
const WATCH_OPTIONS = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Declining Android's prompt for network location would reject the watch, although GPS works.
  mayShowUserSettingsDialog: false,
};

/** Android reports the permission as granted while the device's location switch is off. */
async function getPermission(): Promise<PermissionStatus> {
  const status = toPermissionStatus(await getForegroundPermissionsAsync());
  return status === 'granted' && !(await hasServicesEnabledAsync()) ? 'denied' : status;
}

export const location: LocationAdapters['location'] = {
  getPermission,

  async requestPermission() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (granted && !(await hasServicesEnabledAsync())) {
      // Shows Android's prompt to turn location on. A refusal rejects, and is reported as `denied`.
      await attemptAsync(enableNetworkProviderAsync);
    }
    return getPermission();
  },

  async watchPosition(onFix) {
    const subscription = await watchPositionAsync(WATCH_OPTIONS, ({ coords, timestamp }) =>
      onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestamp }),
    );
    return () => subscription.remove();
  },

  async watchHeading(onHeading) {
    // trueHeading is −1 until the system knows the position's magnetic declination.
    const subscription = await watchHeadingAsync(({ trueHeading, magHeading }) =>
      onHeading(trueHeading >= 0 ? trueHeading : magHeading),
    );
    return () => subscription.remove();
  },
};
