import type { ScreenMap } from '@/navigation/paramLists';
import { AssetDetailScreen } from '@/screens/AssetDetailScreen';
import { AssetFormScreen } from '@/screens/AssetFormScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { MoveSampleScreen } from '@/screens/MoveSampleScreen';
import { RecentlyDeletedScreen } from '@/screens/RecentlyDeletedScreen';
import { SampleDetailScreen } from '@/screens/SampleDetailScreen';
import { SampleFormScreen } from '@/screens/SampleFormScreen';
import type { LngLat } from '@/types/geo';

export type RecordParamList = {
  AssetDetail: { assetId: string };
  /**
   * Edits `assetId`, continues the new asset of `draftId`, or creates an asset at `position` or,
   * without one, at the GPS position.
   */
  AssetForm: { assetId?: string; draftId?: string; position?: LngLat; code?: string };
  SampleDetail: { sampleId: string };
  /** Edits `sampleId`, or creates a sample. */
  SampleForm: { assetId: string; sampleId?: string; isFromScan?: boolean };
  MoveSample: { sampleId: string };
  History: { recordId: string };
  RecentlyDeleted: undefined;
};

export const RECORD_SCREENS: ScreenMap<RecordParamList> = {
  AssetDetail: AssetDetailScreen,
  AssetForm: AssetFormScreen,
  History: HistoryScreen,
  MoveSample: MoveSampleScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
  SampleDetail: SampleDetailScreen,
  SampleForm: SampleFormScreen,
};
