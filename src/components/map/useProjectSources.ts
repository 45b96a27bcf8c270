import { useMemo } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { buildAssetFeatures, buildAssetSource } from '@/services/map/assetSource';
import type { MapOptions } from '@/services/map/mapOptions';
import { listUnsampledAssets } from '@/services/map/roundProgress';
import { buildShapeSource } from '@/services/shapes/shapeSource';
import type { MapSource } from '@/types/mapAdapters';
import type { Asset } from '@/types/records';

interface ProjectSources {
  /** The assets that pass the round filter. */
  shownAssets: readonly Asset[];
  assetSource: MapSource;
  shapeSource: MapSource;
}

export function useProjectSources(options: MapOptions): ProjectSources {
  const { hasCodes, hasShapes, hasHeatmap, roundFilter } = options;
  const { colors } = useTheme();
  const todayMs = useToday();
  const assets = useRecords((records) => records.getAssets());
  const shapes = useRecords((records) => records.getShapes());
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());
  // Without a filter, a new sample must not rebuild the markers.
  const latestSamples = useRecords((records) =>
    roundFilter === 'all' ? null : records.getLatestSamples(),
  );

  const shownAssets = useMemo(() => {
    if (roundFilter === 'all' || !latestSamples) return assets;
    return listUnsampledAssets(assets, latestSamples, roundFilter, todayMs);
  }, [assets, latestSamples, roundFilter, todayMs]);
  const features = useMemo(
    () => buildAssetFeatures(shownAssets, defaultColor),
    [shownAssets, defaultColor],
  );
  const assetSource = useMemo(
    () => buildAssetSource(features, { colors, hasCodes, hasHeatmap }),
    [features, colors, hasCodes, hasHeatmap],
  );
  const shapeSource = useMemo(() => buildShapeSource(hasShapes ? shapes : []), [hasShapes, shapes]);

  return { shownAssets, assetSource, shapeSource };
}
