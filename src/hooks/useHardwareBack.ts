import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack` and does not navigate. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  // The newest listener runs first, so subscribing on each render would put a sheet before its dialog.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
