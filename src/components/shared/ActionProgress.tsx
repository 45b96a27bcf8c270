import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ProgressBar } from '@/components/shared/ProgressBar';
import type { CancellableAction } from '@/hooks/useCancellableAction';
import { SPACING } from '@/theme/metrics';

interface ActionProgressProps {
  label: string;
  action: CancellableAction;
}

/** Replaces a screen's main button while its action runs. */
export function ActionProgress({ label, action }: ActionProgressProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="label">{`${label}…`}</AppText>
        <ProgressBar label={label} fraction={action.fraction} />
      </View>
      <Button
        variant="secondary"
        label="Cancel"
        isDisabled={action.fraction === 1}
        onPress={action.cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.sm },
});
