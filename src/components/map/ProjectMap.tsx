import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeatmapCard } from '@/components/heatmap/HeatmapCard';
import { EmptyMapCard } from '@/components/map/EmptyMapCard';
import { LocatedMap } from '@/components/map/LocatedMap';
import { MapFooter } from '@/components/map/MapFooter';
import { MapToolbars } from '@/components/map/MapToolbars';
import { OfflineBadges } from '@/components/map/OfflineBadges';
import { RoundFilterChip } from '@/components/map/RoundFilterChip';
import { ScaleBar } from '@/components/map/ScaleBar';
import { UnfinishedDrawingCard } from '@/components/map/UnfinishedDrawingCard';
import { useMapOptions } from '@/components/map/useMapOptions';
import { useMapTap } from '@/components/map/useMapTap';
import { useProjectCamera } from '@/components/map/useProjectCamera';
import { useProjectSources } from '@/components/map/useProjectSources';
import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { useAdapters } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHeatmap } from '@/hooks/useHeatmap';
import { useProjectPositions } from '@/hooks/useProjectPositions';
import { usePermission, useProjectSummary } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { hasLimitedView } from '@/services/access/permissions';
import { FIT_PADDING_PX } from '@/services/geo/projection';
import { fitProjectCamera } from '@/services/map/fitProjectCamera';
import type { StoredMapState } from '@/services/map/mapOptions';
import { getViewportBounds } from '@/services/map/viewport';
import { FLOATING_SHADOW, RADIUS, SIZE, SPACING } from '@/theme/metrics';
import type { MapHandle, MapPress } from '@/types/mapAdapters';

const LOGO_CLEARANCE_PX = 24;

export function ProjectMap({ storedState }: { storedState: StoredMapState }): ReactNode {
  const navigation = useAppNavigation();
  const { playHaptic } = useAdapters();
  const canCreate = usePermission('create');
  const { membership } = useProjectSummary();
  const hasAssets = useRecords((records) => records.getAssets().length > 0);
  const projectPositions = useProjectPositions();
  const { chosenOptions, options, isAwaitingSamples, updateOptions } = useMapOptions(
    storedState.options,
  );
  const [cardHeightPx, setCardHeightPx] = useState(0);

  const mapRef = useRef<MapHandle>(null);
  const coveredHeightPx = options.hasHeatmap ? Math.max(SIZE.control, cardHeightPx) : SIZE.control;
  const camera = useProjectCamera(mapRef, storedState.camera, projectPositions, coveredHeightPx);
  const { handlePress, choiceSheet } = useMapTap(mapRef, camera);
  const { shownAssets, assetSource, shapeSource } = useProjectSources(options);
  const heatmap = useHeatmap(options.heatmap, camera.tracker, options.hasHeatmap);
  const hasCard = options.hasHeatmap || !hasAssets;

  function handleLongPress({ position }: MapPress): void {
    playHaptic('tap');
    navigation.navigate('AssetForm', { position });
  }

  function openHeatmapExport(): void {
    const viewport = camera.tracker.live.getState();
    if (!viewport) return;

    // The export adds this padding back when it fits the bounds.
    const insets = {
      top: FIT_PADDING_PX,
      horizontal: FIT_PADDING_PX,
      bottom: coveredHeightPx + FIT_PADDING_PX,
    };
    navigation.navigate('HeatmapExport', { bounds: getViewportBounds(viewport, insets) });
  }

  return (
    <>
      <View style={styles.map}>
        <LocatedMap
          ref={mapRef}
          label="Project map"
          sources={[shapeSource, heatmap.source, assetSource]}
          initialView={storedState.camera.value ?? projectPositions}
          bottomInsetPx={hasCard ? cardHeightPx + SPACING.md : 0}
          fitPositions={(positions, size) => fitProjectCamera(positions, size, coveredHeightPx)}
          onPress={handlePress}
          onLongPress={canCreate ? handleLongPress : undefined}
          onViewportChange={camera.handleViewportChange}
        />
        <MapToolbars camera={camera} options={chosenOptions} onOptionsChange={updateOptions}>
          {isAwaitingSamples && <Badge tone="info" icon="hourglass-top" label="Loading samples…" />}
          <OfflineBadges tracker={camera.tracker} />
          {hasLimitedView(membership) && (
            <Badge tone="info" icon="visibility" label="Limited view" />
          )}
          <RoundFilterChip
            filter={options.roundFilter}
            remainingCount={shownAssets.length}
            onClear={() => updateOptions({ roundFilter: 'all' })}
          />
          <UnfinishedDrawingCard />
        </MapToolbars>
        <View style={styles.actionRow}>
          <View style={styles.scale}>
            <ScaleBar tracker={camera.tracker} />
          </View>
          {canCreate && !options.hasHeatmap && (
            <Button
              variant="accent"
              icon="add-location-alt"
              label="Add asset"
              onPress={() => navigation.navigate('AssetForm', {})}
              style={styles.addButton}
            />
          )}
        </View>
        {hasCard && (
          <View
            onLayout={({ nativeEvent }) => setCardHeightPx(nativeEvent.layout.height)}
            style={styles.card}
          >
            {options.hasHeatmap ? (
              <HeatmapCard
                heatmap={heatmap}
                options={options.heatmap}
                onChange={(heatmapOptions) => updateOptions({ heatmap: heatmapOptions })}
                onExport={openHeatmapExport}
              />
            ) : (
              <EmptyMapCard />
            )}
          </View>
        )}
      </View>
      <MapFooter assets={shownAssets} />
      {choiceSheet}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, padding: SPACING.md, overflow: 'hidden' },
  actionRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  scale: { marginLeft: -SPACING.xs, marginBottom: LOGO_CLEARANCE_PX, pointerEvents: 'none' },
  addButton: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
  card: { marginTop: SPACING.md },
});
