import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmailField } from '@/components/account/EmailField';
import { PasswordField } from '@/components/account/PasswordField';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { useServices } from '@/contexts/ServicesContext';
import { useForm } from '@/hooks/useForm';
import { CODE_REQUEST_SCHEMA, PASSWORD_SIGN_IN_SCHEMA } from '@/services/validation/accountSchemas';

interface CredentialsFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function CredentialsForm({ initialEmail, onCodeSent }: CredentialsFormProps): ReactNode {
  const { auth } = useServices();
  const isSessionRevoked = useStore(auth.state, (state) => state.revokedEmail !== null);
  const [usesPassword, setUsesPassword] = useState(false);

  const form = useForm({
    initialValues: { email: initialEmail, password: '' },
    schema: usesPassword ? PASSWORD_SIGN_IN_SCHEMA : CODE_REQUEST_SCHEMA,
    onSubmit: async ({ email, password }) => {
      if (usesPassword) {
        await auth.signInWithPassword(email, password);
      } else {
        await auth.requestCode(email);
        onCodeSent(email);
      }
    },
  });

  function handleSwitchMethod(): void {
    setUsesPassword(!usesPassword);
    form.setValue('password', '');
  }

  return (
    <>
      <AppText variant="headline" role="heading">
        Sign in
      </AppText>
      <AppText color="textMuted">
        {usesPassword
          ? 'Use the password you set in Settings.'
          : 'We’ll email you a 6-digit code. New here? The same code creates your account.'}
      </AppText>
      {isSessionRevoked && (
        <Banner
          tone="warning"
          title="You were signed out."
          message="Your unsynced work is safe on this phone. Sign in to carry on."
        />
      )}
      <EmailField
        {...form.getTextProps('email')}
        placeholder="you@example.org"
        autoComplete="email"
        onSubmitEditing={form.submit}
      />
      {usesPassword && (
        <PasswordField
          {...form.getTextProps('password')}
          label="Password"
          autoComplete="current-password"
          onSubmitEditing={form.submit}
        />
      )}
      {form.submitError && <Banner tone="danger" message={form.submitError} />}
      <Button
        label={usesPassword ? 'Sign in' : 'Email me a code'}
        onPress={form.submit}
        isLoading={form.isSubmitting}
      />
      <Button
        variant="link"
        label={usesPassword ? 'Email me a code instead' : 'Use a password instead'}
        onPress={handleSwitchMethod}
      />
    </>
  );
}
