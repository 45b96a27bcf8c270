import { cross, min, pairs, sort } from 'd3-array';

import { buildFeature, buildFeatureCollection } from '@/services/map/geojson';
import { containsPosition, toBoundsRing } from '@/services/map/viewport';
import type { MapSource, OfflinePackDefinition } from '@/types/mapAdapters';

export const MISSING_TILES_ID = 'missing-tiles';

const UNREACHABLE_ZOOM = 99;

/** Paints over the valley wherever `packs` have no tiles. The fake map has no automatic cache. */
export function buildMissingTileSource(
  packs: readonly OfflinePackDefinition[],
  color: string,
): MapSource {
  // The packs' edges divide the world into cells that are each wholly inside or outside a pack.
  const lngs = sort(new Set([-180, 180, ...packs.flatMap(({ bounds }) => [bounds[0], bounds[2]])]));
  const lats = sort(new Set([-85, 85, ...packs.flatMap(({ bounds }) => [bounds[1], bounds[3]])]));
  const cells = cross(pairs(lngs), pairs(lats), ([west, east], [south, north]) => {
    const coveringPacks = packs.filter(({ bounds }) =>
      containsPosition(bounds, [(west + east) / 2, (south + north) / 2]),
    );
    return buildFeature(
      { type: 'Polygon', coordinates: [toBoundsRing([west, south, east, north])] },
      { minZoom: min(coveringPacks, ({ minZoom }) => minZoom) ?? UNREACHABLE_ZOOM },
    );
  });

  return {
    id: MISSING_TILES_ID,
    data: buildFeatureCollection(cells),
    layers: [
      {
        id: MISSING_TILES_ID,
        type: 'fill',
        filter: ['<', ['zoom'], ['get', 'minZoom']],
        paint: { 'fill-color': color, 'fill-antialias': false },
      },
    ],
  };
}
