import { Map as MapLibreMap, type MapMouseEvent, type MapTouchEvent } from 'maplibre-gl';

import type { MapCamera, MapPress, MapViewProps } from '@/types/mapAdapters';

const LONG_PRESS_DURATION_MS = 500;
const CAMERA_TOLERANCE = 1e-9;

/** Creates a map whose events call the handlers of the latest props. */
export function createMap(container: HTMLElement, getProps: () => MapViewProps): MapLibreMap {
  const { center, zoom, headingDeg } = getProps().initialCamera;
  const map = new MapLibreMap({
    container,
    center,
    zoom,
    bearing: headingDeg,
    maxPitch: 0,
    fadeDuration: 0,
    style: { version: 8, sources: {}, layers: [], transition: { duration: 0 } },
    attributionControl: false,
    canvasContextAttributes: { preserveDrawingBuffer: true },
  });

  map.on('move', ({ originalEvent }) => {
    getProps().onCameraChange?.(readCamera(map), Boolean(originalEvent));
  });
  listenForPresses(map, getProps);
  return map;
}

/** Skips a move to the current camera, which would only repaint. */
export function easeCamera(map: MapLibreMap, changes: Partial<MapCamera>, duration: number): void {
  const { center, zoom, headingDeg: bearing } = { ...readCamera(map), ...changes };
  const { lng, lat } = map.getCenter();
  const differences = [
    center[0] - lng,
    center[1] - lat,
    zoom - map.getZoom(),
    bearing - map.getBearing(),
  ];
  if (Math.hypot(...differences) > CAMERA_TOLERANCE)
    map.easeTo({ center, zoom, bearing, duration });
}

export function setInteractive(map: MapLibreMap, isInteractive: boolean): void {
  for (const handler of [
    map.dragPan,
    map.dragRotate,
    map.scrollZoom,
    map.touchZoomRotate,
    map.doubleClickZoom,
    map.keyboard,
  ]) {
    if (isInteractive) handler.enable();
    else handler.disable();
  }
}

function readCamera(map: MapLibreMap): MapCamera {
  return {
    center: map.getCenter().wrap().toArray(),
    zoom: map.getZoom(),
    headingDeg: map.getBearing(),
  };
}

function listenForPresses(map: MapLibreMap, getProps: () => MapViewProps): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isLongPress = false;

  function handlePressStart(event: MapMouseEvent | MapTouchEvent): void {
    isLongPress = false;
    clearTimeout(timer);
    timer = setTimeout(() => {
      isLongPress = Boolean(getProps().onLongPress);
      getProps().onLongPress?.(toMapPress(event));
    }, LONG_PRESS_DURATION_MS);
  }

  map.on('mousedown', handlePressStart);
  map.on('touchstart', handlePressStart);
  for (const type of ['mouseup', 'touchend', 'dragstart', 'remove'])
    map.on(type, () => clearTimeout(timer));
  map.on('click', (event) => !isLongPress && getProps().onPress?.(toMapPress(event)));
}

function toMapPress({ lngLat, point }: MapMouseEvent | MapTouchEvent): MapPress {
  return { position: lngLat.wrap().toArray(), point: { x: point.x, y: point.y } };
}
