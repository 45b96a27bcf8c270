import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeatmapFigure } from '@/components/heatmap/HeatmapFigure';
import { HeatmapPickers } from '@/components/heatmap/HeatmapPickers';
import { BaseMap } from '@/components/map/BaseMap';
import { useProjectSources } from '@/components/map/useProjectSources';
import { LimitedViewBanner } from '@/components/project/LimitedViewBanner';
import { Button } from '@/components/shared/Button';
import { useAdapters } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useBaseLayer } from '@/hooks/useBaseLayer';
import { useHeatmap } from '@/hooks/useHeatmap';
import { usePreferences } from '@/hooks/usePreferences';
import { useProjectPositions } from '@/hooks/useProjectPositions';
import { useProjectName } from '@/hooks/useProjectSummary';
import { buildFileName } from '@/services/export/fileName';
import type { RecordFilter } from '@/services/filters/recordFilter';
import type { HeatmapOptions, MapOptions } from '@/services/map/mapOptions';
import { toBoundsRing } from '@/services/map/viewport';
import { ViewportTracker } from '@/services/map/ViewportTracker';
import { SPACING } from '@/theme/metrics';
import type { Bounds } from '@/types/geo';

interface HeatmapExporterProps {
  /** The Map tab's options. Changes made for the export are not stored. */
  mapOptions: MapOptions;
  /** Replaces the dates in `mapOptions`, and limits the assets. */
  filter?: RecordFilter;
  /** The area to frame, north up. Defaults to the whole project. */
  bounds?: Bounds;
}

export function HeatmapExporter({ mapOptions, filter, bounds }: HeatmapExporterProps): ReactNode {
  const { captureView, shareFile } = useAdapters();
  const insets = useSafeAreaInsets();
  const projectName = useProjectName();
  const projectPositions = useProjectPositions();
  const [options, setOptions] = useState<HeatmapOptions>({ ...mapOptions.heatmap, ...filter });
  const [tracker] = useState(() => new ViewportTracker());
  const figureRef = useRef<View>(null);

  const baseLayer = useBaseLayer(usePreferences().baseLayer, tracker.live);
  const heatmap = useHeatmap(options, tracker);
  const { shapeSource, assetSource } = useProjectSources({
    ...mapOptions,
    hasHeatmap: true,
    roundFilter: 'all',
  });

  const share = useAction(async () =>
    shareFile({
      name: buildFileName(projectName, 'heatmap', 'png'),
      mimeType: 'image/png',
      bytes: await captureView(figureRef),
    }),
  );

  return (
    <View style={[styles.body, { paddingBottom: SPACING.md + insets.bottom }]}>
      <View style={styles.preview}>
        <HeatmapPickers heatmap={heatmap} options={options} onChange={setOptions} />
        <HeatmapFigure ref={figureRef} heatmap={heatmap} options={options} baseLayer={baseLayer}>
          <BaseMap
            label="Heatmap preview"
            sources={[shapeSource, heatmap.source, assetSource]}
            initialView={bounds ? toBoundsRing(bounds) : projectPositions}
            onViewportChange={tracker.setViewport}
          />
        </HeatmapFigure>
      </View>
      <LimitedViewBanner />
      <Button
        icon="ios-share"
        label="Share PNG"
        isDisabled={heatmap.scale.sampleCount === 0}
        isLoading={share.isRunning}
        onPress={share.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  preview: { flex: 1 },
});
