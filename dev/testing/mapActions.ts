import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Feature } from 'geojson';

import type { LngLat } from '@/types/geo';
import type { MapViewProps } from '@/types/mapAdapters';

/** Waits for the map with this label and gives it a size, without which it does not mount. */
export async function layOutMap(label: string): Promise<void> {
  const nativeEvent = { layout: { width: 400, height: 600 } };
  fireEvent(await screen.findByLabelText(label), 'layout', { nativeEvent });
}

export function getMapProps(): MapViewProps {
  return screen.getByTestId('map-view').props as MapViewProps;
}

export function listMapFeatures(sourceId: string): Feature[] {
  return getMapProps().sources.find(({ id }) => id === sourceId)?.data.features ?? [];
}

export async function pressMap(
  position: LngLat,
  handler: 'onPress' | 'onLongPress' = 'onPress',
): Promise<void> {
  await act(async () => getMapProps()[handler]?.({ position, point: { x: 0, y: 0 } }));
}

export async function panMap(center: LngLat, zoom: number): Promise<void> {
  await act(async () => getMapProps().onCameraChange?.({ center, zoom, headingDeg: 0 }, true));
}
