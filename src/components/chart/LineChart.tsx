import { minBy, upperFirst } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Path } from 'react-native-svg';

import { ChartAxes } from '@/components/chart/ChartAxes';
import { ChartCanvas } from '@/components/chart/ChartCanvas';
import { ChartTooltip } from '@/components/chart/ChartTooltip';
import { useTheme } from '@/contexts/ThemeContext';
import {
  describeAggregate,
  describePeriod,
  describeTimeSeries,
  type Metric,
} from '@/services/charts/chartText';
import { layOutLineChart } from '@/services/charts/layOutLineChart';
import type { Period } from '@/services/charts/periods';
import type { TimePoint } from '@/services/charts/series';

const HEIGHT_PX = 216;

interface LineChartProps {
  series: readonly TimePoint[];
  metric: Metric;
  period: Period;
  widthPx: number;
}

export function LineChart({ series, metric, period, widthPx }: LineChartProps): ReactNode {
  const { colors } = useTheme();
  const [selectedStartMs, setSelectedStartMs] = useState<number>();
  const layout = useMemo(
    () => layOutLineChart(series, period, { widthPx, heightPx: HEIGHT_PX }),
    [series, period, widthPx],
  );
  const selectedPoint = layout.points.find(({ startMs }) => startMs === selectedStartMs);

  function selectNearestPoint(touchX: number): void {
    setSelectedStartMs(minBy(layout.points, ({ x }) => Math.abs(x - touchX))?.startMs);
  }

  return (
    <View>
      <ChartCanvas
        summary={describeTimeSeries(metric, period, series)}
        widthPx={widthPx}
        heightPx={HEIGHT_PX}
        onTouch={selectNearestPoint}
      >
        <ChartAxes layout={layout} widthPx={widthPx} />
        <Path d={layout.areaPath} fill={colors.chart} fillOpacity={0.16} />
        <G fill="none" stroke={colors.chart} strokeLinecap="round" strokeLinejoin="round">
          <Path d={layout.gapPath} strokeWidth={1.5} strokeDasharray="1 5" />
          <Path d={layout.linePath} strokeWidth={2.5} />
          <Path d={layout.dotPath} strokeWidth={series.length === 1 ? 11 : 6.5} />
        </G>
        {selectedPoint && (
          <>
            <Line
              x1={selectedPoint.x}
              x2={selectedPoint.x}
              y1={layout.plot.top}
              y2={layout.plot.bottom}
              stroke={colors.textMuted}
              strokeDasharray="3 3"
            />
            <Circle
              cx={selectedPoint.x}
              cy={selectedPoint.y}
              r={6}
              fill={colors.accent}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </>
        )}
      </ChartCanvas>
      {selectedPoint && (
        <ChartTooltip
          title={upperFirst(describePeriod(period, selectedPoint))}
          text={describeAggregate(metric, selectedPoint)}
          point={selectedPoint}
          chartWidthPx={widthPx}
        />
      )}
    </View>
  );
}
