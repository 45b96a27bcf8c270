import { useCallback, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ViewportTracker } from '@/services/map/ViewportTracker';
import { MOTION_DURATION_MS } from '@/theme/metrics';
import type { MapCamera, MapHandle } from '@/types/mapAdapters';

export interface MapCameraControls {
  /** Pass `tracker.setViewport` to the map as `onViewportChange`. */
  tracker: ViewportTracker;
  moveCamera: (camera: Partial<MapCamera>) => void;
}

export function useMapCamera(mapRef: RefObject<MapHandle | null>): MapCameraControls {
  const [tracker] = useState(() => new ViewportTracker());
  const durationMs = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const moveCamera = useCallback(
    (camera: Partial<MapCamera>) => mapRef.current?.moveCamera(camera, durationMs),
    [mapRef, durationMs],
  );

  return { tracker, moveCamera };
}
