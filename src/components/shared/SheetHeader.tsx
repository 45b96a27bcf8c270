import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_CHROME_FONT_SCALE, MOTION_DURATION_MS, RADIUS, SPACING } from '@/theme/metrics';

const MIN_DRAG_DISTANCE_PX = 10;
const MIN_DISMISS_DISTANCE_PX = 96;
const MIN_DISMISS_VELOCITY_PX_PER_S = 900;

interface SheetHeaderProps {
  title: string;
  /** Set to the distance that the header is dragged down. */
  dragOffsetPx: SharedValue<number>;
  onClose: () => void;
}

/** A sheet's handle, title and close button. Swiping it down closes the sheet. */
export function SheetHeader({ title, dragOffsetPx, onClose }: SheetHeaderProps): ReactNode {
  const { colors } = useTheme();

  const pan = Gesture.Pan()
    .activeOffsetY(MIN_DRAG_DISTANCE_PX)
    .onUpdate(({ translationY }) => dragOffsetPx.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isDismissal =
        translationY > MIN_DISMISS_DISTANCE_PX || velocityY > MIN_DISMISS_VELOCITY_PX_PER_S;
      if (isCompleted && isDismissal) scheduleOnRN(onClose);
      // Also after a dismissal, because `onClose` may ask for confirmation and keep the sheet open.
      dragOffsetPx.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.header}>
        <View style={[styles.handle, { backgroundColor: colors.textMuted }]} />
        <View style={styles.row}>
          <AppText
            variant="title"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.pill, opacity: 0.35 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
});
