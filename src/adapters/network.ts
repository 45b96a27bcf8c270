import { addEventListener as addNetworkListener, configure } from '@react-native-community/netinfo';
import { getAdapter } from 'axios';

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

export function createNetworkAdapters({
  apiUrl,
}: AppConfig): Pick<ServiceAdapters, 'sendRequest' | 'openSocket' | 'watchOnline'> {
  // "Online" means that our server answers, which also holds on a network with no internet.
  configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status === STATUS_NO_CONTENT,
  });

  return {
    sendRequest: getAdapter('xhr'),
    openSocket,
    // Null means not yet known, and must not stop the first sync.
    watchOnline: (listener) =>
      addNetworkListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
