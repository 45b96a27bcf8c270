import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { AppParamList, ScreenMap } from '@/navigation/paramLists';

export const Stack = createNativeStackNavigator<AppParamList>();

export const STACK_OPTIONS = {
  // Every screen draws its own header, through `Screen`.
  headerShown: false,
  // From iOS 26 the default makes any rightward drag go back, even on a map handle or a slider.
  fullScreenGestureEnabled: false,
};

export function renderScreens(screens: ScreenMap<AppParamList>): ReactNode {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name as keyof AppParamList} component={component} />
  ));
}
