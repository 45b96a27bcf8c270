import type { Feature } from 'geojson';

import type { Segment } from '@/services/geo/coordinates';
import { buildPathOutline } from '@/services/geo/outline';
import { buildFeature, buildFeatureCollection, buildPointFeature } from '@/services/map/geojson';
import { getGeometry, getRadiusHandlePosition, type Drawing } from '@/services/shapes/drawing';
import type { ShapeGeometry } from '@/services/shapes/measureShape';
import { buildGeoJsonGeometry } from '@/services/shapes/shapeGeoJson';
import { POLYGON_FILTER, ROUND_LINE_LAYOUT } from '@/services/shapes/shapeSource';
import { SHAPE_COLORS } from '@/theme/shapeColors';
import type { MapLayer, MapSource } from '@/types/mapAdapters';

/** Above this count the vertices are drawn small, so that they do not hide the outline. */
const MAX_LARGE_VERTEX_COUNT = 30;

type Role = 'outline' | 'radius' | 'crossing' | 'vertices' | 'activeHandle';

const FILL_LAYERS: MapLayer[] = [
  {
    id: 'drawing-fill',
    type: 'fill',
    filter: POLYGON_FILTER,
    paint: { 'fill-color': SHAPE_COLORS.drawing, 'fill-opacity': 0.24 },
  },
];

const OUTLINE_LAYERS: MapLayer[] = [
  buildLineLayer('drawing-casing', 'outline', {
    'line-color': SHAPE_COLORS.casing,
    'line-opacity': 0.4,
    'line-width': 5,
  }),
  buildLineLayer('drawing-outline', 'outline', {
    'line-color': SHAPE_COLORS.drawing,
    'line-width': 3,
  }),
  buildLineLayer('drawing-radius', 'radius', {
    'line-color': SHAPE_COLORS.activeHandle,
    'line-width': 1.5,
  }),
  buildLineLayer('drawing-crossing', 'crossing', {
    'line-color': SHAPE_COLORS.crossing,
    'line-width': 3,
  }),
  // The halo shows where short edges cross on a long walked boundary.
  buildLineLayer('drawing-crossing-halo', 'crossing', {
    'line-color': SHAPE_COLORS.crossing,
    'line-opacity': 0.25,
    'line-width': 20,
  }),
  {
    id: 'drawing-vertices',
    type: 'circle',
    filter: buildRoleFilter('vertices'),
    paint: {
      'circle-radius': ['case', ['get', 'isDense'], 3, 7],
      'circle-color': SHAPE_COLORS.handle,
      'circle-stroke-color': SHAPE_COLORS.drawing,
      'circle-stroke-width': ['case', ['get', 'isDense'], 1.5, 3],
    },
  },
  {
    id: 'drawing-active-handle',
    type: 'circle',
    filter: buildRoleFilter('activeHandle'),
    paint: {
      'circle-radius': 10,
      'circle-color': SHAPE_COLORS.activeHandle,
      'circle-stroke-color': SHAPE_COLORS.handle,
      'circle-stroke-width': 3,
    },
  },
];

/** Draw the markers between the two sources: `fill` would tint them, and they would hide `outline`. */
export function buildDrawingSources(
  drawing: Drawing,
  selectedIndex: number | null,
  crossingEdges: readonly Segment[] = [],
): { fill: MapSource; outline: MapSource } {
  const geometry = getGeometry(drawing);
  const isEmpty = geometry.coords.length === 0;
  const shapeFeature = buildFeature(buildGeoJsonGeometry(geometry), { role: 'outline' });
  const outlineFeatures = [
    shapeFeature,
    buildVertexFeature(geometry),
    ...crossingEdges.map((edge) => buildSegmentFeature(edge, 'crossing')),
    ...buildActiveHandleFeatures(drawing, selectedIndex),
  ];

  return {
    fill: {
      id: 'drawing-fill',
      data: buildFeatureCollection(isEmpty ? [] : [shapeFeature]),
      layers: FILL_LAYERS,
    },
    outline: {
      id: 'drawing-outline',
      data: buildFeatureCollection(isEmpty ? [] : outlineFeatures),
      layers: OUTLINE_LAYERS,
    },
  };
}

function buildVertexFeature({ coords }: ShapeGeometry): Feature {
  const isDense = coords.length > MAX_LARGE_VERTEX_COUNT;
  return buildFeature({ type: 'MultiPoint', coordinates: coords }, { role: 'vertices', isDense });
}

function buildActiveHandleFeatures(
  { tool, circle, vertices }: Drawing,
  selectedIndex: number | null,
): Feature[] {
  if (tool === 'circle' && circle) {
    const position = getRadiusHandlePosition(circle);
    return [
      buildSegmentFeature([circle.center, position], 'radius'),
      buildPointFeature(position, { role: 'activeHandle' }),
    ];
  }

  const selectedVertex = selectedIndex === null ? undefined : vertices[selectedIndex];
  return selectedVertex ? [buildPointFeature(selectedVertex, { role: 'activeHandle' })] : [];
}

function buildSegmentFeature(segment: Segment, role: Role): Feature {
  return buildFeature({ type: 'LineString', coordinates: buildPathOutline(segment) }, { role });
}

function buildLineLayer(id: string, role: Role, paint: MapLayer['paint']): MapLayer {
  return { id, type: 'line', filter: buildRoleFilter(role), layout: ROUND_LINE_LAYOUT, paint };
}

function buildRoleFilter(role: Role): unknown[] {
  return ['==', ['get', 'role'], role];
}
