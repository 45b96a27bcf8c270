import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkAdapters } from '@/adapters/network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Jest has no XMLHttpRequest.
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

const CONFIG = { apiUrl: 'https://quadrat.example.org', mapboxToken: null };
const SOCKET_URL = 'wss://quadrat.example.org/live';

function watchOnline() {
  const listener = jest.fn();
  createNetworkAdapters(CONFIG).watchOnline(listener);
  return listener;
}

function emitNetworkState(isConnected: boolean | null, isInternetReachable: boolean | null) {
  const [listener] = jest.mocked(addEventListener).mock.lastCall ?? [];
  listener?.({ isConnected, isInternetReachable } as NetInfoState);
}

async function answerReachabilityRequest(status: number) {
  const [configuration] = jest.mocked(configure).mock.lastCall ?? [];
  await configuration?.reachabilityTest?.({ status } as Response);
}

function openSocket() {
  const socket = {} as WebSocket;
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  Object.assign(globalThis, { WebSocket: jest.fn(() => socket) });
  createNetworkAdapters(CONFIG).openSocket({ url: SOCKET_URL, token: 'token', ...handlers });
  return { socket, ...handlers };
}

describe('watchOnline', () => {
  it('checks reachability against our own server', () => {
    watchOnline();

    expect(configure).toHaveBeenLastCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://quadrat.example.org/health' }),
    );
  });

  it.each([
    [true, true, true],
    [true, null, true],
    [null, null, true],
    [true, false, false],
    [false, null, false],
  ])(
    'maps isConnected %s and isInternetReachable %s to %s',
    (isConnected, isReachable, isOnline) => {
      const listener = watchOnline();

      emitNetworkState(isConnected, isReachable);

      expect(listener).toHaveBeenLastCalledWith(isOnline);
    },
  );

  it('is online if the server answers although Android reports no internet', async () => {
    const listener = watchOnline();
    emitNetworkState(true, false);

    await answerReachabilityRequest(204);

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  it('is offline if a captive portal answers', async () => {
    const listener = watchOnline();

    await answerReachabilityRequest(200);

    expect(listener).toHaveBeenLastCalledWith(false);
  });
});

describe('openSocket', () => {
  it('sends the token in the Authorization header', () => {
    openSocket();

    expect(WebSocket).toHaveBeenCalledWith(SOCKET_URL, undefined, {
      headers: { Authorization: 'Bearer token' },
    });
  });

  it('reports the text of a message', () => {
    const { socket, onMessage } = openSocket();

    socket.onmessage?.({ data: '{"type":"records"}' } as MessageEvent);

    expect(onMessage).toHaveBeenCalledWith('{"type":"records"}');
  });
});
