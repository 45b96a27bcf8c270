import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

const LINE_COUNT = 2;

interface KeyTextProps {
  label: string;
  groups: readonly string[];
}

/** Shows a fingerprint or a recovery key in short groups, to be read aloud or copied by hand. */
export function KeyText({ label, groups }: KeyTextProps): ReactNode {
  const { colors } = useTheme();
  const lines = chunk(groups, Math.ceil(groups.length / LINE_COUNT)).map((line) => line.join('  '));
  const spelledText = groups.map((group) => [...group].join(' ')).join(', ');

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spelledText}`}
      style={[styles.panel, { backgroundColor: colors.surfaceMuted }]}
    >
      <AppText variant="captionStrong" color="textMuted" isCentered>
        {label}
      </AppText>
      <AppText variant="title" isCentered style={styles.characters}>
        {lines.join('\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 2,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  characters: { lineHeight: 28 },
});
