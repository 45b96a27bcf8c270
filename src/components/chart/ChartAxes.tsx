import { Fragment, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { G, Line, Text } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { LABEL_GAP_PX, type LineChartLayout } from '@/services/charts/layOutLineChart';

const LABEL_FONT_FAMILY = Platform.select({ ios: 'System', default: 'sans-serif' });
const LABEL_FONT_SIZE = 12;
const DATE_BASELINE_OFFSET_PX = 21;

interface ChartAxesProps {
  layout: LineChartLayout;
  widthPx: number;
}

export function ChartAxes({ layout, widthPx }: ChartAxesProps): ReactNode {
  const { plot, valueTicks, dateTicks } = layout;
  const { colors } = useTheme();

  return (
    <G fill={colors.textMuted} fontFamily={LABEL_FONT_FAMILY} fontSize={LABEL_FONT_SIZE}>
      {valueTicks.map(({ y, label }) => (
        <Fragment key={y}>
          <Line x1={plot.left} x2={widthPx} y1={y} y2={y} stroke={colors.border} />
          <Text x={plot.left - LABEL_GAP_PX} y={y + LABEL_FONT_SIZE / 3} textAnchor="end">
            {label}
          </Text>
        </Fragment>
      ))}
      <Line
        x1={plot.left}
        x2={widthPx}
        y1={plot.zeroY}
        y2={plot.zeroY}
        stroke={colors.textMuted}
        strokeOpacity={0.6}
      />
      {dateTicks.map(({ x, label }) => (
        <Text key={x} x={x} y={plot.bottom + DATE_BASELINE_OFFSET_PX} textAnchor="middle">
          {label}
        </Text>
      ))}
    </G>
  );
}
