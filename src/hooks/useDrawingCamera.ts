import { debounce, isEqual } from 'es-toolkit';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Viewport } from '@/services/geo/projection';
import type { ShapeGeometry } from '@/services/shapes/measureShape';
import { findRevealingCamera, fitCameraToShape } from '@/services/shapes/shapeCamera';
import { MOTION_DURATION_MS } from '@/theme/metrics';
import type { LngLat } from '@/types/geo';
import type { MapCamera, MapHandle } from '@/types/mapAdapters';

const IDLE_DELAY_MS = 80;
/** The width of the map's buttons at each side. */
const CONTROL_INSET_PX = 48;
/** The panel and the header take the rest of the window. */
const MAP_HEIGHT_FRACTION = 0.42;

export interface DrawingCamera {
  /** Null while the camera moves, because views over the map would lag behind it. */
  idleViewport: Viewport | null;
  /** Null before the map's first layout. */
  findViewport: () => Viewport | null;
  handleViewportChange: (viewport: Viewport) => void;
  getFittedCamera: (geometry: ShapeGeometry) => MapCamera;
  moveCamera: (camera: Partial<MapCamera>) => void;
  /** Brings `position` into view if necessary, and returns the viewport that results. */
  revealPosition: (position: LngLat) => Viewport | null;
}

export function useDrawingCamera(mapRef: RefObject<MapHandle | null>): DrawingCamera {
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const latestViewport = useRef<Viewport | null>(null);
  const [idleViewport, setIdleViewport] = useState<Viewport | null>(null);
  const scheduleIdle = useMemo(() => debounce(setIdleViewport, IDLE_DELAY_MS), []);
  const fitSize = { width: width - 2 * CONTROL_INSET_PX, height: height * MAP_HEIGHT_FRACTION };

  useEffect(() => scheduleIdle.cancel, [scheduleIdle]);

  function handleViewportChange(viewport: Viewport): void {
    const isMoving = !isSameCamera(viewport, latestViewport.current ?? viewport);
    latestViewport.current = viewport;

    setIdleViewport(isMoving ? null : viewport);
    if (isMoving) scheduleIdle(viewport);
    else scheduleIdle.cancel();
  }

  function moveCamera(camera: Partial<MapCamera>): void {
    mapRef.current?.moveCamera(camera, isMotionReduced ? 0 : MOTION_DURATION_MS);
  }

  function revealPosition(position: LngLat): Viewport | null {
    const viewport = latestViewport.current;
    const camera = viewport && findRevealingCamera(position, viewport);
    if (!camera) return viewport;

    moveCamera(camera);
    return { ...viewport, ...camera };
  }

  return {
    idleViewport,
    findViewport: () => latestViewport.current,
    handleViewportChange,
    getFittedCamera: (geometry) => fitCameraToShape(geometry, fitSize),
    moveCamera,
    revealPosition,
  };
}

function isSameCamera(camera: MapCamera, other: MapCamera): boolean {
  return (
    isEqual(camera.center, other.center) &&
    camera.zoom === other.zoom &&
    camera.headingDeg === other.headingDeg
  );
}
