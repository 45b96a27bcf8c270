import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/types/coreAdapters';

/**
 * `useSyncExternalStore`, paused while the screen is covered. Unlike `useIsFocused`, a change of
 * focus renders the component only if its snapshot or the date has changed in the meantime.
 */
export function useFocusedStore<Snapshot>(
  subscribe: (listener: () => void) => Unsubscribe,
  getSnapshot: () => Snapshot,
): Snapshot {
  const navigation = useNavigation();
  const subscribeToFocus = useCallback(
    (listener: () => void) => navigation.addListener('focus', listener),
    [navigation],
  );
  const subscribeWhileFocused = useCallback(
    (listener: () => void) => {
      const removeFocusListener = subscribeToFocus(listener);
      const unsubscribe = subscribe(() => {
        if (navigation.isFocused()) listener();
      });

      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [navigation, subscribe, subscribeToFocus],
  );

  // Labels such as `Today` are formatted during a render.
  useSyncExternalStore(subscribeToFocus, getDayOfMonth);
  return useSyncExternalStore(subscribeWhileFocused, getSnapshot);
}

function getDayOfMonth(): number {
  return new Date().getDate();
}
