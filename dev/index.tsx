import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';

import { App } from '@/App';
import type { AppParamList } from '@/navigation/paramLists';
import { createAppServices } from '@/services/createAppServices';
import { createBrowserBackend } from '@dev/browser/browserBackend';
import '@dev/browser/coveredScreens.css';
import { createBrowserAdapters } from '@dev/browser/createBrowserAdapters';
import type { DevHandle } from '@dev/browser/devHandle';
import { createPersistentDevice } from '@dev/browser/persistentDevice';
import { DEV_API_URL } from '@dev/demo/addresses';
import { unlockTestLogins } from '@dev/demo/testLogins';
import { DevFrame } from '@dev/panel/DevFrame';

const apiUrl = new URLSearchParams(window.location.search).get('api') ?? DEV_API_URL;
const device = createPersistentDevice();
const backend = createBrowserBackend(apiUrl);
const navigation = createNavigationContainerRef<AppParamList>();

// The fake map needs no token, but the app shows a banner if it has none.
const services = createAppServices(createBrowserAdapters(device, backend), {
  apiUrl,
  mapboxToken: 'fake-token',
});
const loadServices = () => services;

void services.then(({ auth }) => unlockTestLogins(auth));
window.quadratDev = { device, services, navigation, maps: [] } satisfies DevHandle;

registerRootComponent(() => (
  <DevFrame device={device} backend={backend}>
    <App loadServices={loadServices} navigationRef={navigation} />
  </DevFrame>
));
