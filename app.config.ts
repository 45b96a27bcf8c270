import type { ExpoConfig } from 'expo/config';

const NAVY = '#023047';
const APPLICATION_ID = 'app.quadrat.field';
const CAMERA_PERMISSION =
  'Quadrat uses the camera to scan tags and to photograph assets and samples.';

// Expo sets NODE_ENV to production when it bundles a release.
if (
  process.env.NODE_ENV === 'production' &&
  !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')
) {
  throw new Error('A release build requires EXPO_PUBLIC_API_URL to start with https://');
}

const config: ExpoConfig = {
  name: 'Quadrat',
  slug: 'quadrat',
  scheme: 'quadrat',
  version: '0.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  icon: './src/assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      // Only Metro and the dev server, on the local network, may use HTTP.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would restore the encrypted data without the device key.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/images/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    '@rnmapbox/maps',
    [
      'expo-splash-screen',
      { image: './src/assets/images/splash-icon.png', imageWidth: 120, backgroundColor: NAVY },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Quadrat attaches the photos you choose to assets and samples.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Quadrat records where each sample is taken and guides you to assets.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested, but the module links Core Motion, so the App Store requires a text.
        motionUsagePermission: 'Quadrat does not read your motion or fitness activity.',
      },
    ],
  ],
};

export default config;
