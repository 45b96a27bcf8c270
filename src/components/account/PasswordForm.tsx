import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';
import { useOverlays } from '@/contexts/OverlayContext';
import { useUser } from '@/contexts/UserSessionContext';
import { useForm } from '@/hooks/useForm';
import { MIN_PASSWORD_LENGTH, NEW_PASSWORD_SCHEMA } from '@/services/validation/accountSchemas';

export function PasswordForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { account } = useUser();
  const { showToast } = useOverlays();
  const [isVisible, setIsVisible] = useState(false);

  const form = useForm({
    initialValues: { password: '' },
    schema: NEW_PASSWORD_SCHEMA,
    onSubmit: async ({ password }) => {
      await account.setPassword(password);
      showToast({ message: 'Password saved' });
      onSaved();
    },
  });

  return (
    <>
      <TextField
        {...form.getTextProps('password')}
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. You can always sign in with an emailed code instead.`}
        icon="lock-outline"
        secureTextEntry={!isVisible}
        autoComplete="new-password"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        trailing={
          <IconButton
            icon={isVisible ? 'visibility-off' : 'visibility'}
            label={isVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsVisible(!isVisible)}
          />
        }
      />
      {form.submitError && <Banner tone="danger" message={form.submitError} />}
      <Button label="Save password" onPress={form.submit} isLoading={form.isSubmitting} />
    </>
  );
}
