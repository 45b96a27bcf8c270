import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import '@/adapters/installTextDecoder';
import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { App } from '@/App';
import { createAppServices, type AppServices } from '@/services/createAppServices';

async function loadServices(): Promise<AppServices> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

  const config = {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null,
  };
  return createAppServices(createDeviceAdapters(config), config);
}

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { loadServices, onReady: hideSplashScreen }));
