import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/components/shared/TextField';

export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  return (
    <TextField
      {...props}
      label="Email"
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
