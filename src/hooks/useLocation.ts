import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { LocationState } from '@/services/location/LocationTracker';

/** Runs the GPS while the screen is focused. The component renders again on every fix. */
export function useLocation(): LocationState {
  const { locationTracker } = useServices();
  const [state, setState] = useState(() => ({
    ...locationTracker.state.getState(),
    fix: locationTracker.findFreshFix(),
  }));

  useFocusEffect(
    useCallback(() => {
      const stopTracking = locationTracker.startTracking();
      const unsubscribe = locationTracker.state.subscribe((nextState) => setState(nextState));
      setState(locationTracker.state.getState());

      return () => {
        unsubscribe();
        stopTracking();
      };
    }, [locationTracker]),
  );

  return state;
}
