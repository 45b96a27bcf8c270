/* eslint-disable @typescript-eslint/no-require-imports -- an import is evaluated only on first use */
import { useEffect } from 'react';

/** Lets the map draw first, and leaves the thread free between two modules. */
const PRELOAD_INTERVAL_MS = 500;

const MODULE_LOADERS = [
  () => require('joi'),
  () => require('formik'),
  () => require('react-native-reanimated'),
];

/** Evaluates the large libraries that the first form and its toast would otherwise wait for. */
export function useModulePreload(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;

    const timers = MODULE_LOADERS.map((loadModule, index) =>
      setTimeout(loadModule, (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [isEnabled]);
}
