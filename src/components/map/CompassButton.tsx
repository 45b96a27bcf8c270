import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { Touchable } from '@/components/shared/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import type { ViewportTracker } from '@/services/map/ViewportTracker';
import { FLOATING_SHADOW, RADIUS, SIZE } from '@/theme/metrics';

interface CompassButtonProps {
  tracker: ViewportTracker;
  onPress: () => void;
}

/** The red half of the needle points north. */
export function CompassButton({ tracker, onPress }: CompassButtonProps): ReactNode {
  const { colors } = useTheme();
  const headingDeg = useStore(tracker.live, (viewport) => Math.round(viewport?.headingDeg ?? 0));

  return (
    <Touchable
      aria-label="Turn the map to north"
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <View style={{ transform: [{ rotate: `${-headingDeg}deg` }] }}>
        <Svg width={28} height={28}>
          <Path d="M14 1l5.5 13h-11z" fill={colors.danger} />
          <Path d="M14 27l5.5-13h-11z" fill={colors.textMuted} />
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
