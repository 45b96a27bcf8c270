import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CompassButton } from '@/components/map/CompassButton';
import { LayersSheet } from '@/components/map/LayersSheet';
import { MapButtonGroup } from '@/components/map/MapButtonGroup';
import type { ProjectCamera } from '@/components/map/useProjectCamera';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { MapOptions } from '@/services/map/mapOptions';
import { SPACING } from '@/theme/metrics';

interface MapToolbarsProps {
  camera: ProjectCamera;
  options: MapOptions;
  onOptionsChange: (changes: Partial<MapOptions>) => void;
  /** Status badges, shown between the two toolbars. */
  children: ReactNode;
}

/** Layers on the left and tools on the right. On a short map, each side wraps into a second column. */
export function MapToolbars(props: MapToolbarsProps): ReactNode {
  const { camera, options, onOptionsChange, children } = props;
  const navigation = useAppNavigation();
  const { locationTracker } = useServices();
  const canLocate = useStore(locationTracker.state, ({ permission }) => permission === 'granted');
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);
  const isFollowing = camera.isFollowing && canLocate;

  const openMeasure = (mode: 'draw' | 'measure') =>
    navigation.navigate('Measure', { mode, camera: camera.getCamera() });

  return (
    <View style={styles.row}>
      <View style={styles.badges}>{children}</View>
      <View style={[styles.toolbar, styles.leftToolbar]}>
        <MapButtonGroup
          buttons={[
            { icon: 'layers', label: 'Map layers', onPress: () => setIsLayersSheetOpen(true) },
            {
              icon: 'local-fire-department',
              label: options.hasHeatmap ? 'Hide heatmap' : 'Show heatmap',
              isActive: options.hasHeatmap,
              onPress: () => onOptionsChange({ hasHeatmap: !options.hasHeatmap }),
            },
            {
              icon: 'download-for-offline',
              label: 'Download area',
              onPress: () => navigation.navigate('DownloadArea', { camera: camera.getCamera() }),
            },
          ]}
        />
        <CompassButton
          tracker={camera.tracker}
          onPress={() => camera.moveCamera({ headingDeg: 0 })}
        />
      </View>
      <View style={[styles.toolbar, styles.rightToolbar]}>
        <MapButtonGroup
          buttons={[
            { icon: 'polyline', label: 'Draw', onPress: () => openMeasure('draw') },
            { icon: 'straighten', label: 'Measure', onPress: () => openMeasure('measure') },
          ]}
        />
        <MapButtonGroup
          buttons={[
            {
              icon: canLocate ? 'my-location' : 'location-disabled',
              label: isFollowing ? 'Stop following my position' : 'Follow my position',
              isActive: isFollowing,
              isDisabled: !canLocate,
              onPress: camera.toggleFollowing,
            },
            {
              icon: 'zoom-out-map',
              label: 'Show the whole project',
              isDisabled: !camera.canFitProject,
              onPress: camera.fitProject,
            },
          ]}
        />
      </View>
      {isLayersSheetOpen && (
        <LayersSheet
          options={options}
          onChange={onOptionsChange}
          onClose={() => setIsLayersSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  toolbar: { flex: 1, alignContent: 'flex-start', gap: SPACING.sm, pointerEvents: 'box-none' },
  leftToolbar: { flexWrap: 'wrap' },
  rightToolbar: { flexWrap: 'wrap-reverse' },
  badges: {
    position: 'absolute',
    left: 56,
    right: 56,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
