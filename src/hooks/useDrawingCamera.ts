import { isEqual } from 'es-toolkit';
import type { RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useMapCamera, type MapCameraControls } from '@/hooks/useMapCamera';
import type { Viewport } from '@/services/geo/projection';
import { toCamera } from '@/services/map/viewport';
import type { ShapeGeometry } from '@/services/shapes/measureShape';
import { findRevealingCamera, fitCameraToShape } from '@/services/shapes/shapeCamera';
import type { LngLat } from '@/types/geo';
import type { MapCamera, MapHandle } from '@/types/mapAdapters';

/** The width of the map's buttons at each side. */
const CONTROL_INSET_PX = 48;
/** The panel and the header take the rest of the height. */
const MAP_HEIGHT_FRACTION = 0.42;

export interface DrawingCamera extends MapCameraControls {
  /** Null while the camera moves, because views over the map would lag behind it. */
  idleViewport: Viewport | null;
  getFittedCamera: (geometry: ShapeGeometry) => MapCamera;
  /** Brings `position` into view if necessary, and returns the viewport that results. */
  revealPosition: (position: LngLat) => Viewport | null;
}

export function useDrawingCamera(mapRef: RefObject<MapHandle | null>): DrawingCamera {
  const { width, height } = useWindowDimensions();
  const { tracker, moveCamera } = useMapCamera(mapRef);
  const settled = useStore(tracker.settled);
  const idleViewport = useStore(tracker.live, (live) =>
    live && settled && isEqual(toCamera(live), toCamera(settled)) ? live : null,
  );
  const fitSize = { width: width - 2 * CONTROL_INSET_PX, height: height * MAP_HEIGHT_FRACTION };

  function revealPosition(position: LngLat): Viewport | null {
    const viewport = tracker.live.getState();
    const camera = viewport && findRevealingCamera(position, viewport);
    if (!camera) return viewport;

    moveCamera(camera);
    return { ...viewport, ...camera };
  }

  return {
    idleViewport,
    tracker,
    getFittedCamera: (geometry) => fitCameraToShape(geometry, fitSize),
    moveCamera,
    revealPosition,
  };
}
