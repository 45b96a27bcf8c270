import { useEffect, useState } from 'react';

type AsyncResult<Value> =
  | { status: 'pending' }
  | { status: 'success'; value: Value }
  | { status: 'error'; error: unknown; retry: () => void };

/** Runs a local task, such as a storage read, whenever `task` changes. Requests use React Query. */
export function useAsyncResult<Value>(task: () => Promise<Value>): AsyncResult<Value> {
  const [settled, setSettled] = useState<{ task: typeof task; result: AsyncResult<Value> } | null>(
    null,
  );

  useEffect(() => {
    let isCurrent = true;
    const publishResult = (result: AsyncResult<Value>) => isCurrent && setSettled({ task, result });

    function runTask(): void {
      task().then(
        (value) => publishResult({ status: 'success', value }),
        (error: unknown) => publishResult({ status: 'error', error, retry: runTask }),
      );
    }

    runTask();
    return () => {
      isCurrent = false;
    };
  }, [task]);

  return settled?.task === task ? settled.result : { status: 'pending' };
}
