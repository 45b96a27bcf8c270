import type { ScreenMap } from '@/navigation/paramLists';
import { AccessLogScreen } from '@/screens/AccessLogScreen';
import { InviteMemberScreen } from '@/screens/InviteMemberScreen';
import { MemberAccessScreen } from '@/screens/MemberAccessScreen';
import { MembersScreen } from '@/screens/MembersScreen';
import { RolesScreen } from '@/screens/RolesScreen';

export type MemberParamList = {
  Members: undefined;
  InviteMember: undefined;
  MemberAccess: { membershipId: string };
  Roles: undefined;
  AccessLog: undefined;
};

/** These also open while the user awaits approval, with no keyring and no records. */
export const MEMBER_SCREENS: ScreenMap<MemberParamList> = {
  Members: MembersScreen,
  InviteMember: InviteMemberScreen,
  MemberAccess: MemberAccessScreen,
  Roles: RolesScreen,
  AccessLog: AccessLogScreen,
};
