import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
  watchPositionAsync,
} from 'expo-location';

import { toPermissionStatus } from '@/adapters/permissionStatus';
import type { LocationAdapters } from '@/types/locationAdapters';

// With a distance filter, a user who stands at a trap would get no fix newer than 30 s.
const WATCH_OPTIONS = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Declining Android's prompt for network location would reject the watch, although GPS works.
  mayShowUserSettingsDialog: false,
};

export const location: LocationAdapters['location'] = {
  getPermission: async () => toPermissionStatus(await getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await requestForegroundPermissionsAsync()),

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
