import { useCallback, useRef, useState } from 'react';

import { useOverlays } from '@/contexts/OverlayContext';
import { getErrorMessage } from '@/services/getErrorMessage';

interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  isRunning: boolean;
}

/** Wraps an async handler: ignores a second tap while it runs, and shows a failure as a toast. */
export function useAction<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const showError = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  // State is too late for two taps within one frame.
  const isLocked = useRef(false);

  function run(...args: Args): void {
    if (isLocked.current) return;

    isLocked.current = true;
    setIsRunning(true);
    void task(...args)
      .catch(showError)
      .finally(() => {
        isLocked.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}

export function useErrorToast(): (error: unknown) => void {
  const { showToast } = useOverlays();
  return useCallback(
    (error) => showToast({ message: getErrorMessage(error), isError: true }),
    [showToast],
  );
}
