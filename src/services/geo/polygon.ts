/** Containment and self-intersection for a ring of great-circle edges. The ring closes implicitly. */
import { clamp } from 'es-toolkit';

import { buildBoxTree, searchBoxTree, type Box } from '@/services/geo/boxTree';
import { closeRing, listSegments, type Segment } from '@/services/geo/coordinates';
import { createGnomonicProjection, type PlanePoint } from '@/services/geo/gnomonic';
import type { LngLat } from '@/types/geo';

/** A position this close to a boundary is inside it, so an asset that a vertex snapped to counts. */
export const BOUNDARY_TOLERANCE_M = 0.01;

const MIN_EDGE_LENGTH_M = 1e-6;

interface Edge extends Box {
  from: PlanePoint;
  to: PlanePoint;
  segment: Segment;
}

/** The other functions of this module are correct only for such a ring. */
export function fitsInHemisphere(coords: readonly LngLat[]): boolean {
  const projectToPlane = createGnomonicProjection(coords);
  return coords.every((position) => projectToPlane(position) !== null);
}

/** Returns the first two non-adjacent edges that cross or touch, or null if the ring is simple. */
export function findCrossingEdges(coords: readonly LngLat[]): [Segment, Segment] | null {
  const edges = listEdges(coords);
  const tree = buildBoxTree(edges);

  for (const [index, edge] of edges.entries()) {
    const adjacentEdges = [edges.at(index - 1), edge, edges[(index + 1) % edges.length]];
    const crossingEdge = searchBoxTree(tree, edge).find(
      (other) => !adjacentEdges.includes(other) && spansLine(edge, other) && spansLine(other, edge),
    );
    if (crossingEdge) return [edge.segment, crossingEdge.segment];
  }
  return null;
}

/** Indexes the ring once. The returned test casts a ray eastwards and counts the edges it meets. */
export function createContainmentTest(coords: readonly LngLat[]): (position: LngLat) => boolean {
  const projectToPlane = createGnomonicProjection(coords);
  const tree = buildBoxTree(listEdges(coords));

  return (position) => {
    const point = projectToPlane(position);
    if (!point || point.x < tree.bounds.minX - BOUNDARY_TOLERANCE_M) return false;

    const edges = searchBoxTree(tree, {
      ...buildBoxAround(point, BOUNDARY_TOLERANCE_M),
      maxX: Infinity,
    });
    const crossingCount = edges.filter((edge) => crossesEastwardRay(edge, point)).length;
    return (
      crossingCount % 2 === 1 ||
      edges.some((edge) => getDistanceToEdgeM(point, edge) <= BOUNDARY_TOLERANCE_M)
    );
  };
}

/** Indexes the ring once. The returned test is true within `toleranceM` of any edge. */
export function createProximityTest(
  coords: readonly LngLat[],
  toleranceM: number,
): (position: LngLat) => boolean {
  const projectToPlane = createGnomonicProjection(coords);
  const tree = buildBoxTree(listEdges(coords));

  return (position) => {
    const point = projectToPlane(position);
    if (!point) return false;

    return searchBoxTree(tree, buildBoxAround(point, toleranceM)).some(
      (edge) => getDistanceToEdgeM(point, edge) <= toleranceM,
    );
  };
}

function buildBoxAround({ x, y }: PlanePoint, marginM: number): Box {
  return { minX: x - marginM, minY: y - marginM, maxX: x + marginM, maxY: y + marginM };
}

/** Omits the zero-length edge of a repeated vertex. */
function listEdges(coords: readonly LngLat[]): Edge[] {
  const points = closeRing(coords.map(createGnomonicProjection(coords)));

  return listSegments(closeRing(coords)).flatMap((segment, index) => {
    const from = points[index];
    const to = points[index + 1];
    if (!from || !to || Math.hypot(to.x - from.x, to.y - from.y) < MIN_EDGE_LENGTH_M) return [];

    return {
      from,
      to,
      segment,
      minX: Math.min(from.x, to.x),
      minY: Math.min(from.y, to.y),
      maxX: Math.max(from.x, to.x),
      maxY: Math.max(from.y, to.y),
    };
  });
}

/** True unless both ends of `edge` are strictly on one side of the infinite line through `line`. */
function spansLine(edge: Edge, line: Edge): boolean {
  return getOrientation(line, edge.from) * getOrientation(line, edge.to) <= 0;
}

/** Returns 1 if `point` is left of the edge, −1 if it is right of it, and 0 if it is collinear. */
function getOrientation({ from, to }: Edge, point: PlanePoint): number {
  return Math.sign((to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x));
}

function crossesEastwardRay({ from, to }: Edge, origin: PlanePoint): boolean {
  const startsAbove = from.y > origin.y;
  const endsAbove = to.y > origin.y;
  if (startsAbove === endsAbove) return false;

  return origin.x < from.x + ((origin.y - from.y) / (to.y - from.y)) * (to.x - from.x);
}

function getDistanceToEdgeM(point: PlanePoint, { from, to }: Edge): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const dotProduct = (point.x - from.x) * deltaX + (point.y - from.y) * deltaY;
  const fraction = clamp(dotProduct / (deltaX ** 2 + deltaY ** 2), 0, 1);
  return Math.hypot(from.x + fraction * deltaX - point.x, from.y + fraction * deltaY - point.y);
}
