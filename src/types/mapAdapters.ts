import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType, Ref } from 'react';

import type { ColorScheme } from '@/theme/colors';
import type { LngLat, ScreenPoint } from '@/types/geo';

export type BaseLayer = 'satellite' | 'street' | 'terrain' | 'monochrome';

export interface MapCamera {
  center: LngLat;
  zoom: number;
  headingDeg: number;
}

/** A layer of the Mapbox style specification, without its `source`. */
export interface MapLayer {
  id: string;
  type: 'circle' | 'fill' | 'heatmap' | 'line' | 'symbol';
  filter?: unknown[];
  minzoom?: number;
  layout?: Record<string, unknown>;
  paint?: Record<string, unknown>;
}

/** Views compare `data` and `layers` by identity, so memoise both. */
export interface MapSource {
  id: string;
  data: FeatureCollection;
  cluster?: { radius: number; maxZoom: number };
  layers: readonly MapLayer[];
}

export interface MapPress {
  position: LngLat;
  point: ScreenPoint;
}

export interface MapHandle {
  moveCamera(camera: Partial<MapCamera>, durationMs: number): void;
  queryFeatures(point: ScreenPoint, radiusPx: number, layerIds: string[]): Promise<Feature[]>;
  /** Returns the URI of a PNG of the map. */
  takeSnapshot(): Promise<string>;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  /** Null draws a plain background. */
  baseLayer: BaseLayer | null;
  colorScheme: ColorScheme;
  /** Drawn in order, the last on top. Keep the list fixed, and hide a source by emptying its data. */
  sources: readonly MapSource[];
  initialCamera: MapCamera;
  /** False turns off panning, zooming and rotating. */
  isInteractive: boolean;
  onPress?: (press: MapPress) => void;
  onLongPress?: (press: MapPress) => void;
  onCameraChange?: (camera: MapCamera, isGesture: boolean) => void;
}

export interface MapAdapters {
  MapView: ComponentType<MapViewProps>;
}
