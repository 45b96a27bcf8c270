import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { TextField } from '@/components/shared/TextField';
import { useUser } from '@/contexts/UserSessionContext';
import { useForm } from '@/hooks/useForm';
import { DISPLAY_NAME_SCHEMA } from '@/services/validation/accountSchemas';

interface DisplayNameFormProps {
  submitLabel: string;
  onSaved: () => void | Promise<void>;
}

export function DisplayNameForm({ submitLabel, onSaved }: DisplayNameFormProps): ReactNode {
  const { account } = useUser();
  const form = useForm({
    initialValues: { displayName: account.profile.value.displayName ?? '' },
    schema: DISPLAY_NAME_SCHEMA,
    onSubmit: async ({ displayName }) => {
      await account.setDisplayName(displayName);
      await onSaved();
    },
  });

  return (
    <>
      <TextField
        {...form.getTextProps('displayName')}
        label="Your name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      {form.submitError && <Banner tone="danger" message={form.submitError} />}
      <Button label={submitLabel} onPress={form.submit} isLoading={form.isSubmitting} />
    </>
  );
}
