import { useFocusEffect } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';

/** The compass heading in whole degrees. Null before the first reading, and without a compass. */
export function useHeading(): number | null {
  const { adapters, locationTracker } = useServices();
  const hasPermission = useStore(
    locationTracker.state,
    ({ permission }) => permission === 'granted',
  );
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      // A watch that starts without the location permission never reports, even once it is granted.
      if (!hasPermission) return;

      const subscription = adapters.location
        .watchHeading((degrees) => setHeadingDeg(Math.round(degrees)))
        // The watch rejects on a device without a magnetometer; guidance then uses the map's north.
        .catch(() => noop);
      return () => void subscription.then((unsubscribe) => unsubscribe());
    }, [adapters, hasPermission]),
  );

  return headingDeg;
}
