import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/shared/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { usePreferences } from '@/hooks/usePreferences';
import { getScaleBar } from '@/services/map/scaleBar';
import type { ViewportTracker } from '@/services/map/ViewportTracker';
import { SPACING } from '@/theme/metrics';

export function ScaleBar({ tracker }: { tracker: ViewportTracker }): ReactNode {
  const { colors } = useTheme();
  const { units } = usePreferences();
  const scale = useStore(
    tracker.live,
    useShallow((viewport) => viewport && getScaleBar(viewport, units)),
  );
  if (!scale) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${scale.label}`}
      style={[styles.frame, { backgroundColor: colors.surface }]}
    >
      <AppText variant="captionStrong" allowFontScaling={false} style={styles.label}>
        {scale.label}
      </AppText>
      <View style={[styles.bar, { width: scale.widthPx, borderColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: 5,
    paddingBottom: SPACING.xs,
    borderRadius: 6,
    opacity: 0.9,
    pointerEvents: 'none',
  },
  label: { marginBottom: -3, paddingLeft: 5, fontSize: 11 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
