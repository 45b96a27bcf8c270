import { uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/shared/Chip';
import { OptionSheet } from '@/components/shared/OptionSheet';
import { SIZE, SPACING } from '@/theme/metrics';
import type { SampleField } from '@/types/records';

const MAX_CHIP_COUNT = 9;

interface ChoiceFieldProps {
  field: SampleField;
  /** An empty string is blank. */
  value: string;
  onChange: (value: string) => void;
}

/** Chips for a short list and a sheet for a long one. Choosing the selected option clears it. */
export function ChoiceField({ field, value, onChange }: ChoiceFieldProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The selected option stays listed after it is removed from the field.
  const options = uniq(value ? [...field.options, value] : field.options);
  const handleSelect = (option: string) => onChange(option === value ? '' : option);

  if (options.length > MAX_CHIP_COUNT) {
    return (
      <>
        <Chip
          label={value || 'Choose'}
          aria-label={`${field.label}: ${value || 'Choose'}`}
          isSelected={value !== ''}
          trailingIcon="arrow-drop-down"
          onPress={() => setIsSheetOpen(true)}
          style={styles.sheetTrigger}
        />
        {isSheetOpen && (
          <OptionSheet
            title={field.label}
            options={options.map((option) => ({ value: option, label: option }))}
            value={value}
            onChange={handleSelect}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </>
    );
  }

  return (
    <View role="radiogroup" aria-label={field.label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          aria-checked={option === value}
          label={option}
          isSelected={option === value}
          icon={option === value ? 'check' : undefined}
          onPress={() => handleSelect(option)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1, minWidth: '28%', paddingHorizontal: SPACING.sm },
  sheetTrigger: { minHeight: SIZE.control, justifyContent: 'space-between' },
});
