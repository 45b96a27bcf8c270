import type { Bounds } from '@/types/geo';
import type { BaseLayer } from '@/types/mapAdapters';

export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

export interface AreaCoverage extends ZoomRange {
  bounds: Bounds;
  /** Downloaded in its light and its dark style. */
  baseLayer: BaseLayer;
}

export interface OfflineArea extends AreaCoverage {
  id: string;
  name: string;
  sizeBytes: number;
  state: 'queued' | 'downloading' | 'ready' | 'failed';
  /** True if the download failed because it outgrew the storage limit. */
  isOverStorageLimit: boolean;
}
