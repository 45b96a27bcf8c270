import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { ScreenSize } from '@/types/geo';

/** Measures a nearly full-screen view. The window's size applies until `onLayout` is called. */
export function useViewportSize(): {
  viewport: ScreenSize;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const { width, height } = useWindowDimensions();
  const [viewport, setViewport] = useState({ width, height });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setViewport({ width: layout.width, height: layout.height });
  }

  return { viewport, onLayout };
}
