import { fitCamera, projectPosition, type Viewport } from '@/services/geo/projection';
import { isOnScreen } from '@/services/shapes/hitTest';
import type { ShapeGeometry } from '@/services/shapes/measureShape';
import { listBoundaryVertices } from '@/services/shapes/shapeGeoJson';
import type { LngLat, ScreenSize } from '@/types/geo';
import type { MapCamera } from '@/types/mapAdapters';

/** At this zoom, the side of a 1 m quadrat is more than 50 px long. */
const MAX_SHAPE_ZOOM = 22;
const MIN_WALKING_ZOOM = 14;
const DEFAULT_WALKING_ZOOM = 17;
const EDGE_INSET_PX = 48;

export function fitCameraToShape(geometry: ShapeGeometry, size: ScreenSize): MapCamera {
  const vertices = listBoundaryVertices(geometry);
  return vertices.length > 1
    ? fitCamera(vertices, size, MAX_SHAPE_ZOOM)
    : fitCamera(vertices, size);
}

/** Returns null if `viewport` already shows `position` at a scale for work on foot. */
export function findRevealingCamera(
  position: LngLat,
  viewport: Viewport,
): Partial<MapCamera> | null {
  if (viewport.zoom < MIN_WALKING_ZOOM) return { center: position, zoom: DEFAULT_WALKING_ZOOM };

  const isInView = isOnScreen(projectPosition(position, viewport), viewport, EDGE_INSET_PX);
  return isInView ? null : { center: position };
}
