import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAP_PANEL_OVERLAP_PX } from '@/components/map/MapPanel';
import { useTheme } from '@/contexts/ThemeContext';
import { IMAGERY_DIMMING_COLOR } from '@/theme/mapColors';
import { SPACING } from '@/theme/metrics';

const OUTLINE_WIDTH_PX = 3;

/** The bottom inset leaves room for the map's logo. */
export const FRAME_INSETS = { top: 24, horizontal: 24, bottom: MAP_PANEL_OVERLAP_PX + 34 };

/** Outlines the part of a map that will be downloaded, and dims the rest. */
export function AreaFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[StyleSheet.absoluteFill, styles.mask]}>
      <View style={[styles.outline, { borderColor: colors.highlight }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  mask: {
    borderTopWidth: FRAME_INSETS.top,
    borderBottomWidth: FRAME_INSETS.bottom,
    borderLeftWidth: FRAME_INSETS.horizontal,
    borderRightWidth: FRAME_INSETS.horizontal,
    borderColor: IMAGERY_DIMMING_COLOR,
    pointerEvents: 'none',
  },
  outline: {
    flex: 1,
    gap: SPACING.sm,
    margin: -OUTLINE_WIDTH_PX,
    padding: SPACING.sm,
    borderWidth: OUTLINE_WIDTH_PX,
    borderRadius: 10,
  },
});
