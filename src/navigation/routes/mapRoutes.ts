import type { ScreenMap } from '@/navigation/paramLists';
import { DownloadAreaScreen } from '@/screens/DownloadAreaScreen';
import { HeatmapExportScreen } from '@/screens/HeatmapExportScreen';
import { NavigateScreen } from '@/screens/NavigateScreen';
import { OfflineAreaMapScreen } from '@/screens/OfflineAreaMapScreen';
import { OfflineAreasScreen } from '@/screens/OfflineAreasScreen';
import type { RecordFilter } from '@/services/filters/recordFilter';
import type { Bounds } from '@/types/geo';
import type { MapCamera } from '@/types/mapAdapters';
import type { OfflineArea } from '@/types/offline';

/** Without `camera` or `bounds`, a screen's map opens fitted to the project. */
export type MapParamList = {
  Navigate: { assetId: string };
  OfflineAreas: undefined;
  OfflineAreaMap: { area: OfflineArea };
  DownloadArea: { camera?: MapCamera } | undefined;
  HeatmapExport: { bounds?: Bounds; filter?: RecordFilter } | undefined;
};

export const MAP_SCREENS: ScreenMap<MapParamList> = {
  Navigate: NavigateScreen,
  OfflineAreas: OfflineAreasScreen,
  OfflineAreaMap: OfflineAreaMapScreen,
  DownloadArea: DownloadAreaScreen,
  HeatmapExport: HeatmapExportScreen,
};
