import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BaseLayerPicker } from '@/components/map/BaseLayerPicker';
import { LocatedMap } from '@/components/map/LocatedMap';
import { MAP_PANEL_OVERLAP_PX, MapPanel } from '@/components/map/MapPanel';
import { MapTokenBanner } from '@/components/map/MapTokenBanner';
import { AreaFrame } from '@/components/offline/AreaFrame';
import { useAreaForm } from '@/components/offline/useAreaForm';
import { ZoomRangeSlider } from '@/components/offline/ZoomRangeSlider';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { FieldLabel } from '@/components/shared/FieldLabel';
import { Screen } from '@/components/shared/Screen';
import { Sheet } from '@/components/shared/Sheet';
import { StatRow } from '@/components/shared/StatRow';
import { TextField } from '@/components/shared/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useAssetDots } from '@/hooks/useAssetDots';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePreferences } from '@/hooks/usePreferences';
import { useProjectPositions } from '@/hooks/useProjectPositions';
import { toLngLat } from '@/services/geo/coordinates';
import type { Viewport } from '@/services/geo/projection';
import { BASE_LAYER_LABELS } from '@/services/map/baseLayers';
import { ViewportTracker } from '@/services/map/ViewportTracker';
import { describeZoomRange } from '@/services/offline/describeArea';

export function DownloadAreaScreen(): ReactNode {
  const params = useRouteParams<'DownloadArea'>();
  const navigation = useAppNavigation();
  const { baseLayer } = usePreferences();
  const isOnline = useIsOnline();
  const assetSource = useAssetDots();
  const projectPositions = useProjectPositions();
  const fix = useServices().locationTracker.findFreshFix();
  const positions = projectPositions.length === 0 && fix ? [toLngLat(fix)] : projectPositions;

  const [tracker] = useState(() => new ViewportTracker());
  const [isEditingName, setIsEditingName] = useState(false);
  const [isLayerSheetOpen, setIsLayerSheetOpen] = useState(false);
  const [statsHeightPx, setStatsHeightPx] = useState(0);
  const area = useAreaForm(tracker, () => navigation.popTo('OfflineAreas'));

  // The keyboard shrinks the map, which must not shrink the area that the user framed.
  function handleViewportChange(viewport: Viewport, isGesture: boolean): void {
    if (!isEditingName) tracker.setViewport(viewport);
    else if (isGesture) Keyboard.dismiss();
  }

  return (
    <Screen
      title="Download an area"
      subtitle="Move the map to frame it"
      leading="close"
      actions={[{ icon: 'layers', label: 'Base layer', onPress: () => setIsLayerSheetOpen(true) }]}
      isScrollable={false}
    >
      <View style={styles.map}>
        <LocatedMap
          label="Area to download"
          sources={[assetSource]}
          initialView={params?.camera ?? positions}
          bottomInsetPx={MAP_PANEL_OVERLAP_PX}
          onViewportChange={handleViewportChange}
        />
        <AreaFrame>
          <MapTokenBanner />
          {area.limitMessage && <Banner tone="danger" message={area.limitMessage} />}
          {!isOnline && (
            <Banner
              tone="warning"
              icon="wifi-off"
              message="The download starts when you are back online."
            />
          )}
        </AreaFrame>
      </View>
      <MapPanel
        footer={
          <Button
            variant="accent"
            icon="download"
            label={`Download ${BASE_LAYER_LABELS[baseLayer]} map`}
            isDisabled={!area.canDownload}
            isLoading={area.form.isSubmitting}
            onPress={area.form.submit}
          />
        }
      >
        {area.form.submitError && <Banner tone="danger" message={area.form.submitError} />}
        <TextField
          label="Name"
          {...area.form.getTextProps('name')}
          selectTextOnFocus
          returnKeyType="done"
          onFocus={() => setIsEditingName(true)}
          onBlur={() => setIsEditingName(false)}
        />
        <View>
          <FieldLabel label="Detail" detail={describeZoomRange(area.zoomRange)} />
          <ZoomRangeSlider value={area.zoomRange} onChange={area.setZoomRange} />
        </View>
        {/* Never shrinks: wrapping resizes the frame, which changes the figures and could loop. */}
        <View
          onLayout={({ nativeEvent }) => setStatsHeightPx(Math.floor(nativeEvent.layout.height))}
          style={{ minHeight: statsHeightPx }}
        >
          <StatRow stats={area.stats} />
        </View>
      </MapPanel>
      {isLayerSheetOpen && (
        <Sheet title="Base layer" onClose={() => setIsLayerSheetOpen(false)}>
          <BaseLayerPicker />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
