import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { AppParamList, ScreenMap } from '@/navigation/paramLists';

export const Stack = createNativeStackNavigator<AppParamList>();

/** Every screen draws its own header, through `Screen`. */
export const STACK_OPTIONS = { headerShown: false };

export function renderScreens(screens: ScreenMap<AppParamList>): ReactNode {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name as keyof AppParamList} component={component} />
  ));
}
