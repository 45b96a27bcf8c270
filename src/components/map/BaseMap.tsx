import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { createStore } from 'zustand';

import { useAdapters } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useBaseLayer } from '@/hooks/useBaseLayer';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePreferences } from '@/hooks/usePreferences';
import type { Viewport } from '@/services/geo/projection';
import { fitCameraInside } from '@/services/map/viewport';
import type { LngLat, ScreenSize } from '@/types/geo';
import type { BaseLayer, MapCamera, MapViewProps } from '@/types/mapAdapters';

export interface BaseMapProps extends Pick<
  MapViewProps,
  'ref' | 'sources' | 'onPress' | 'onLongPress'
> {
  /** For screen readers. */
  label: string;
  /** A camera, or the positions to fit. It is read once, when the map first has a size. */
  initialView: MapCamera | readonly LngLat[];
  /** Defaults to the user's choice. */
  baseLayer?: BaseLayer;
  isInteractive?: boolean;
  /** The height of whatever covers the bottom edge. Fitted positions and the logo stay above it. */
  bottomInsetPx?: number;
  /** Replaces the default fit of the positions in `initialView`. */
  fitPositions?: (positions: readonly LngLat[], size: ScreenSize) => MapCamera;
  /** Called on the first layout, on a resize and on every camera change. */
  onViewportChange?: (viewport: Viewport, isGesture: boolean) => void;
}

/**
 * The map adapter with the user's theme and base layer. It fills its parent. Offline it falls back
 * to a downloaded base layer, and without a usable token to a plain background.
 */
export function BaseMap({
  label,
  initialView,
  baseLayer,
  isInteractive = true,
  bottomInsetPx = 0,
  fitPositions = (positions, size) => fitCameraInside(positions, size, { bottom: bottomInsetPx }),
  onViewportChange,
  ...viewProps
}: BaseMapProps): ReactNode {
  const { MapView } = useAdapters();
  const { scheme, colors } = useTheme();
  const preferences = usePreferences();
  const isOnline = useIsOnline();
  const [initialCamera, setInitialCamera] = useState<MapCamera | null>(null);
  const [viewportStore] = useState(() => createStore<Viewport | null>(() => null));
  const drawnBaseLayer = useBaseLayer(baseLayer ?? preferences.baseLayer, viewportStore);

  function publishViewport(
    camera: MapCamera,
    { width, height }: ScreenSize,
    isGesture: boolean,
  ): void {
    const viewport = { ...camera, width, height };
    viewportStore.setState(viewport, true);
    onViewportChange?.(viewport, isGesture);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0 || layout.height === 0) return;

    const view = viewportStore.getState() ?? initialView;
    const camera = 'zoom' in view ? view : fitPositions(view, layout);
    if (!initialCamera) setInitialCamera(camera);
    publishViewport(camera, layout, false);
  }

  function handleCameraChange(camera: MapCamera, isGesture: boolean): void {
    const size = viewportStore.getState();
    if (size) publishViewport(camera, size, isGesture);
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={handleLayout}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.surfaceMuted },
        !isInteractive && !viewProps.onPress && styles.static,
      ]}
    >
      {initialCamera && (
        <MapView
          {...viewProps}
          baseLayer={drawnBaseLayer}
          colorScheme={scheme}
          initialCamera={initialCamera}
          isInteractive={isInteractive}
          isOnline={isOnline}
          bottomInsetPx={bottomInsetPx}
          onCameraChange={handleCameraChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The native view consumes touches even with its gestures off, which would block a parent's.
  static: { pointerEvents: 'none' },
});
