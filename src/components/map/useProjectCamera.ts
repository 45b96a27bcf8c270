import { useFocusEffect } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useMapCamera, type MapCameraControls } from '@/hooks/useMapCamera';
import { toLngLat } from '@/services/geo/coordinates';
import type { Viewport } from '@/services/geo/projection';
import { fitProjectCamera } from '@/services/map/fitProjectCamera';
import type { StoredMapState } from '@/services/map/mapOptions';
import { toCamera } from '@/services/map/viewport';
import type { ViewportTracker } from '@/services/map/ViewportTracker';
import type { Unsubscribe } from '@/types/coreAdapters';
import type { LngLat } from '@/types/geo';
import type { MapCamera, MapHandle } from '@/types/mapAdapters';
import { runInBackground } from '@/utils/errors';

const MIN_FOLLOW_ZOOM = 15;
const FOLLOW_SAVE_INTERVAL_MS = 15_000;
const CLUSTER_ZOOM_STEP = 2;

export interface ProjectCamera extends MapCameraControls {
  isFollowing: boolean;
  toggleFollowing: () => void;
  canFitProject: boolean;
  fitProject: () => void;
  getCamera: () => MapCamera | undefined;
  expandCluster: (center: LngLat) => void;
  handleViewportChange: (viewport: Viewport, isGesture: boolean) => void;
}

/** Stores the camera when it stops, and follows the GPS until the user moves the map. */
export function useProjectCamera(
  mapRef: RefObject<MapHandle | null>,
  storedCamera: StoredMapState['camera'],
  projectPositions: readonly LngLat[],
  bottomInsetPx: number,
): ProjectCamera {
  const { locationTracker } = useServices();
  const { tracker, moveCamera } = useMapCamera(mapRef);
  const canFitProject = projectPositions.length > 0;
  const [isFollowing, setIsFollowing] = useState(!canFitProject);
  const wasProjectEmpty = useRef(!canFitProject);

  function fitProject(): void {
    const viewport = tracker.live.getState();
    setIsFollowing(false);
    if (viewport) moveCamera(fitProjectCamera(projectPositions, viewport, bottomInsetPx));
  }

  // A project's first records can be anywhere, as after an import.
  useEffect(() => {
    if (wasProjectEmpty.current && canFitProject) fitProject();
    wasProjectEmpty.current = !canFitProject;
  });

  // An empty project stores no camera, so it still opens fitted once it has records.
  useEffect(() => {
    if (canFitProject)
      return persistCamera(tracker, storedCamera, isFollowing ? FOLLOW_SAVE_INTERVAL_MS : 0);
  }, [tracker, storedCamera, canFitProject, isFollowing]);

  useFocusEffect(
    useCallback(() => {
      if (!isFollowing) return;

      function centerOnFix(): void {
        const fix = locationTracker.findFreshFix();
        const zoom = Math.max(MIN_FOLLOW_ZOOM, tracker.live.getState()?.zoom ?? 0);
        if (fix) moveCamera({ center: toLngLat(fix), zoom });
      }

      centerOnFix();
      return locationTracker.state.subscribe(centerOnFix);
    }, [isFollowing, locationTracker, tracker, moveCamera]),
  );

  return {
    tracker,
    moveCamera,
    isFollowing,
    toggleFollowing: () => setIsFollowing(!isFollowing),
    canFitProject,
    fitProject,

    getCamera() {
      const viewport = tracker.live.getState();
      return viewport ? toCamera(viewport) : undefined;
    },

    expandCluster(center) {
      setIsFollowing(false);
      moveCamera({ center, zoom: (tracker.live.getState()?.zoom ?? 0) + CLUSTER_ZOOM_STEP });
    },

    handleViewportChange(viewport, isGesture) {
      tracker.setViewport(viewport);
      if (isGesture && isFollowing) setIsFollowing(false);
    },
  };
}

/** Stores each settled camera, unless one was stored less than `minIntervalMs` ago. */
function persistCamera(
  tracker: ViewportTracker,
  storedCamera: StoredMapState['camera'],
  minIntervalMs: number,
): Unsubscribe {
  let savedAtMs = -Infinity;

  return tracker.settled.subscribe((viewport, previous) => {
    if (!viewport || !previous || isEqual(toCamera(viewport), toCamera(previous))) return;
    if (performance.now() - savedAtMs < minIntervalMs) return;

    savedAtMs = performance.now();
    runInBackground(storedCamera.setValue(toCamera(viewport)));
  });
}
