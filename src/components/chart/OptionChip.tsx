import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/shared/Chip';
import { OptionSheet, type Option } from '@/components/shared/OptionSheet';

interface OptionChipProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Highlights the chip and gives it the free width of its row. */
  isPrimary?: boolean;
}

/** Shows the current option, and opens a sheet to change it. */
export function OptionChip<Value>({ isPrimary, ...sheetProps }: OptionChipProps<Value>): ReactNode {
  const { title, options, value } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;

  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        trailingIcon="arrow-drop-down"
        isSelected={isPrimary}
        onPress={() => setIsOpen(true)}
        style={[styles.chip, isPrimary && styles.primaryChip]}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { gap: 2, paddingRight: 6 },
  primaryChip: { flexGrow: 1, justifyContent: 'space-between' },
});
