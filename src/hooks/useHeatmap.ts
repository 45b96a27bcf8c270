import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { filterSamplesByDate } from '@/services/filters/recordFilter';
import {
  getHeatmapScale,
  groupSamplesBySite,
  resolveHeatmapField,
  type HeatmapScale,
} from '@/services/map/heatmap';
import { buildHeatmapFeatures, buildHeatmapSource } from '@/services/map/heatmapSource';
import type { HeatmapOptions } from '@/services/map/mapOptions';
import { getViewportBounds } from '@/services/map/viewport';
import type { ViewportTracker } from '@/services/map/ViewportTracker';
import type { MapSource } from '@/types/mapAdapters';
import type { Sample, SampleField } from '@/types/records';

const NO_SAMPLES: readonly Sample[] = [];

export const DENSITY_LABEL = 'Sample density';

export interface Heatmap {
  source: MapSource;
  title: string;
  /** Null for sample density. */
  field: SampleField | null;
  numberFields: readonly SampleField[];
  scale: HeatmapScale;
}

/** While `isEnabled` is false, the source is empty and neither samples nor the camera are watched. */
export function useHeatmap(
  { fieldId, dateRange }: HeatmapOptions,
  tracker: ViewportTracker,
  isEnabled = true,
): Heatmap {
  const fields = useRecords((records) => records.getActiveFields());
  const assets = useRecords((records) => records.getAssets());
  const samples = useRecords((records) => (isEnabled ? records.getSamples() : NO_SAMPLES));
  const viewport = useStore(tracker.settled, (settled) => (isEnabled ? settled : null));
  const todayMs = useToday();

  const numberFields = useMemo(() => fields.filter(({ type }) => type === 'number'), [fields]);
  const field = useMemo(() => resolveHeatmapField(numberFields, fieldId), [numberFields, fieldId]);
  const sites = useMemo(() => {
    const samplesInRange = filterSamplesByDate(samples, dateRange, todayMs);
    return groupSamplesBySite(samplesInRange, assets, field?.id ?? null);
  }, [samples, dateRange, todayMs, assets, field]);
  const scale = useMemo(
    () => getHeatmapScale(sites, viewport && getViewportBounds(viewport)),
    [sites, viewport],
  );

  const features = useMemo(() => buildHeatmapFeatures(sites), [sites]);
  const source = useMemo(
    () => buildHeatmapSource(features, scale.minValue, scale.maxValue),
    [features, scale.minValue, scale.maxValue],
  );
  return { source, title: field?.label ?? DENSITY_LABEL, field, numberFields, scale };
}
