import { useStore, type StoreApi } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Viewport } from '@/services/geo/projection';
import { resolveBaseLayer } from '@/services/map/resolveBaseLayer';
import type { BaseLayer } from '@/types/mapAdapters';

/** Returns the base layer that can be drawn in the viewport, or null for a plain background. */
export function useBaseLayer(
  preferred: BaseLayer,
  viewportStore: StoreApi<Viewport | null>,
): BaseLayer | null {
  const { mapTokenStatus, offlineAreas } = useServices();
  const tokenStatus = useStore(mapTokenStatus);
  const areas = useStore(offlineAreas.areas);
  const isOnline = useIsOnline();

  return useStore(viewportStore, (viewport) =>
    resolveBaseLayer(preferred, { tokenStatus, isOnline, areas, viewport }),
  );
}
