import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '@/contexts/ServicesContext';
import { toLngLat } from '@/services/geo/coordinates';
import { getBearingDeg, getDistanceM } from '@/services/geo/measurement';
import { isAtDestination } from '@/services/navigate/guidance';
import type { LngLat } from '@/types/geo';
import type { LocationFix } from '@/types/locationAdapters';

export interface Guidance {
  distanceM: number;
  bearingDeg: number;
  accuracyM: number;
  hasArrived: boolean;
}

/** Null without a fix. Keeps the screen awake, and plays a haptic on arrival. */
export function useGuidance(fix: LocationFix | null, destination: LngLat): Guidance | null {
  const { keepScreenAwake, playHaptic } = useAdapters();
  const [hasArrived, setHasArrived] = useState(false);

  useFocusEffect(useCallback(() => keepScreenAwake('navigate'), [keepScreenAwake]));
  useEffect(() => {
    if (hasArrived) playHaptic('success');
  }, [hasArrived, playHaptic]);

  if (!fix) return null;

  const distanceM = getDistanceM(toLngLat(fix), destination);
  const isArrived = isAtDestination(distanceM, fix.accuracyM, hasArrived);
  if (isArrived !== hasArrived) setHasArrived(isArrived);

  const bearingDeg = getBearingDeg(toLngLat(fix), destination);
  return { distanceM, bearingDeg, accuracyM: fix.accuracyM, hasArrived };
}
