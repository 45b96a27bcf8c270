import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/shared/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { MARKER_RING_COLOR, TONE_TOKENS, type Tone } from '@/theme/colors';

const PIN_PATH = 'M84 96C70 80 60 67 60 55a24 24 0 0 1 48 0c0 12-10 25-24 41z';
const FRAME_PATH = 'M84 64l76 38-76 38-76-38z';
const GRID_PATH = 'M33.3 89.3l76 38M58.7 76.7l76 38M33.3 114.7l76-38M58.7 127.3l76-38';

/** A quadrat frame under a map pin or, if given, an icon. */
export function Illustration({ icon, tone = 'info' }: { icon?: IconName; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={168} height={164}>
        <Circle cx={84} cy={82} r={80} fill={colors[background]} />
        <Path
          d={FRAME_PATH}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path d={GRID_PATH} stroke={colors.textMuted} strokeOpacity={0.5} />
        <Ellipse cx={33} cy={102} rx={7} ry={4} fill={colors.chart} />
        <Ellipse cx={109} cy={115} rx={7} ry={4} fill={colors.chart} />
        <Path d={PIN_PATH} fill={icon ? colors[foreground] : colors.accent} />
        {!icon && <Circle cx={84} cy={55} r={9} fill={MARKER_RING_COLOR} />}
      </Svg>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={28} color="surface" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  icon: { position: 'absolute', top: 42, left: 70 },
});
