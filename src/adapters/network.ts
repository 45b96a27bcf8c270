import { addEventListener as addNetworkListener, configure } from '@react-native-community/netinfo';
import { getAdapter } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppConfig, OpenSocket, ServiceAdapters } from '@/types/coreAdapters';

const STATUS_NO_CONTENT = 204;

/** React Native's WebSocket takes headers in a third argument, which the standard type lacks. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

const openSocket: OpenSocket = ({ url, token, onOpen, onMessage, onClose }) => {
  const socket = new (WebSocket as NativeWebSocket)(url, undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
  socket.onopen = onOpen;
  socket.onmessage = ({ data }) => onMessage(String(data));
  socket.onclose = onClose;
  return { close: () => socket.close() };
};

/** "Online" means that our server answers, which also holds on a network with no internet. */
function createOnlineStore(apiUrl: string): StoreApi<boolean> {
  const store = createStore<boolean>(() => true);

  configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    async reachabilityTest({ status }) {
      // Android's events still carry the system's own reachability, which NetInfo corrects only
      // when the result of this test changes.
      store.setState(status === STATUS_NO_CONTENT);
      return status === STATUS_NO_CONTENT;
    },
  });
  // Null means not yet known, and must not stop the first sync.
  addNetworkListener(({ isConnected, isInternetReachable }) =>
    store.setState(isConnected !== false && isInternetReachable !== false),
  );
  return store;
}

export function createNetworkAdapters({
  apiUrl,
}: AppConfig): Pick<ServiceAdapters, 'sendRequest' | 'openSocket' | 'watchOnline'> {
  const onlineStore = createOnlineStore(apiUrl);

  return {
    sendRequest: getAdapter('xhr'),
    openSocket,
    watchOnline(listener) {
      listener(onlineStore.getState());
      return onlineStore.subscribe((isOnline) => listener(isOnline));
    },
  };
}
