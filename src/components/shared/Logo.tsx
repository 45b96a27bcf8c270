import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { DEFAULT_MARKER_COLOR, LIGHT_COLORS } from '@/theme/colors';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect
        x={5}
        y={5}
        width={54}
        height={54}
        rx={11}
        fill="none"
        stroke={LIGHT_COLORS.onHeader}
        strokeWidth={4.5}
      />
      <Path d="M32 7v50M7 32h50" stroke={LIGHT_COLORS.onHeader} strokeWidth={3} />
      <Circle cx={45} cy={19} r={6.5} fill={LIGHT_COLORS.accent} />
      <Circle cx={19} cy={45} r={4} fill={DEFAULT_MARKER_COLOR} />
    </Svg>
  );
}
