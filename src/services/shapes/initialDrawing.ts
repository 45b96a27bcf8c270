import { toLngLat } from '@/services/geo/coordinates';
import { createDrawing, createEmptyDrawing, type Drawing } from '@/services/shapes/drawing';
import type { Asset, Shape } from '@/types/records';

const ASSET_ZONE_RADIUS_M = 100;

export interface DrawingSubject {
  mode: 'draw' | 'measure';
  /** The saved shape to edit. */
  shape?: Shape;
  /** The asset to centre a new circle on. */
  asset?: Asset;
}

export function createInitialDrawing({ mode, shape, asset }: DrawingSubject): Drawing {
  if (shape) return createDrawing(shape);
  if (asset)
    return createDrawing({
      kind: 'circle',
      coords: [toLngLat(asset)],
      radiusM: ASSET_ZONE_RADIUS_M,
    });

  return createEmptyDrawing(mode === 'draw' ? 'polygon' : 'line');
}
