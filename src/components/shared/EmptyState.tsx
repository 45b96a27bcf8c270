import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import type { IconName } from '@/components/shared/Icon';
import { Illustration } from '@/components/shared/Illustration';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, tone, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <Illustration icon={icon} tone={tone} />
      <AppText variant="headline" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
  title: { fontSize: 23, lineHeight: 30 },
  message: { marginBottom: SPACING.sm },
});
