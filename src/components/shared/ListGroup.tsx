import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Card } from '@/components/shared/Card';
import { useTheme } from '@/contexts/ThemeContext';

/** A card of rows with dividers between them. */
export function ListGroup({ children, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <Card {...viewProps} style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
  divider: { height: 1 },
});
