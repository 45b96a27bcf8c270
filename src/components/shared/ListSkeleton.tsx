import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/shared/ListGroup';
import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

/** The loading state of a list of rows. */
export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const fill = { backgroundColor: useTheme().colors.surfaceMuted };

  return (
    <ListGroup accessible role="progressbar" aria-label="Loading">
      {range(rowCount).map((index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.titleLine, fill]} />
            <View style={[styles.captionLine, fill]} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  tile: { width: 40, height: 40, borderRadius: RADIUS.control },
  lines: { flex: 1, gap: SPACING.sm },
  titleLine: { width: '60%', height: 14, borderRadius: RADIUS.pill },
  captionLine: { width: '35%', height: 10, borderRadius: RADIUS.pill },
});
