import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { TextButton } from '@/components/shared/TextButton';
import { SPACING } from '@/theme/metrics';

interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactNode {
  return (
    <View style={[styles.row, action && styles.rowWithAction]}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
    paddingHorizontal: 2,
  },
  // The button's touch target extends into the gaps above and below.
  rowWithAction: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
