import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { RobotoSlab_600SemiBold } from '@expo-google-fonts/roboto-slab/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary, FullScreenError } from '@/components/shared/ErrorBoundary';
import { ServicesContext, useServices } from '@/contexts/ServicesContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { RootNavigator, type RootNavigatorProps } from '@/navigation/RootNavigator';
import type { AppServices } from '@/services/createAppServices';
import { DISPLAY_FONT } from '@/theme/typography';

const FONTS = { [DISPLAY_FONT]: RobotoSlab_600SemiBold, ...MaterialIcons.font };

interface AppProps extends RootNavigatorProps {
  loadServices: () => Promise<AppServices>;
  /** Called when there is something to show in place of the splash screen. */
  onReady?: () => void;
}

export function App({ loadServices, onReady, navigationRef }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const startup = useAsyncResult(loadServices);
  const isReady = startup.status !== 'pending' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  if (startup.status === 'error') {
    return (
      <FullScreenError
        title="Quadrat could not start"
        error={startup.error}
        onRetry={startup.retry}
      />
    );
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={startup.value}>
          <PreferredTheme>
            <StatusBar style="light" />
            <ErrorBoundary>
              <RootNavigator navigationRef={navigationRef} />
            </ErrorBoundary>
          </PreferredTheme>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function PreferredTheme({ children }: { children: ReactNode }): ReactNode {
  const theme = useStore(useServices().preferences.store, (preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return <ThemeContext value={theme === 'system' ? systemScheme : theme}>{children}</ThemeContext>;
}
