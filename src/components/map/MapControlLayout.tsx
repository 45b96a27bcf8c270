import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/theme/metrics';

interface MapControlLayoutProps {
  left: ReactNode;
  right: ReactNode;
  /** Status badges, shown between the two toolbars. */
  children: ReactNode;
}

/** A toolbar at each side of a map. On a short map, each wraps into a second column. */
export function MapControlLayout({ left, right, children }: MapControlLayoutProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.badges}>{children}</View>
      <View style={[styles.toolbar, styles.leftToolbar]}>{left}</View>
      <View style={[styles.toolbar, styles.rightToolbar]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  toolbar: { flex: 1, alignContent: 'flex-start', gap: SPACING.sm, pointerEvents: 'box-none' },
  leftToolbar: { flexWrap: 'wrap' },
  rightToolbar: { flexWrap: 'wrap-reverse' },
  badges: {
    position: 'absolute',
    left: SIZE.touchTarget + SPACING.sm,
    right: SIZE.touchTarget + SPACING.sm,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
