import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { TextButton } from '@/components/shared/TextButton';
import { Touchable } from '@/components/shared/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { describeAsset } from '@/services/assets/describeAsset';
import { getBarSpan } from '@/services/charts/barGeometry';
import { describeAggregate, formatMetricNumber, type Metric } from '@/services/charts/chartText';
import type { AssetBar } from '@/services/charts/series';
import type { ValueScale } from '@/services/charts/valueScale';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';

const CANVAS_HEIGHT_PX = 16;
const BAR_FRAME = { y: 2, height: 12, rx: 3 };

interface BarRowProps {
  bar: AssetBar;
  metric: Metric;
  scale: ValueScale;
  widthPx: number;
  isSelected: boolean;
  onPress: () => void;
}

/** One asset's bar. Selecting it shows its unit, its sample count and a link to the asset. */
export function BarRow({
  bar,
  metric,
  scale,
  widthPx,
  isSelected,
  onPress,
}: BarRowProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { start, length } = getBarSpan(scale, bar.value);
  const zeroX = scale(0);
  const detailText = describeAggregate(metric, bar);

  return (
    <View style={[styles.frame, isSelected && { backgroundColor: colors.linkSoft }]}>
      <Touchable
        aria-label={`${describeAsset(bar.asset)}: ${detailText}`}
        aria-expanded={isSelected}
        onPress={onPress}
        style={styles.bar}
      >
        <View style={styles.line}>
          <AppText variant="note" numberOfLines={2} style={styles.fill}>
            {describeAsset(bar.asset)}
          </AppText>
          <AppText variant="label">{formatMetricNumber(metric, bar.value)}</AppText>
        </View>
        <Svg width={widthPx} height={CANVAS_HEIGHT_PX}>
          <Rect {...BAR_FRAME} width={widthPx} fill={colors.chart} fillOpacity={0.1} />
          <Rect
            {...BAR_FRAME}
            x={start}
            width={length}
            fill={isSelected ? colors.accent : colors.chart}
          />
          {zeroX > 0 && (
            <Line x1={zeroX} x2={zeroX} y2={CANVAS_HEIGHT_PX} stroke={colors.textMuted} />
          )}
        </Svg>
      </Touchable>
      {isSelected && (
        <View style={styles.line}>
          <AppText variant="label" style={styles.fill}>
            {detailText}
          </AppText>
          <TextButton
            label="Open asset"
            onPress={() => navigation.navigate('AssetDetail', { assetId: bar.asset.id })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  bar: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});
