import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, type ReactNode, type Ref } from 'react';
import { useStore } from 'zustand';

import { OverlayProvider } from '@/components/shared/OverlayProvider';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { UserSessionProvider, useUser } from '@/contexts/UserSessionContext';
import type { AppParamList, ScreenMap } from '@/navigation/paramLists';
import { ProjectNavigator } from '@/navigation/ProjectNavigator';
import { ACCOUNT_SCREENS, LOCKED_SCREENS } from '@/navigation/routes/accountRoutes';
import { renderScreens, Stack, STACK_OPTIONS } from '@/navigation/stack';
import { NewProjectScreen } from '@/screens/NewProjectScreen';
import { ProjectsScreen } from '@/screens/ProjectsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SignInScreen } from '@/screens/SignInScreen';

const SIGNED_OUT_SCREENS = { SignIn: SignInScreen, Settings: SettingsScreen };

const SIGNED_IN_SCREENS = {
  Projects: ProjectsScreen,
  NewProject: NewProjectScreen,
  Project: ProjectNavigator,
  Settings: SettingsScreen,
  ...ACCOUNT_SCREENS,
};

export interface RootNavigatorProps {
  navigationRef?: Ref<NavigationContainerRef<AppParamList>>;
}

export function RootNavigator(props: RootNavigatorProps): ReactNode {
  const user = useStore(useServices().auth.state, (state) => state.user);
  if (!user) return <RootStack {...props} screens={SIGNED_OUT_SCREENS} />;

  return (
    <UserSessionProvider key={user.userId} user={user}>
      <UserStack {...props} />
    </UserSessionProvider>
  );
}

function UserStack(props: RootNavigatorProps): ReactNode {
  const isUnlocked = useStore(useUser().account.currentKey, (key) => key !== null);

  return <RootStack {...props} screens={isUnlocked ? SIGNED_IN_SCREENS : LOCKED_SCREENS} />;
}

function RootStack({
  navigationRef,
  screens,
}: RootNavigatorProps & { screens: ScreenMap<AppParamList> }): ReactNode {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <OverlayProvider>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>{renderScreens(screens)}</Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}
