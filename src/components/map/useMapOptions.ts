import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useErrorToast } from '@/hooks/useAction';
import type { TabParamList } from '@/navigation/paramLists';
import type { MapOptions, StoredMapState } from '@/services/map/mapOptions';
import type { RoundFilter } from '@/services/map/roundProgress';

/** The Map tab's stored options. A `roundFilter` route parameter is applied once, then cleared. */
export function useMapOptions(storedOptions: StoredMapState['options']): {
  options: MapOptions;
  updateOptions: (changes: Partial<MapOptions>) => void;
} {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Map'>>();
  const requestedFilter = useRoute<RouteProp<TabParamList, 'Map'>>().params?.roundFilter;
  const showError = useErrorToast();
  const options = useStore(storedOptions.store);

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

  return { options, updateOptions };
}
