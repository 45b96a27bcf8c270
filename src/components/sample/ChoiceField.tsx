import { uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RadioChips } from '@/components/sample/RadioChips';
import { Chip } from '@/components/shared/Chip';
import { OptionSheet } from '@/components/shared/OptionSheet';
import { SIZE } from '@/theme/metrics';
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
  const labels = uniq(value ? [...field.options, value] : field.options);
  const options = labels.map((label) => ({ value: label, label }));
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
            options={options}
            value={value}
            onChange={handleSelect}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </>
    );
  }

  return <RadioChips label={field.label} options={options} value={value} onSelect={handleSelect} />;
}

const styles = StyleSheet.create({
  sheetTrigger: { minHeight: SIZE.control, justifyContent: 'space-between' },
});
