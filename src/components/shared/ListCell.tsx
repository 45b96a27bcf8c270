import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS } from '@/theme/metrics';

interface ListCellProps {
  index: number;
  /** The number of rows in this cell's section. */
  count: number;
  children: ReactNode;
}

/** Frames one row of a virtualised list, so that its section looks like a `ListGroup`. */
export function ListCell({ index, count, children }: ListCellProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface, borderColor: colors.border },
        index === 0 && styles.first,
        index === count - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
