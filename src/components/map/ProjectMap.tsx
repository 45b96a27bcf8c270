import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HeatmapCard } from '@/components/heatmap/HeatmapCard';
import { EmptyMapCard } from '@/components/map/EmptyMapCard';
import { LocatedMap } from '@/components/map/LocatedMap';
import { MapFooter } from '@/components/map/MapFooter';
import { MapToolbars } from '@/components/map/MapToolbars';
import { OfflineBadges } from '@/components/map/OfflineBadges';
import { RoundFilterChip } from '@/components/map/RoundFilterChip';
import { ScaleBar } from '@/components/map/ScaleBar';
import { UnfinishedDrawingCard } from '@/components/map/UnfinishedDrawingCard';
import { useMapTap } from '@/components/map/useMapTap';
import { useProjectCamera } from '@/components/map/useProjectCamera';
import { useProjectSources } from '@/components/map/useProjectSources';
import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { useAdapters } from '@/contexts/ServicesContext';
import { useErrorToast } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHeatmap } from '@/hooks/useHeatmap';
import { useProjectPositions } from '@/hooks/useProjectPositions';
import { usePermission, useProjectSummary } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { hasLimitedView } from '@/services/access/permissions';
import type { MapOptions, StoredMapState } from '@/services/map/mapOptions';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/theme/metrics';
import type { MapHandle, MapPress } from '@/types/mapAdapters';

const LOGO_CLEARANCE_PX = 24;

export function ProjectMap({ storedState }: { storedState: StoredMapState }): ReactNode {
  const navigation = useAppNavigation();
  const { playHaptic } = useAdapters();
  const showError = useErrorToast();
  const canCreate = usePermission('create');
  const { membership } = useProjectSummary();
  const hasAssets = useRecords((records) => records.getAssets().length > 0);
  const projectPositions = useProjectPositions();
  const options = useStore(storedState.options.store);
  const [cardHeightPx, setCardHeightPx] = useState(0);

  const mapRef = useRef<MapHandle>(null);
  const camera = useProjectCamera(mapRef, storedState.camera, projectPositions);
  const { handlePress, choiceSheet } = useMapTap(mapRef, camera);
  const { shownAssets, assetSource, shapeSource } = useProjectSources(options);
  const heatmap = useHeatmap(options.heatmap, camera.tracker, options.hasHeatmap);
  const hasCard = options.hasHeatmap || !hasAssets;

  function updateOptions(changes: Partial<MapOptions>): void {
    storedState.options.updateValue((value) => ({ ...value, ...changes })).catch(showError);
  }

  function handleLongPress({ position }: MapPress): void {
    playHaptic('tap');
    navigation.navigate('AssetForm', { position });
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
          onPress={handlePress}
          onLongPress={canCreate ? handleLongPress : undefined}
          onViewportChange={camera.handleViewportChange}
        />
        <MapToolbars camera={camera} options={options} onOptionsChange={updateOptions}>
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
                onExport={() =>
                  navigation.navigate('HeatmapExport', { camera: camera.getCamera() })
                }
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
