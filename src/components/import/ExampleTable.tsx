import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import type { ImportKind } from '@/services/import/targets';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '@/theme/metrics';

const EXAMPLE_COLUMNS: Record<ImportKind, string[][]> = {
  assets: [
    ['name', 'Mill Road', 'Weir'],
    ['code', 'T-101', 'T-102'],
    ['lat', '-36.419', '-36.421'],
    ['lng', '145.349', '145.347'],
  ],
  samples: [
    ['code', 'T-101', 'T-102'],
    ['date', '2027-01-31 09:12', '2027-01-31 09:40'],
    ['count', '7', '0'],
  ],
};

export function ExampleTable({ kind }: { kind: ImportKind }): ReactNode {
  const { colors } = useTheme();
  const columns = EXAMPLE_COLUMNS[kind];

  return (
    <View
      accessible
      role="img"
      aria-label={`An example with the columns ${columns.map(([header]) => header).join(', ')}`}
      style={[styles.table, { borderColor: colors.border }]}
    >
      {columns.map((cells) => (
        <View key={cells[0]} style={styles.column}>
          {cells.map((cell, rowIndex) => (
            <AppText
              key={cell}
              variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={[styles.cell, rowIndex === 0 && { backgroundColor: colors.surfaceMuted }]}
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  column: { flexGrow: 1, flexShrink: 1 },
  cell: { paddingVertical: SPACING.sm, paddingLeft: 10 },
});
