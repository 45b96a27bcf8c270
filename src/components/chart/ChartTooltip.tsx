import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_CHROME_FONT_SCALE, SPACING } from '@/theme/metrics';

const POINT_GAP_PX = 10;

interface ChartTooltipProps {
  title: string;
  text: string;
  point: { x: number; y: number };
  chartWidthPx: number;
}

/** Sits above `point`, where a finger does not cover it, or below it near the top of the chart. */
export function ChartTooltip({ title, text, point, chartWidthPx }: ChartTooltipProps): ReactNode {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const isInRightHalf = point.x > chartWidthPx / 2;
  const offsetPx = isInRightHalf ? -POINT_GAP_PX - width : POINT_GAP_PX;
  const left = clamp(point.x + offsetPx, 0, chartWidthPx - width);
  const topIfAbove = point.y - POINT_GAP_PX - height;
  const top = topIfAbove >= -POINT_GAP_PX ? topIfAbove : point.y + POINT_GAP_PX;

  return (
    <View
      aria-live="polite"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[
        styles.tooltip,
        {
          backgroundColor: colors.primary,
          opacity: width > 0 ? 1 : 0,
          transform: [{ translateX: left }, { translateY: top }],
        },
      ]}
    >
      <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {title}
      </AppText>
      <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: SPACING.sm,
    pointerEvents: 'none',
  },
});
