import { useEffect, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { MOTION_DURATION_MS, SPACING } from '@/theme/metrics';

const ENTRY_OFFSET_PX = 32;

interface ModalLayerProps {
  label: string;
  alignment: 'center' | 'flex-end';
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  /** Moves the panel down while the user drags it. */
  dragOffsetPx?: SharedValue<number>;
  children: ReactNode;
}

/** The scrim, entry animation and back button handling that the sheet and the dialog share. */
export function ModalLayer({
  label,
  alignment,
  onDismiss,
  style,
  dragOffsetPx,
  children,
}: ModalLayerProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - progress.get()) * ENTRY_OFFSET_PX + (dragOffsetPx?.get() ?? 0) },
    ],
  }));

  useEffect(() => progress.set(withTiming(1, { duration: MOTION_DURATION_MS })), [progress]);

  useHardwareBack(onDismiss);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.layer, { backgroundColor: colors.scrim }, fadeStyle]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { justifyContent: alignment, paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, { backgroundColor: colors.surface }, style, slideStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  fill: { flex: 1 },
  panel: { flexShrink: 1 },
});
