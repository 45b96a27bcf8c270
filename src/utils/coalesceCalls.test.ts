import { coalesceCalls } from '@/utils/coalesceCalls';

it('serves all calls made during a run with one further run', async () => {
  const laterCalls = [];
  const task = jest.fn().mockImplementationOnce(async () => laterCalls.push(runTask(), runTask()));
  const runTask = coalesceCalls(task);

  await runTask();
  await Promise.all(laterCalls);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs again after a failure', async () => {
  const runTask = coalesceCalls(jest.fn().mockRejectedValueOnce(new Error('first run')));
  await expect(runTask()).rejects.toThrow('first run');

  await expect(runTask()).resolves.toBeUndefined();
});
