import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS } from '@/theme/metrics';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.chart }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
});
