import { useMemo } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { toLngLat } from '@/services/geo/coordinates';
import type { LngLat } from '@/types/geo';

/** The positions that a map of the whole project fits: its assets or, without any, its shapes. */
export function useProjectPositions(): readonly LngLat[] {
  const assets = useRecords((records) => records.getAssets());
  const shapes = useRecords((records) => records.getShapes());

  return useMemo(
    () => (assets.length > 0 ? assets.map(toLngLat) : shapes.flatMap(({ coords }) => coords)),
    [assets, shapes],
  );
}
