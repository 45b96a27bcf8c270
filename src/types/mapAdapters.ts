import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType, Ref } from 'react';

import type { ColorScheme } from '@/theme/colors';
import type { Bounds, LngLat, ScreenPoint } from '@/types/geo';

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
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  /** Null draws a plain background. */
  baseLayer: BaseLayer | null;
  colorScheme: ColorScheme;
  /** Drawn in order, the last on top. Adding or removing a source or a layer reloads them all. */
  sources: readonly MapSource[];
  initialCamera: MapCamera;
  /** False turns off panning, zooming and rotating. */
  isInteractive: boolean;
  isOnline: boolean;
  /** The height of whatever covers the map's bottom edge. The logo and attribution stay above it. */
  bottomInsetPx: number;
  onPress?: (press: MapPress) => void;
  onLongPress?: (press: MapPress) => void;
  onCameraChange?: (camera: MapCamera, isGesture: boolean) => void;
}

export interface OfflinePackDefinition {
  name: string;
  styleId: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export interface DownloadProgress {
  /** From 0 to 1. */
  fraction: number;
  sizeBytes: number;
}

export interface OfflinePacks {
  /** Creates the pack, or resumes it if it exists. Rejects on a failure and when `signal` aborts. */
  downloadPack(
    definition: OfflinePackDefinition,
    onProgress: (progress: DownloadProgress) => void,
    signal: AbortSignal,
  ): Promise<void>;
  /** Also ends the pack's download. An unknown `name` is ignored. */
  deletePack(name: string): Promise<void>;
}

export interface MapAdapters {
  MapView: ComponentType<MapViewProps>;
  offlinePacks: OfflinePacks;
  /** Resolves to `unknown` if the map service gives no clear answer. */
  checkMapToken(token: string): Promise<'accepted' | 'rejected' | 'unknown'>;
}
