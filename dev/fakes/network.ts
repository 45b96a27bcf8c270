import { noop } from 'es-toolkit';

import type { ServiceAdapters } from '@/types/coreAdapters';
import type { FakeDevice } from '@dev/fakes/device';

export type Transports = Pick<ServiceAdapters, 'sendRequest' | 'uploadFile' | 'openSocket'>;

/** A server and the way to reach it: the real one over HTTP, or the in-memory one. */
export interface Backend extends Transports {
  apiUrl: string;
}

/** Returns transports that fail, and sockets that close, while the device is in airplane mode. */
export function applyAirplaneMode(device: FakeDevice, transports: Transports): Transports {
  async function sendIfOnline<Result>(send: () => Promise<Result>): Promise<Result> {
    if (device.getState().isAirplaneMode) throw new Error('isAirplaneMode is set');
    return send();
  }

  return {
    sendRequest: (config) => sendIfOnline(() => transports.sendRequest(config)),
    uploadFile: (request) => sendIfOnline(() => transports.uploadFile(request)),
    openSocket(options) {
      if (device.getState().isAirplaneMode) {
        queueMicrotask(options.onClose);
        return { close: noop };
      }

      const unsubscribe = device.subscribe(
        ({ isAirplaneMode }) => isAirplaneMode && socket.close(),
      );
      const socket = transports.openSocket({
        ...options,
        onClose: () => {
          unsubscribe();
          options.onClose();
        },
      });
      return socket;
    },
  };
}
