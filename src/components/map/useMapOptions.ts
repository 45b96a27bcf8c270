import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useErrorToast } from '@/hooks/useAction';
import { useAreSamplesLoaded } from '@/hooks/useRecords';
import type { TabParamList } from '@/navigation/paramLists';
import type { MapOptions, StoredMapState } from '@/services/map/mapOptions';
import type { RoundFilter } from '@/services/map/roundProgress';

const WITHOUT_SAMPLES: Partial<MapOptions> = { hasHeatmap: false, roundFilter: 'all' };

interface MapOptionsState {
  chosenOptions: MapOptions;
  /** What the map draws. It omits the options that read samples until those are loaded. */
  options: MapOptions;
  isAwaitingSamples: boolean;
  updateOptions: (changes: Partial<MapOptions>) => void;
}

/** The Map tab's stored options. A `roundFilter` route parameter is applied once, then cleared. */
export function useMapOptions(storedOptions: StoredMapState['options']): MapOptionsState {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Map'>>();
  const requestedFilter = useRoute<RouteProp<TabParamList, 'Map'>>().params?.roundFilter;
  const showError = useErrorToast();
  const chosenOptions = useStore(storedOptions.store);
  const readsSamples = chosenOptions.hasHeatmap || chosenOptions.roundFilter !== 'all';
  const isAwaitingSamples = !useAreSamplesLoaded() && readsSamples;

  function updateOptions(changes: Partial<MapOptions>): void {
    storedOptions.updateValue((value) => ({ ...value, ...changes })).catch(showError);
  }

  const applyRoundFilter = useEffectEvent((roundFilter: RoundFilter) => {
    updateOptions({ roundFilter, hasHeatmap: false });
    navigation.setParams({ roundFilter: undefined });
  });
  useEffect(() => {
    if (requestedFilter) applyRoundFilter(requestedFilter);
  }, [requestedFilter]);

  const options = isAwaitingSamples ? { ...chosenOptions, ...WITHOUT_SAMPLES } : chosenOptions;
  return { chosenOptions, options, isAwaitingSamples, updateOptions };
}
