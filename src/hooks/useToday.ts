import { startOfToday } from 'date-fns';
import { useSyncExternalStore } from 'react';

const CLOCK_POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns the start of the local day in Unix milliseconds, and renders again after midnight. */
export function useToday(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfToday().getTime());
}
