import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/shared/IconButton';
import { TextField, type TextFieldProps } from '@/components/shared/TextField';

export function PasswordField(props: TextFieldProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      {...props}
      icon="lock-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
