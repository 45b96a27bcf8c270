import { getAdapter } from 'axios';
import { noop } from 'es-toolkit';
import { WebSocket } from 'ws';

import type { Backend } from '@dev/fakes/network';
import { uploadWithFetch } from '@dev/fakes/uploadWithFetch';

/** Reaches a real server from Node. */
export function createHttpBackend(apiUrl: string): Backend {
  const sendHttpRequest = getAdapter('http');

  return {
    apiUrl,
    sendRequest: (config) => sendHttpRequest({ ...config, proxy: false }),
    uploadFile: uploadWithFetch,
    openSocket({ url, token, onOpen, onMessage, onClose }) {
      return (
        new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } })
          .on('open', onOpen)
          .on('message', (data: Buffer) => onMessage(data.toString()))
          .on('close', onClose)
          // A close event follows every error.
          .on('error', noop)
      );
    },
  };
}
