import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BaseMap } from '@/components/map/BaseMap';
import { MapButtonGroup } from '@/components/map/MapButtonGroup';
import { MAP_PANEL_OVERLAP_PX } from '@/components/map/MapPanel';
import { useTheme } from '@/contexts/ThemeContext';
import { useAssetDots } from '@/hooks/useAssetDots';
import { useMapCamera } from '@/hooks/useMapCamera';
import { toLngLat } from '@/services/geo/coordinates';
import { buildPointSource } from '@/services/map/pointSource';
import { buildUserLocationSource } from '@/services/map/userLocationSource';
import { fitCameraInside } from '@/services/map/viewport';
import { buildRouteSource } from '@/services/navigate/routeSource';
import { SPACING } from '@/theme/metrics';
import type { LocationFix } from '@/types/locationAdapters';
import type { MapHandle } from '@/types/mapAdapters';
import type { Asset } from '@/types/records';

const DESTINATION_RADIUS_PX = 12;
/** The top inset is the instruction card. */
const ROUTE_INSETS = { top: 90, bottom: MAP_PANEL_OVERLAP_PX, horizontal: SPACING.xl };

interface RouteMapProps {
  asset: Asset;
  fix: LocationFix | null;
  /** Drawn over the top of the map. */
  children: ReactNode;
}

/** Keeps the user and the asset in view until the user moves the map. */
export function RouteMap({ asset, fix, children }: RouteMapProps): ReactNode {
  const { colors } = useTheme();
  const mapRef = useRef<MapHandle>(null);
  const { tracker, moveCamera } = useMapCamera(mapRef);
  const width = useStore(tracker.live, (viewport) => viewport?.width);
  const height = useStore(tracker.live, (viewport) => viewport?.height);
  const [isFollowing, setIsFollowing] = useState(true);

  const endpoints = useMemo(() => (fix ? [asset, fix] : [asset]).map(toLngLat), [asset, fix]);
  const assetSource = useAssetDots();
  const sources = useMemo(
    () => [
      assetSource,
      buildRouteSource(fix && toLngLat(fix), toLngLat(asset), colors),
      buildPointSource('destination', [{ ...asset, color: colors.accent }], DESTINATION_RADIUS_PX),
      buildUserLocationSource(fix),
    ],
    [assetSource, asset, fix, colors],
  );

  useEffect(() => {
    if (isFollowing && width && height)
      moveCamera(fitCameraInside(endpoints, { width, height }, ROUTE_INSETS));
  }, [isFollowing, endpoints, width, height, moveCamera]);

  return (
    <View style={styles.map}>
      <BaseMap
        ref={mapRef}
        label="Route map"
        sources={sources}
        initialView={endpoints}
        bottomInsetPx={MAP_PANEL_OVERLAP_PX}
        onViewportChange={(viewport, isGesture) => {
          tracker.setViewport(viewport);
          if (isGesture && isFollowing) setIsFollowing(false);
        }}
      />
      {children}
      {!isFollowing && (
        <View style={styles.recenter}>
          <MapButtonGroup
            buttons={[
              {
                icon: 'zoom-out-map',
                label: 'Show the whole route',
                onPress: () => setIsFollowing(true),
              },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, padding: SPACING.md },
  recenter: { position: 'absolute', right: SPACING.md, bottom: MAP_PANEL_OVERLAP_PX + SPACING.md },
});
