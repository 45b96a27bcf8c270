import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/shared/Chip';
import { SPACING } from '@/theme/metrics';

interface RadioChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Also called for the selected option. */
  onSelect: (value: Value) => void;
}

export function RadioChips<Value>(props: RadioChipsProps<Value>): ReactNode {
  const { label, options, value, onSelect } = props;
  // Equal widths keep a chip from moving under the finger when it gains its check mark.
  const minWidth = options.length === 2 ? '44%' : '30%';

  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          icon={option.value === value ? 'check' : undefined}
          onPress={() => onSelect(option.value)}
          style={[styles.chip, { minWidth }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
