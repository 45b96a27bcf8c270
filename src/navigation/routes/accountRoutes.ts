import type { ScreenMap } from '@/navigation/paramLists';
import { UnlockScreen } from '@/screens/UnlockScreen';
import type { ReceivedInvite } from '@/types/api';

export type AccountParamList = {
  /** Continues by accepting `invite` or, without one, to New Project. */
  AccountSetup: { invite?: ReceivedInvite };
};

export const ACCOUNT_SCREENS: ScreenMap<AccountParamList> = {};

export type LockedParamList = {
  Unlock: undefined;
};

export const LOCKED_SCREENS: ScreenMap<LockedParamList> = { Unlock: UnlockScreen };
