import { useFocusEffect } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useCallback, useState } from 'react';

import { useAdapters } from '@/contexts/ServicesContext';

/**
 * The compass heading in whole degrees. Null before the first reading, and without a compass.
 * Mount it only with the location permission: a watch that starts without it never reports.
 */
export function useHeading(): number | null {
  const { location } = useAdapters();
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      const subscription = location
        .watchHeading((degrees) => setHeadingDeg(Math.round(degrees)))
        // The watch rejects on a device without a magnetometer; guidance then uses the map's north.
        .catch(() => noop);
      return () => void subscription.then((unsubscribe) => unsubscribe());
    }, [location]),
  );

  return headingDeg;
}
