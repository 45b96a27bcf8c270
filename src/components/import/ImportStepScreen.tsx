import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/shared/Screen';
import { useTheme } from '@/contexts/ThemeContext';
import type { ImportKind } from '@/services/import/targets';
import { RADIUS, SPACING } from '@/theme/metrics';

const STEP_COUNT = 3;

interface ImportStepScreenProps {
  kind: ImportKind;
  stepNumber: number;
  /** Follows the step number in the header. */
  detail: string;
  footer: ReactNode;
  children: ReactNode;
}

export function ImportStepScreen({
  kind,
  stepNumber,
  detail,
  footer,
  children,
}: ImportStepScreenProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Screen
      title={`Import ${kind}`}
      subtitle={`Step ${stepNumber} of ${STEP_COUNT} · ${detail}`}
      footer={footer}
    >
      <View aria-hidden style={styles.steps}>
        {range(STEP_COUNT).map((index) => (
          <View
            key={index}
            style={[
              styles.step,
              { backgroundColor: index < stepNumber ? colors.chart : colors.border },
            ]}
          />
        ))}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACING.sm },
  step: { flex: 1, height: 6, borderRadius: RADIUS.pill },
});
