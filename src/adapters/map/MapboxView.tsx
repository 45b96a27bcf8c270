import { Camera, MapView, type MapState } from '@rnmapbox/maps';
import type { Feature, Point, Position } from 'geojson';
import {
  Fragment,
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';

import { DarkThemeLayers } from '@/adapters/map/DarkThemeLayers';
import { MapboxSource } from '@/adapters/map/MapboxSource';
import { useMapboxStyle } from '@/adapters/map/useMapboxStyle';
import { wrapLongitude } from '@/services/geo/coordinates';
import type { LngLat } from '@/types/geo';
import type { MapCamera, MapPress, MapViewProps } from '@/types/mapAdapters';

const ORNAMENT_MARGIN_PX = 8;
const LOGO_WIDTH_PX = 88;

export function MapboxView({ ref, ...props }: MapViewProps): ReactNode {
  const { sources, initialCamera, isInteractive, onPress, onLongPress } = props;
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef<Camera>(null);
  const styleProps = useMapboxStyle(props);
  const handleCameraChanged = useCameraHandler(props.onCameraChange);
  const defaultSettings = useMemo(() => toCameraStop(initialCamera), [initialCamera]);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, durationMs) =>
      cameraRef.current?.setCamera({
        ...toCameraStop(camera),
        animationMode: durationMs > 0 ? 'easeTo' : 'none',
        animationDuration: durationMs,
      }),

    async queryFeatures({ x, y }, radiusPx, layerIds) {
      const result = await mapRef.current?.queryRenderedFeaturesInRect(
        [y - radiusPx, x - radiusPx, y + radiusPx, x + radiusPx],
        [],
        layerIds,
      );
      return result?.features ?? [];
    },
  }));

  const hasBaseStyle = styleProps.styleURL !== undefined;
  const darkBaseLayer = hasBaseStyle && props.colorScheme === 'dark' ? props.baseLayer : null;
  // Android reads ornament margins as integers.
  const ornamentBottom = Math.round(props.bottomInsetPx) + ORNAMENT_MARGIN_PX;
  // Mapbox stacks layers in the order of mounting and reads cluster options once, so any change
  // of structure has to mount every source again.
  const structureKey = JSON.stringify([
    hasBaseStyle,
    darkBaseLayer,
    sources.map(({ id, cluster, layers }) => [id, cluster, layers.map((layer) => layer.id)]),
  ]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      {...styleProps}
      projection="mercator"
      // A SurfaceView ignores rounded corners and is missing from a view capture.
      surfaceView={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN_PX }}
      attributionPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN_PX + LOGO_WIDTH_PX }}
      pitchEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={isInteractive}
      onPress={(feature) => onPress?.(toMapPress(feature))}
      onLongPress={(feature) => onLongPress?.(toMapPress(feature))}
      onCameraChanged={handleCameraChanged}
    >
      <Camera ref={cameraRef} defaultSettings={defaultSettings} />
      <Fragment key={structureKey}>
        <DarkThemeLayers baseLayer={darkBaseLayer} />
        {sources.map((source) => (
          <MapboxSource key={source.id} {...source} hasGlyphs={hasBaseStyle} />
        ))}
      </Fragment>
    </MapView>
  );
}

/** Returns a stable handler, because each new `onCameraChanged` costs a native call. */
function useCameraHandler(
  onCameraChange: MapViewProps['onCameraChange'],
): (state: MapState) => void {
  const latestListener = useRef(onCameraChange);
  useLayoutEffect(() => {
    latestListener.current = onCameraChange;
  });

  return useCallback(
    ({ properties: { center, zoom, heading }, gestures }) =>
      latestListener.current?.(
        { center: toPosition(center), zoom, headingDeg: heading },
        gestures.isGestureActive,
      ),
    [],
  );
}

function toCameraStop({ center, zoom, headingDeg }: Partial<MapCamera>): {
  centerCoordinate?: LngLat;
  zoomLevel?: number;
  heading?: number;
} {
  return { centerCoordinate: center, zoomLevel: zoom, heading: headingDeg };
}

function toMapPress({
  geometry,
  properties,
}: Feature<Point, { screenPointX: number; screenPointY: number }>): MapPress {
  return {
    position: toPosition(geometry.coordinates),
    point: { x: properties.screenPointX, y: properties.screenPointY },
  };
}

function toPosition([lng = 0, lat = 0]: Position): LngLat {
  return [wrapLongitude(lng), lat];
}
