import { STORAGE_KEYS } from '@/constants/storageKeys';
import { ALL_DATES, type DateRange } from '@/services/filters/dateRange';
import type { AssetFilter } from '@/services/filters/recordFilter';
import type { RoundFilter } from '@/services/map/roundProgress';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { PersistedValue } from '@/services/storage/PersistedValue';
import type { MapCamera } from '@/types/mapAdapters';

export interface HeatmapOptions {
  /** Null weights by sample density. Until the user chooses, the first number field is used. */
  fieldId?: string | null;
  dateRange: DateRange;
  /** Set only for an export. */
  assets?: AssetFilter;
}

export interface MapOptions {
  hasCodes: boolean;
  hasShapes: boolean;
  roundFilter: RoundFilter;
  hasHeatmap: boolean;
  heatmap: HeatmapOptions;
}

/** What a project's map remembers on this device. */
export interface StoredMapState {
  options: PersistedValue<MapOptions>;
  /** Null until the camera first moves. */
  camera: PersistedValue<MapCamera | null>;
}

const DEFAULT_OPTIONS: MapOptions = {
  hasCodes: true,
  hasShapes: true,
  roundFilter: 'all',
  hasHeatmap: false,
  heatmap: { dateRange: ALL_DATES },
};

export async function loadMapState(projectStorage: EncryptedStorage): Promise<StoredMapState> {
  const [options, camera] = await Promise.all([
    PersistedValue.load(projectStorage, STORAGE_KEYS.mapOptions, DEFAULT_OPTIONS),
    PersistedValue.load<MapCamera | null>(projectStorage, STORAGE_KEYS.mapCamera, null),
  ]);
  return { options, camera };
}
