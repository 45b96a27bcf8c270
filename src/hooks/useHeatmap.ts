import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import {
  ALL_ASSETS,
  filterAssets,
  filterSamplesByAsset,
  filterSamplesByDate,
} from '@/services/filters/recordFilter';
import {
  getHeatmapScale,
  groupSamplesBySite,
  mergeOverlappingSites,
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
  /** The samples that pass the date and asset filters. */
  samples: readonly Sample[];
}

/** While `isEnabled` is false, the source is empty and neither samples nor the camera are watched. */
export function useHeatmap(
  options: HeatmapOptions,
  tracker: ViewportTracker,
  isEnabled = true,
): Heatmap {
  const fields = useRecords((records) => records.getFields());
  const assets = useRecords((records) => records.getAssets());
  const samples = useHeatmapSamples(options, isEnabled);
  const viewport = useStore(tracker.settled, (settled) => (isEnabled ? settled : null));
  const zoom = viewport?.zoom ?? 0;

  const numberFields = useMemo(() => fields.filter(({ type }) => type === 'number'), [fields]);
  const field = useMemo(
    () => resolveHeatmapField(numberFields, options.fieldId),
    [numberFields, options.fieldId],
  );
  const fieldId = field?.id ?? null;
  const allSites = useMemo(
    () => groupSamplesBySite(samples, assets, fieldId),
    [samples, assets, fieldId],
  );
  const sites = useMemo(
    () => mergeOverlappingSites(allSites, zoom, fieldId),
    [allSites, zoom, fieldId],
  );
  const scale = useMemo(
    () => getHeatmapScale(sites, viewport && getViewportBounds(viewport)),
    [sites, viewport],
  );

  const features = useMemo(() => buildHeatmapFeatures(sites), [sites]);
  const source = useMemo(
    () => buildHeatmapSource(features, scale.minValue, scale.maxValue),
    [features, scale.minValue, scale.maxValue],
  );
  return { source, title: field?.label ?? DENSITY_LABEL, field, numberFields, scale, samples };
}

function useHeatmapSamples(
  { dateRange, assets: assetFilter = ALL_ASSETS }: HeatmapOptions,
  isEnabled: boolean,
): readonly Sample[] {
  const assets = useRecords((records) => records.getAssets());
  const shapes = useRecords((records) => records.getShapes());
  const samples = useRecords((records) => (isEnabled ? records.getSamples() : NO_SAMPLES));
  const todayMs = useToday();

  return useMemo(() => {
    const samplesInRange = filterSamplesByDate(samples, dateRange, todayMs);
    if (assetFilter.kind === 'all') return samplesInRange;

    return filterSamplesByAsset(samplesInRange, filterAssets(assets, assetFilter, shapes));
  }, [samples, dateRange, todayMs, assets, assetFilter, shapes]);
}
