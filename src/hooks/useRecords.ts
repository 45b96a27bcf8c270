import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import type { RecordIndex } from '@/services/records/RecordIndex';

const subscribeToNothing = () => noop;

/**
 * Selects from the open project's records, live. `select` must return a primitive or a value owned
 * by the index; derive anything else with `useMemo`. A covered screen catches up when focused.
 */
export function useRecords<Selection>(select: (records: RecordIndex) => Selection): Selection {
  const { records } = useOpenProject();
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? records.subscribe : subscribeToNothing, () =>
    select(records),
  );
}
