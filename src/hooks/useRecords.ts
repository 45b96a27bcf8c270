import { useStore } from 'zustand';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import type { RecordIndex } from '@/services/records/RecordIndex';

/**
 * Selects from the open project's records, live. `select` must return a primitive or a value owned
 * by the index; derive anything else with `useMemo`. A covered screen catches up when focused.
 */
export function useRecords<Selection>(select: (records: RecordIndex) => Selection): Selection {
  const { records } = useOpenProject();
  return useFocusedStore(records.subscribe, () => select(records));
}

/** False until the samples and photos are loaded. Only the Map and Scan tabs render before that. */
export function useAreSamplesLoaded(): boolean {
  return useStore(useOpenProject().replica.loadStage, (stage) => stage === 'complete');
}
