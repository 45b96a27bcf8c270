import type { UnitSystem } from '@/types/geo';
import type { BaseLayer } from '@/types/mapAdapters';

export interface Preferences {
  theme: 'light' | 'dark' | 'system';
  units: UnitSystem;
  baseLayer: BaseLayer;
  afterScan: 'openAsset' | 'addSample';
}

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  units: 'metric',
  baseLayer: 'street',
  afterScan: 'openAsset',
};
