import { useMemo } from 'react';

import { useRecords } from '@/hooks/useRecords';
import type { Shape } from '@/types/records';
import { compareText } from '@/utils/compareText';

/** The polygons and circles, by name. A line contains no assets. */
export function useAreaShapes(): readonly Shape[] {
  const shapes = useRecords((records) => records.getShapes());

  return useMemo(
    () => shapes.filter(({ kind }) => kind !== 'line').sort((a, b) => compareText(a.name, b.name)),
    [shapes],
  );
}
