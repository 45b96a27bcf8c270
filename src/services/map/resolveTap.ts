import { sortBy, uniq } from 'es-toolkit';
import type { Feature } from 'geojson';

import { projectPosition, type Viewport } from '@/services/geo/projection';
import type { LngLat } from '@/types/geo';

/** Half of a 48-point touch target, less a marker's own radius. */
export const TAP_RADIUS_PX = 18;

/** Markers whose distances from the tap differ by less than this cannot be told apart by a finger. */
const AMBIGUITY_PX = 8;

export type TapTarget =
  | { kind: 'cluster'; center: LngLat }
  /** Assets, nearest first, or shapes if no marker was hit. Empty for a tap on the base layer. */
  | { kind: 'records'; ids: string[] };

export function resolveTap(
  features: readonly Feature[],
  position: LngLat,
  viewport: Viewport,
): TapTarget {
  const tapPoint = projectPosition(position, viewport);
  const markers = features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== 'Point') return [];

    const center = geometry.coordinates as LngLat;
    const { x, y } = projectPosition(center, viewport);
    return { center, properties, distancePx: Math.hypot(x - tapPoint.x, y - tapPoint.y) };
  });

  const sortedMarkers = sortBy(markers, ['distancePx']);
  const [nearest] = sortedMarkers;
  if (!nearest) return { kind: 'records', ids: listIds(features) };
  if (nearest.properties?.point_count) return { kind: 'cluster', center: nearest.center };

  const candidates = sortedMarkers.filter(
    ({ distancePx }) => distancePx - nearest.distancePx < AMBIGUITY_PX,
  );
  return { kind: 'records', ids: listIds(candidates) };
}

/** A feature is returned once for each layer and tile that draws it. */
function listIds(features: readonly Pick<Feature, 'properties'>[]): string[] {
  return uniq(features.flatMap(({ properties }) => (properties?.id ? String(properties.id) : [])));
}
