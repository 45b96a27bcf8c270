import type { Feature } from 'geojson';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { projectPosition } from '@/services/geo/projection';
import type { LngLat } from '@/types/geo';
import type { MapAdapters, MapCamera, MapPress, MapViewProps } from '@/types/mapAdapters';
import { recordSystemCall, type FakeDevice } from '@dev/fakes/device';
import { createFakeMapService } from '@dev/fakes/map/mapService';

/**
 * For Jest. Tests read a map's props, and fire its events, through the `map-view` test id.
 * A query finds the point features around the position of the last press, at the initial zoom.
 */
export function createFakeMapAdapters(device: FakeDevice): MapAdapters {
  function FakeMapView({ ref, ...props }: MapViewProps): ReactNode {
    const pressedPosition = useRef(props.initialCamera.center);

    useImperativeHandle(ref, () => ({
      moveCamera: (camera) => recordSystemCall(device, `moveCamera:${JSON.stringify(camera)}`),
      async queryFeatures(_point, radiusPx, layerIds) {
        const camera = { ...props.initialCamera, center: pressedPosition.current };
        return props.sources
          .filter(({ layers }) => layers.some(({ id }) => layerIds.includes(id)))
          .flatMap(({ data }) => data.features)
          .filter((feature) => isNearCenter(feature, camera, radiusPx));
      },
    }));

    function handlePress(press: MapPress): void {
      pressedPosition.current = press.position;
      props.onPress?.(press);
    }

    const viewProps = { ...props, onPress: props.onPress && handlePress };
    return <View testID="map-view" {...viewProps} />;
  }

  return { MapView: FakeMapView, ...createFakeMapService(device) };
}

function isNearCenter({ geometry }: Feature, camera: MapCamera, radiusPx: number): boolean {
  if (geometry.type !== 'Point') return false;

  const viewport = { ...camera, width: 0, height: 0 };
  const { x, y } = projectPosition(geometry.coordinates as LngLat, viewport);
  return Math.hypot(x, y) <= radiusPx;
}
