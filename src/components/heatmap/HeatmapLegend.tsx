import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import type { Heatmap } from '@/hooks/useHeatmap';
import { describeLegend, getLegendLabels } from '@/services/map/heatmapCaption';
import { HEATMAP_COLORS } from '@/theme/mapColors';
import { MAX_CHROME_FONT_SCALE, SPACING } from '@/theme/metrics';

const RAMP_HEIGHT_PX = 8;
const TEXT_PROPS = {
  variant: 'caption',
  color: 'textMuted',
  maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE,
} as const;

/** The colour ramp between the lowest and the highest visible value, in the field's unit. */
export function HeatmapLegend({ heatmap: { field, scale } }: { heatmap: Heatmap }): ReactNode {
  const gradientId = useId();
  if (scale.sampleCount === 0)
    return <AppText {...TEXT_PROPS}>No samples here. Move the map or change the dates.</AppText>;

  const { minLabel, maxLabel } = getLegendLabels(scale, field);

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={`Legend: ${minLabel} to ${maxLabel}`}
        style={styles.row}
      >
        <AppText {...TEXT_PROPS}>{minLabel}</AppText>
        <View style={styles.ramp}>
          <Svg width="100%" height={RAMP_HEIGHT_PX}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
                {HEATMAP_COLORS.map((color, index) => (
                  <Stop
                    key={color}
                    offset={index / (HEATMAP_COLORS.length - 1)}
                    stopColor={color}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" rx={RAMP_HEIGHT_PX / 2} fill={`url(#${gradientId})`} />
          </Svg>
        </View>
        <AppText {...TEXT_PROPS}>{maxLabel}</AppText>
      </View>
      <AppText {...TEXT_PROPS}>{describeLegend(scale, field)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  ramp: { flex: 1, minWidth: 80 },
});
