import type { ScreenMap } from '@/navigation/paramLists';

export type TransferParamList = {
  Import: undefined;
  Export: { kind?: 'assets' | 'samples' } | undefined;
  TagLabels: { assetIds?: string[] } | undefined;
};

export const TRANSFER_SCREENS: ScreenMap<TransferParamList> = {};
