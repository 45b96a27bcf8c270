import { useImperativeHandle, type ReactNode } from 'react';
import { View } from 'react-native';

import type { MapAdapters, MapViewProps } from '@/types/mapAdapters';
import { recordSystemCall, type FakeDevice } from '@dev/fakes/device';

/** For Jest. Tests read a map's props, and fire its events, through the `map-view` test id. */
export function createFakeMapAdapters(device: FakeDevice): MapAdapters {
  function FakeMapView({ ref, ...props }: MapViewProps): ReactNode {
    useImperativeHandle(ref, () => ({
      moveCamera: (camera) => recordSystemCall(device, `moveCamera:${JSON.stringify(camera)}`),
      queryFeatures: async () => [],
      takeSnapshot: async () => 'file:///map.png',
    }));

    return <View testID="map-view" {...props} />;
  }

  return { MapView: FakeMapView };
}
