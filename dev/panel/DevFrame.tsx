import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LIGHT_COLORS } from '@/theme/colors';
import { FLOATING_SHADOW, SPACING } from '@/theme/metrics';
import { DevPanel, type DevPanelProps } from '@dev/panel/DevPanel';

const MIN_PANEL_WINDOW_WIDTH_PX = 780;

/** In a wide window, shows the app at phone size beside the fake hardware's controls. */
export function DevFrame({
  children,
  ...panelProps
}: DevPanelProps & { children: ReactNode }): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH_PX;

  return (
    <View style={[styles.fill, isWide && styles.desktop]}>
      <View role="main" style={isWide ? styles.device : styles.fill}>
        {children}
      </View>
      {isWide && <DevPanel {...panelProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desktop: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.lg,
    backgroundColor: LIGHT_COLORS.border,
  },
  device: {
    width: 390,
    maxHeight: 844,
    borderRadius: 28,
    overflow: 'hidden',
    boxShadow: FLOATING_SHADOW,
  },
});
