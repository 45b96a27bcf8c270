import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { FRAME_SIDE_FRACTION } from '@/services/scanner/scanFrame';

const HALF_SIDE = 50 * FRAME_SIDE_FRACTION;
const CORNER_PATH = `M${-HALF_SIDE} ${13 - HALF_SIDE}v-8a5 5 0 0 1 5-5h8`;
const CORNER_ANGLES_DEG = [0, 90, 180, 270];

/** Marks the area that `isInsideFrame` accepts. The view box scales to the parent's shorter side. */
export function ScanFrame(): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label="Camera view. Hold a tag in the centre."
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        {CORNER_ANGLES_DEG.map((angleDeg) => (
          <Path
            key={angleDeg}
            d={CORNER_PATH}
            transform={`rotate(${angleDeg})`}
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.4}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
