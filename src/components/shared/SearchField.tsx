import type { ReactNode } from 'react';

import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
