import type { ScreenMap } from '@/navigation/paramLists';
import { ExportScreen } from '@/screens/ExportScreen';
import { ImportScreen } from '@/screens/ImportScreen';
import { TagLabelsScreen } from '@/screens/TagLabelsScreen';
import type { RecordFilter } from '@/services/filters/recordFilter';

export type TransferParamList = {
  Import: undefined;
  Export: { kind?: 'assets' | 'samples'; filter?: RecordFilter } | undefined;
  TagLabels: { assetIds?: string[] } | undefined;
};

export const TRANSFER_SCREENS: ScreenMap<TransferParamList> = {
  Import: ImportScreen,
  Export: ExportScreen,
  TagLabels: TagLabelsScreen,
};
