import { callSharedObject } from '@/adapters/callSharedObject';

it('does not repeat a call that resolves', async () => {
  const call = jest.fn(async () => 'result');

  await callSharedObject(call);

  expect(call).toHaveBeenCalledTimes(1);
});

it('returns the result of the retry if the first call rejects', async () => {
  const call = jest.fn(async () => 'result').mockRejectedValueOnce(new Error('Already released'));

  expect(await callSharedObject(call)).toBe('result');
});

it('rejects if the retry rejects too', async () => {
  const call = () => Promise.reject(new Error('Tag mismatch'));

  await expect(callSharedObject(call)).rejects.toThrow('Tag mismatch');
});
