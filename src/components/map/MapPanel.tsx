import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/shared/FormScrollView';
import { useTheme } from '@/contexts/ThemeContext';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/theme/metrics';

/** How far the panel extends over the map above it. Pass it to `BaseMap` as `bottomInsetPx`. */
export const MAP_PANEL_OVERLAP_PX = RADIUS.sheet;

interface MapPanelProps {
  children: ReactNode;
  /** The main action. It stays visible while the children scroll. */
  footer: ReactNode;
}

/** The rounded panel that follows a map in a column. It scrolls if its content does not fit. */
export function MapPanel({ children, footer }: MapPanelProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}>
      <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </FormScrollView>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '64%',
    marginTop: -MAP_PANEL_OVERLAP_PX,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
