import type { Viewport } from '@/services/geo/projection';
import type { OfflineArea } from '@/types/offline';

export function buildViewport(overrides: Partial<Viewport> = {}): Viewport {
  return {
    center: [145.35, -36.42],
    zoom: 15,
    headingDeg: 0,
    width: 400,
    height: 600,
    ...overrides,
  };
}

export function buildArea(overrides: Partial<OfflineArea> = {}): OfflineArea {
  return {
    id: crypto.randomUUID(),
    name: 'Valley orchards',
    bounds: [145.33, -36.44, 145.37, -36.4],
    minZoom: 8,
    maxZoom: 16,
    baseLayer: 'street',
    sizeBytes: 0,
    state: 'ready',
    isOverStorageLimit: false,
    ...overrides,
  };
}
