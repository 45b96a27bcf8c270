import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: 14,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
