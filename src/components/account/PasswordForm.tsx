import type { ReactNode } from 'react';

import { PasswordField } from '@/components/account/PasswordField';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { useOverlays } from '@/contexts/OverlayContext';
import { useUser } from '@/contexts/UserSessionContext';
import { useForm } from '@/hooks/useForm';
import { MIN_PASSWORD_LENGTH, NEW_PASSWORD_SCHEMA } from '@/services/validation/accountSchemas';

export function PasswordForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { account } = useUser();
  const { showToast } = useOverlays();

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
      <PasswordField
        {...form.getTextProps('password')}
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. You can always sign in with an emailed code instead.`}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      {form.submitError && <Banner tone="danger" message={form.submitError} />}
      <Button label="Save password" onPress={form.submit} isLoading={form.isSubmitting} />
    </>
  );
}
