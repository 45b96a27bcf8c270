import type { ScreenMap } from '@/navigation/paramLists';
import { AccountSetupScreen } from '@/screens/AccountSetupScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen';
import { DevicesScreen } from '@/screens/DevicesScreen';
import { RecoveryKeyScreen } from '@/screens/RecoveryKeyScreen';
import { ResetKeyScreen } from '@/screens/ResetKeyScreen';
import { UnlockScreen } from '@/screens/UnlockScreen';
import type { ReceivedInvite } from '@/types/api';

export type AccountParamList = {
  /** Continues by accepting `invite` or, without one, to New Project. */
  AccountSetup: { invite?: ReceivedInvite };
  RecoveryKey: undefined;
  ResetKey: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};

export const ACCOUNT_SCREENS: ScreenMap<AccountParamList> = {
  AccountSetup: AccountSetupScreen,
  RecoveryKey: RecoveryKeyScreen,
  ResetKey: ResetKeyScreen,
  Devices: DevicesScreen,
  DeleteAccount: DeleteAccountScreen,
};

/** No name is shared with the unlocked stack, so unlocking removes every one of these routes. */
export type LockedParamList = {
  Unlock: undefined;
  LockedResetKey: undefined;
};

export const LOCKED_SCREENS: ScreenMap<LockedParamList> = {
  Unlock: UnlockScreen,
  LockedResetKey: ResetKeyScreen,
};
