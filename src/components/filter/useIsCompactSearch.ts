import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT_PX = 480;

/** True during a search that leaves too little height for both its results and other controls. */
export function useIsCompactSearch(query: string): boolean {
  const { height } = useWindowDimensions();
  const keyboardHeightPx = useSyncExternalStore(subscribeToKeyboard, getKeyboardHeightPx);
  const isSearching = keyboardHeightPx > 0 || query !== '';

  return isSearching && height - keyboardHeightPx < MIN_REGULAR_HEIGHT_PX;
}

function getKeyboardHeightPx(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
