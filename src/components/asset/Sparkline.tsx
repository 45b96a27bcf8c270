import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { SampleTrend } from '@/services/samples/sampleTrend';

const WIDTH = 176;
const HEIGHT = 58;
const DOT_RADIUS = 5;
const INSET = DOT_RADIUS + 1;

/** Scales to its parent's width. The latest point is marked. */
export function Sparkline({ points }: Pick<SampleTrend, 'points'>): ReactNode {
  const { colors } = useTheme();
  const [firstMs = 0, lastMs = 0] = extent(points, ({ takenAt }) => takenAt);
  const [minValue = 0, maxValue = 0] = extent(points, ({ value }) => value);
  const getX = scaleLinear([firstMs, lastMs], [INSET, WIDTH - INSET]);
  const getY = scaleLinear([minValue, maxValue], [HEIGHT - INSET, INSET]);
  const line = points.map(({ takenAt, value }) => `${getX(takenAt)},${getY(value)}`).join(' ');

  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Polygon
        points={`${getX(firstMs)},${HEIGHT} ${line} ${getX(lastMs)},${HEIGHT}`}
        fill={colors.linkSoft}
      />
      <Polyline
        points={line}
        fill="none"
        stroke={colors.chart}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={getX(lastMs)}
        cy={getY(points.at(-1)?.value ?? 0)}
        r={DOT_RADIUS}
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
}
