import { useMemo } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { buildPointSource } from '@/services/map/pointSource';
import type { MapSource } from '@/types/mapAdapters';

const MARKER_RADIUS_PX = 6;

/** Every asset as a small marker. None is clustered, so each can be tapped or snapped to. */
export function useAssetPointSource(): MapSource {
  const assets = useRecords((records) => records.getAssets());
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());

  return useMemo(() => {
    const points = assets.map(({ lat, lng, color }) => ({
      lat,
      lng,
      color: color ?? defaultColor,
    }));
    return buildPointSource('assets', points, MARKER_RADIUS_PX);
  }, [assets, defaultColor]);
}
