import { getAdapter } from 'axios';

import type { Backend } from '@dev/fakes/network';
import { uploadWithFetch } from '@dev/fakes/uploadWithFetch';

export function createBrowserBackend(apiUrl: string): Backend {
  return {
    apiUrl,
    sendRequest: getAdapter('xhr'),
    uploadFile: uploadWithFetch,
    // A browser cannot set a WebSocket header; the dev server reads the token from the subprotocols.
    openSocket({ url, token, onOpen, onMessage, onClose }) {
      const socket = new WebSocket(url, ['bearer', token]);
      socket.addEventListener('open', onOpen);
      socket.addEventListener('message', ({ data }) => onMessage(String(data)));
      socket.addEventListener('close', onClose);
      return socket;
    },
  };
}
