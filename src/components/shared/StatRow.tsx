import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { SPACING } from '@/theme/metrics';

interface StatRowProps {
  stats: readonly { label: string; value: string }[];
}

export function StatRow({ stats }: StatRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText variant="title">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  stat: { flexGrow: 1, gap: 2 },
});
