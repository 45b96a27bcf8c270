import { Camera, MapView } from '@rnmapbox/maps';
import type { Feature, Point, Position } from 'geojson';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MapboxSource } from '@/adapters/map/MapboxSource';
import { getStyleUrl } from '@/adapters/map/styleUrls';
import { wrapLongitude } from '@/services/geo/coordinates';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import type { LngLat } from '@/types/geo';
import type { MapCamera, MapPress, MapViewProps } from '@/types/mapAdapters';

export function MapboxView({ ref, ...props }: MapViewProps): ReactNode {
  const {
    baseLayer,
    colorScheme,
    sources,
    initialCamera,
    isInteractive,
    onPress,
    onLongPress,
    onCameraChange,
  } = props;
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef<Camera>(null);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, durationMs) =>
      cameraRef.current?.setCamera({
        ...toCameraStop(camera),
        animationMode: 'easeTo',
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

    async takeSnapshot() {
      if (!mapRef.current) throw new Error('mapRef is null: the map is not mounted');
      return mapRef.current.takeSnap(true);
    },
  }));

  const backgroundColor = (colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS).surfaceMuted;
  const plainStyle = {
    version: 8,
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
    ],
  };

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      {...(baseLayer
        ? { styleURL: getStyleUrl(baseLayer, colorScheme) }
        : { styleJSON: JSON.stringify(plainStyle) })}
      projection="mercator"
      surfaceView={false}
      scaleBarEnabled={false}
      pitchEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={isInteractive}
      onPress={(feature) => onPress?.(toMapPress(feature))}
      onLongPress={(feature) => onLongPress?.(toMapPress(feature))}
      onCameraChanged={({ properties: { center, zoom, heading }, gestures }) =>
        onCameraChange?.(
          { center: toPosition(center), zoom, headingDeg: heading },
          gestures.isGestureActive,
        )
      }
    >
      <Camera ref={cameraRef} defaultSettings={toCameraStop(initialCamera)} />
      {sources.map((source) => (
        <MapboxSource key={source.id} {...source} />
      ))}
    </MapView>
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
