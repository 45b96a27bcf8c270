import type { Viewport } from '@/services/geo/projection';
import {
  addEndpoint,
  appendVertex,
  setCircleCenter,
  type Drawing,
} from '@/services/shapes/drawing';
import { suggestRadiusM } from '@/services/shapes/radius';
import { createSnapFinder, findTappedAsset, type SnapTarget } from '@/services/shapes/snapping';
import type { LngLat, UnitSystem } from '@/types/geo';
import type { MapPress } from '@/types/mapAdapters';

interface MapContext {
  viewport: Viewport;
  units: UnitSystem;
}

/** Makes `position` the centre of a circle, or the last vertex of a line or polygon. */
export function addPosition(
  drawing: Drawing,
  position: LngLat,
  { viewport, units }: MapContext,
): Drawing {
  return drawing.tool === 'circle'
    ? setCircleCenter(drawing, position, suggestRadiusM(viewport, units))
    : appendVertex(drawing, position);
}

/** Adds the pressed position, snapped. With the assets tool, it picks the pressed asset. */
export function applyMapPress(
  drawing: Drawing,
  { point, position }: MapPress,
  context: MapContext & { snapTargets: readonly SnapTarget[] },
): Drawing {
  const { snapTargets, viewport } = context;
  if (drawing.tool === 'assets') {
    const asset = findTappedAsset(snapTargets, viewport, point);
    return asset ? addEndpoint(drawing, asset) : drawing;
  }

  const findSnapPosition = createSnapFinder(snapTargets, viewport);
  return addPosition(drawing, findSnapPosition(point) ?? position, context);
}
