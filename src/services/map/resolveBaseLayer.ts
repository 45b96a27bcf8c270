import type { Viewport } from '@/services/geo/projection';
import type { MapTokenStatus } from '@/services/map/mapToken';
import { containsPosition, getViewportBounds, intersectsBounds } from '@/services/map/viewport';
import type { BaseLayer } from '@/types/mapAdapters';
import type { OfflineArea } from '@/types/offline';

interface MapConditions {
  tokenStatus: MapTokenStatus;
  isOnline: boolean;
  areas: readonly OfflineArea[];
  viewport: Viewport | null;
}

/** Returns the base layer that can be drawn in place of `preferred`, or null for a plain background. */
export function resolveBaseLayer(
  preferred: BaseLayer,
  { tokenStatus, isOnline, areas, viewport }: MapConditions,
): BaseLayer | null {
  if (tokenStatus !== 'accepted') return null;
  if (isOnline || !viewport) return preferred;

  const downloadedLayers = listAreasInView(areas, viewport).map(({ baseLayer }) => baseLayer);
  return downloadedLayers.includes(preferred) ? preferred : (downloadedLayers[0] ?? preferred);
}

/** Areas under the centre of the map take precedence over those at its edge. */
function listAreasInView(areas: readonly OfflineArea[], viewport: Viewport): OfflineArea[] {
  const viewBounds = getViewportBounds(viewport);
  const visibleAreas = areas.filter(
    ({ state, bounds }) => state === 'ready' && intersectsBounds(bounds, viewBounds),
  );
  const centralAreas = visibleAreas.filter(({ bounds }) =>
    containsPosition(bounds, viewport.center),
  );
  return centralAreas.length > 0 ? centralAreas : visibleAreas;
}
