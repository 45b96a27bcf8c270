import { buildFeature, buildFeatureCollection } from '@/services/map/geojson';
import { buildGeoJsonGeometry } from '@/services/shapes/shapeGeoJson';
import { SHAPE_COLORS } from '@/theme/shapeColors';
import type { MapLayer, MapSource } from '@/types/mapAdapters';
import type { Shape } from '@/types/records';

/** Without this filter, a fill layer also fills the area under a line. */
export const POLYGON_FILTER = ['==', ['geometry-type'], 'Polygon'];
export const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' };

const LAYERS: MapLayer[] = [
  {
    id: 'shapes-fill',
    type: 'fill',
    filter: POLYGON_FILTER,
    paint: { 'fill-color': SHAPE_COLORS.saved, 'fill-opacity': 0.18 },
  },
  {
    id: 'shapes-outline',
    type: 'line',
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': SHAPE_COLORS.saved, 'line-width': 2.5 },
  },
];

export const SHAPE_LAYER_IDS = LAYERS.map(({ id }) => id);

/** The saved shapes. Each feature has the shape's id in `properties.id`. */
export function buildShapeSource(shapes: readonly Shape[]): MapSource {
  const features = shapes.map((shape) =>
    buildFeature(buildGeoJsonGeometry(shape), { id: shape.id }),
  );
  return { id: 'shapes', data: buildFeatureCollection(features), layers: LAYERS };
}
