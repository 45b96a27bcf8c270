import type { ScreenMap } from '@/navigation/paramLists';
import type { LngLat } from '@/types/geo';

export type RecordParamList = {
  AssetDetail: { assetId: string };
  /** Edits `assetId`, or creates an asset at `position` or, without one, at the GPS position. */
  AssetForm: { assetId?: string; position?: LngLat; code?: string };
  SampleDetail: { sampleId: string };
  /** Edits `sampleId`, or creates a sample. */
  SampleForm: { assetId: string; sampleId?: string; isFromScan?: boolean };
  History: { recordId: string };
  RecentlyDeleted: undefined;
};

export const RECORD_SCREENS: ScreenMap<RecordParamList> = {};
