import type { ScreenMap } from '@/navigation/paramLists';

export type MemberParamList = {
  Members: undefined;
};

export const MEMBER_SCREENS: ScreenMap<MemberParamList> = {};
