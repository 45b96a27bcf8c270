import { noop } from 'es-toolkit';

/**
 * Serialises `task`. Calls made during a run share one further run, so each caller's promise
 * settles with a run that started after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let lastRunSettled: Promise<void> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  return () => {
    if (!queuedRun) {
      queuedRun = lastRunSettled.then(() => {
        queuedRun = null;
        return task();
      });
      lastRunSettled = queuedRun.catch(noop);
    }
    return queuedRun;
  };
}
