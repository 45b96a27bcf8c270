import {
  formatArea,
  formatBearing,
  formatFullLength,
  formatLength,
  joinQuantity,
  type Quantity,
} from '@/services/geo/formatMeasurement';
import { formatCoordinates } from '@/services/geo/formatPosition';
import { getBearingDeg, getDistanceM } from '@/services/geo/measurement';
import type { Tool } from '@/services/shapes/drawing';
import {
  measureShape,
  type ShapeError,
  type ShapeFigures,
  type ShapeGeometry,
} from '@/services/shapes/measureShape';
import type { UnitSystem } from '@/types/geo';
import { formatNumber } from '@/utils/formatNumber';

export const NO_VALUE = '–';

export interface Stat {
  label: string;
  value: string;
}

export const TOOL_LABELS: Record<Tool, string> = {
  line: 'Line',
  polygon: 'Polygon',
  circle: 'Circle',
  assets: 'Assets',
};

const ERROR_MESSAGES: Record<ShapeError, string> = {
  incompleteLine: 'A line needs at least 2 points. Tap the map to add them.',
  incompletePolygon: 'A polygon needs at least 3 points. Tap the map to add them.',
  incompleteCircle: 'Tap the map or an asset to set the centre of the circle.',
  crossingEdges: 'Two edges cross or touch. Move or delete a point to get an area.',
  exceedsHemisphere: 'This polygon spans half the Earth. Draw a smaller one.',
};

export function describeShapeError(error: ShapeError, tool: Tool): string {
  return tool === 'assets'
    ? 'Tap two assets on the map to get the distance between them.'
    : ERROR_MESSAGES[error];
}

/** The area, or the length of a line. */
export function formatMainFigure({ lengthM, areaM2 }: ShapeFigures, units: UnitSystem): Quantity {
  return areaM2 === null ? formatFullLength(lengthM, units) : formatArea(areaM2, units);
}

/** Example: `Circle · 31,415.93 m² (3.14 ha)`. */
export function describeShape(geometry: ShapeGeometry, units: UnitSystem): string {
  const { figures } = measureShape(geometry);
  const kindLabel = TOOL_LABELS[geometry.kind];
  return figures ? `${kindLabel} · ${joinQuantity(formatMainFigure(figures, units))}` : kindLabel;
}

/** The figures of Shape Detail, other than the main one. */
export function listShapeStats(geometry: ShapeGeometry, units: UnitSystem): Stat[] {
  const { kind, coords, radiusM } = geometry;
  if (kind === 'line')
    return [getPointCountStat(geometry), getBearingStat(geometry, 'Bearing, start to end')];

  const perimeterStat = getPerimeterStat(geometry, units, formatFullLength);
  if (kind === 'polygon') return [perimeterStat, getPointCountStat(geometry)];

  return [
    { label: 'Radius', value: joinQuantity(formatFullLength(radiusM ?? 0, units)) },
    perimeterStat,
    ...coords.map(([lng, lat]) => ({ label: 'Centre', value: formatCoordinates({ lat, lng }) })),
  ];
}

export function getPerimeterStat(
  geometry: ShapeGeometry,
  units: UnitSystem,
  formatPerimeter = formatLength,
): Stat {
  const { figures } = measureShape(geometry);
  return {
    label: 'Perimeter',
    value: figures ? joinQuantity(formatPerimeter(figures.lengthM, units)) : NO_VALUE,
  };
}

export function getPointCountStat({ coords }: ShapeGeometry): Stat {
  return { label: 'Points', value: formatNumber(coords.length) };
}

/** The bearing from the first coordinate to the last. It is undefined if they coincide. */
export function getBearingStat({ coords }: ShapeGeometry, label = 'Bearing'): Stat {
  const from = coords[0];
  const to = coords.at(-1);
  const hasBearing = from && to && getDistanceM(from, to) > 0;
  return { label, value: hasBearing ? formatBearing(getBearingDeg(from, to)) : NO_VALUE };
}
