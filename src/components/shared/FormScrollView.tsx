import { noop } from 'es-toolkit';
import { useRef, type ReactNode, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { SPACING } from '@/theme/metrics';

/** Keeps the focused input visible when the keyboard shrinks the view. Only Android does so natively. */
export function FormScrollView(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetYPx = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;

    const handleMeasured = (_x: number, y: number, _width: number, height: number) => {
      const minOffsetYPx = y + height + SPACING.lg - layout.height;
      if (minOffsetYPx > offsetYPx.current) scrollRef.current?.scrollTo({ y: minOffsetYPx });
    };
    // The measurement fails if the input is outside this view, which then has nothing to reveal.
    input.measureLayout(contentRef.current, handleMeasured, noop);
  }

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offsetYPx.current = nativeEvent.contentOffset.y;
      }}
      onLayout={Platform.OS === 'ios' ? revealFocusedInput : undefined}
    />
  );
}
