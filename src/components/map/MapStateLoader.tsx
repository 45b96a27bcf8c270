import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/shared/ErrorState';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { loadMapState, type StoredMapState } from '@/services/map/mapOptions';

interface MapStateLoaderProps {
  children: (storedState: StoredMapState) => ReactNode;
}

/** Reads the open project's remembered map options and camera before rendering `children`. */
export function MapStateLoader({ children }: MapStateLoaderProps): ReactNode {
  const { storage } = useOpenProject();
  const { colors } = useTheme();
  const result = useAsyncResult(useCallback(() => loadMapState(storage), [storage]));

  if (result.status === 'success') return children(result.value);
  if (result.status === 'error')
    return (
      <ErrorState title="Could not open the map" error={result.error} onRetry={result.retry} />
    );
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surfaceMuted }]} />;
}
