import { useMemo } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { buildPointSource } from '@/services/map/pointSource';
import type { MapSource } from '@/types/mapAdapters';

const DOT_RADIUS_PX = 4;

/** The project's assets as small markers, without clusters or labels. */
export function useAssetDots(): MapSource {
  const assets = useRecords((records) => records.getAssets());
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());

  return useMemo(() => {
    const points = assets.map(({ lat, lng, color }) => ({
      lat,
      lng,
      color: color ?? defaultColor,
    }));
    return buildPointSource('assets', points, DOT_RADIUS_PX);
  }, [assets, defaultColor]);
}
