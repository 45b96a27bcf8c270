import { checkMapToken } from '@/adapters/map/checkMapToken';

const fetchMock = jest.fn();
globalThis.fetch = fetchMock;

it.each([
  [200, 'accepted'],
  [401, 'rejected'],
  [403, 'rejected'],
  [429, 'unknown'],
  [503, 'unknown'],
])('reads status %d as %s', async (status, expected) => {
  fetchMock.mockResolvedValue({ status, ok: status === 200 });

  expect(await checkMapToken('pk.test')).toBe(expected);
});

it('reads a network failure as unknown', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  expect(await checkMapToken('pk.test')).toBe('unknown');
});
