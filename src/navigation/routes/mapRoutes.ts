import type { ScreenMap } from '@/navigation/paramLists';

export type MapParamList = {
  Navigate: { assetId: string };
  OfflineAreas: undefined;
  HeatmapExport: undefined;
};

export const MAP_SCREENS: ScreenMap<MapParamList> = {};
