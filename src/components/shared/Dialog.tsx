import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { ModalLayer } from '@/components/shared/ModalLayer';
import type { ConfirmOptions } from '@/contexts/OverlayContext';
import { RADIUS, SPACING } from '@/theme/metrics';

interface DialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

/** Shown through `requestConfirmation`. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: DialogProps): ReactNode {
  return (
    <ModalLayer
      label={title}
      alignment="center"
      onDismiss={() => onAnswer(false)}
      style={styles.dialog}
    >
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted" style={styles.message}>
          {message}
        </AppText>
        <ButtonRow>
          <Button variant="secondary" label={cancelLabel} onPress={() => onAnswer(false)} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </ButtonRow>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: { margin: SPACING.xl, borderRadius: RADIUS.sheet },
  content: { gap: SPACING.sm, padding: 20 },
  message: { marginBottom: SPACING.md },
});
