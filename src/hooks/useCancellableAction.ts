import { useEffect, useRef, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import type { ProgressOptions } from '@/utils/mapInChunks';

export interface CancellableAction {
  run: () => void;
  cancel: () => void;
  isRunning: boolean;
  /** From 0 to 1. */
  fraction: number;
}

/** `useAction` for a task that reports its progress and is aborted on cancel or unmount. */
export function useCancellableAction(
  task: (progress: ProgressOptions) => Promise<unknown>,
): CancellableAction {
  const [fraction, setFraction] = useState(0);
  const controller = useRef<AbortController | null>(null);

  useEffect(() => () => controller.current?.abort(), []);

  const action = useAction(() => {
    controller.current = new AbortController();
    setFraction(0);
    return task({ signal: controller.current.signal, onProgress: setFraction });
  });

  return { ...action, fraction, cancel: () => controller.current?.abort() };
}
