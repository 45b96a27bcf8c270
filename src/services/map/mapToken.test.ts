import { createStore } from 'zustand/vanilla';

import { watchMapToken } from '@/services/map/mapToken';

const createConnectivity = (isOnline: boolean) =>
  createStore(() => ({ isOnline, isForeground: true }));

it('reports a missing token', () => {
  const status = watchMapToken(null, { checkMapToken: jest.fn() }, createConnectivity(true));

  expect(status.getState()).toBe('missing');
});

it('keeps a token accepted when the map service does not answer', async () => {
  const answer = Promise.resolve('unknown' as const);

  const status = watchMapToken(
    'pk.test',
    { checkMapToken: () => answer },
    createConnectivity(true),
  );
  await answer;

  expect(status.getState()).toBe('accepted');
});

it('checks the token when the connection returns', async () => {
  const answer = Promise.resolve('rejected' as const);
  const connectivity = createConnectivity(false);
  const status = watchMapToken('pk.test', { checkMapToken: () => answer }, connectivity);

  connectivity.setState({ isOnline: true });
  await answer;

  expect(status.getState()).toBe('rejected');
});
