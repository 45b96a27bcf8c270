import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import type { IconName } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

export interface MediaMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** A compact empty state that replaces a camera preview or an image. */
export function MediaMessage({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: MediaMessageProps): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <IconTile icon={icon} tone={tone} />
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="note" color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  message: { maxWidth: 300 },
  button: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
