import { useMemo } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import {
  filterAssets,
  filterSamplesByAsset,
  filterSamplesByDate,
  type RecordFilter,
} from '@/services/filters/recordFilter';
import type { Asset, Sample } from '@/types/records';

/** The assets that match `filter` and their samples in its date range, live and unordered. */
export function useFilteredRecords(filter: RecordFilter): {
  assets: readonly Asset[];
  samples: readonly Sample[];
} {
  const allAssets = useRecords((records) => records.getAssets());
  const allSamples = useRecords((records) => records.getSamples());
  const shapes = useRecords((records) => records.getShapes());
  const todayMs = useToday();

  const assets = useMemo(
    () => filterAssets(allAssets, filter.assets, shapes),
    [allAssets, filter.assets, shapes],
  );
  const samples = useMemo(() => {
    const samplesInRange = filterSamplesByDate(allSamples, filter.dateRange, todayMs);
    return assets === allAssets ? samplesInRange : filterSamplesByAsset(samplesInRange, assets);
  }, [allSamples, allAssets, assets, filter.dateRange, todayMs]);

  return { assets, samples };
}
