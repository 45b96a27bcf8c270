import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useAdapters } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { usePreferences } from '@/hooks/usePreferences';
import { fitCamera, type Viewport } from '@/services/geo/projection';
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
  /** Called on the first layout, on a resize and on every camera change. */
  onViewportChange?: (viewport: Viewport, isGesture: boolean) => void;
}

/** The map adapter with the user's theme and base layer. It fills its parent. */
export function BaseMap({
  label,
  initialView,
  baseLayer,
  isInteractive = true,
  onViewportChange,
  ...viewProps
}: BaseMapProps): ReactNode {
  const { MapView } = useAdapters();
  const { scheme, colors } = useTheme();
  const preferences = usePreferences();
  const [initialCamera, setInitialCamera] = useState<MapCamera | null>(null);
  const viewport = useRef<Viewport | null>(null);

  function publishViewport(
    camera: MapCamera,
    { width, height }: ScreenSize,
    isGesture: boolean,
  ): void {
    viewport.current = { ...camera, width, height };
    onViewportChange?.(viewport.current, isGesture);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0 || layout.height === 0) return;

    const camera =
      viewport.current ?? ('zoom' in initialView ? initialView : fitCamera(initialView, layout));
    if (!initialCamera) setInitialCamera(camera);
    publishViewport(camera, layout, false);
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.surfaceMuted }]}
    >
      {initialCamera && (
        <MapView
          {...viewProps}
          baseLayer={baseLayer ?? preferences.baseLayer}
          colorScheme={scheme}
          initialCamera={initialCamera}
          isInteractive={isInteractive}
          onCameraChange={(camera, isGesture) =>
            viewport.current && publishViewport(camera, viewport.current, isGesture)
          }
        />
      )}
    </View>
  );
}
