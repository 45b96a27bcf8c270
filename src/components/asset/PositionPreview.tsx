import { useEffect, useMemo, useRef, type ReactNode } from 'react';

import { BaseMap } from '@/components/map/BaseMap';
import { buildPointSource, type MapPoint } from '@/services/map/pointSource';
import { MOTION_DURATION_MS } from '@/theme/metrics';
import type { MapHandle } from '@/types/mapAdapters';

const MARKER_RADIUS_PX = 10;

/** A static map that keeps a moving marker centred. It fills its parent. */
export function PositionPreview({ lat, lng, color }: MapPoint): ReactNode {
  const mapRef = useRef<MapHandle>(null);
  const sources = useMemo(
    () => [buildPointSource('position', [{ lat, lng, color }], MARKER_RADIUS_PX)],
    [lat, lng, color],
  );

  useEffect(() => {
    mapRef.current?.moveCamera({ center: [lng, lat] }, MOTION_DURATION_MS);
  }, [lat, lng]);

  return (
    <BaseMap
      ref={mapRef}
      label="Map of the position"
      sources={sources}
      initialView={[[lng, lat]]}
      isInteractive={false}
    />
  );
}
