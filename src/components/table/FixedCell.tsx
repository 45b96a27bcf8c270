import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme/colors';

interface FixedCellProps {
  scrollX: SharedValue<number>;
  widthPx: number;
  background: ColorToken;
  children: ReactNode;
}

/** Stays at the left edge by cancelling the horizontal scroll offset on the UI thread. */
export function FixedCell({ scrollX, widthPx, background, children }: FixedCellProps): ReactNode {
  const { colors } = useTheme();
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

  return (
    <Animated.View
      style={[
        styles.cell,
        { width: widthPx, backgroundColor: colors[background], borderColor: colors.border },
        offsetStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { zIndex: 1, paddingLeft: 6, borderRightWidth: 1 },
});
