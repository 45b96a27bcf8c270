import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { CompassButton } from '@/components/map/CompassButton';
import { LayersSheet } from '@/components/map/LayersSheet';
import { MapButtonGroup } from '@/components/map/MapButtonGroup';
import { MapControlLayout } from '@/components/map/MapControlLayout';
import type { ProjectCamera } from '@/components/map/useProjectCamera';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { MapOptions } from '@/services/map/mapOptions';

interface MapToolbarsProps {
  camera: ProjectCamera;
  options: MapOptions;
  onOptionsChange: (changes: Partial<MapOptions>) => void;
  /** Status badges, shown between the two toolbars. */
  children: ReactNode;
}

/** Layers on the left and tools on the right. */
export function MapToolbars({ children, ...props }: MapToolbarsProps): ReactNode {
  return (
    <MapControlLayout
      left={<LayerButtons {...props} />}
      right={<ToolButtons camera={props.camera} />}
    >
      {children}
    </MapControlLayout>
  );
}

function LayerButtons(props: Omit<MapToolbarsProps, 'children'>): ReactNode {
  const { camera, options, onOptionsChange } = props;
  const navigation = useAppNavigation();
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);

  return (
    <>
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
      {isLayersSheetOpen && (
        <LayersSheet
          options={options}
          onChange={onOptionsChange}
          onClose={() => setIsLayersSheetOpen(false)}
        />
      )}
    </>
  );
}

function ToolButtons({ camera }: { camera: ProjectCamera }): ReactNode {
  const navigation = useAppNavigation();
  const { locationTracker } = useServices();
  const canLocate = useStore(locationTracker.state, ({ permission }) => permission === 'granted');
  const isFollowing = camera.isFollowing && canLocate;

  const openMeasure = (mode: 'draw' | 'measure') =>
    navigation.navigate('Measure', { mode, camera: camera.getCamera() });

  return (
    <>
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
    </>
  );
}
