import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { TextButton } from '@/components/shared/TextButton';
import type { ToastOptions } from '@/contexts/OverlayContext';
import { useTheme } from '@/contexts/ThemeContext';
import { FLOATING_SHADOW, MOTION_DURATION_MS, RADIUS, SPACING } from '@/theme/metrics';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 7_000;
/** Clears the tab bar and a pinned button. */
const BOTTOM_OFFSET_PX = 88;

/** Shown through `showToast`. */
export function Toast({ toast, onHide }: { toast: ToastOptions; onHide: () => void }): ReactNode {
  const { message, isError, action } = toast;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      onHide,
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  function handleAction(): void {
    onHide();
    action?.onPress();
  }

  return (
    <Animated.View
      role={isError ? 'alert' : 'status'}
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[
        styles.toast,
        { backgroundColor: colors.headerChip, marginBottom: insets.bottom + BOTTOM_OFFSET_PX },
      ]}
    >
      <Icon
        name={isError ? 'error' : 'check-circle'}
        size={20}
        color={isError ? 'highlight' : 'onHeaderSuccess'}
      />
      <AppText variant="label" color="onHeader" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton label={action.label} color="onHeaderMuted" onPress={handleAction} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: 14 },
});
