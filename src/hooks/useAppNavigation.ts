import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AppParamList } from '@/navigation/paramLists';

export function useAppNavigation(): NativeStackNavigationProp<AppParamList> {
  return useNavigation<NativeStackNavigationProp<AppParamList>>();
}

export function useRouteParams<Name extends keyof AppParamList>(): AppParamList[Name] {
  return useRoute().params as AppParamList[Name];
}
