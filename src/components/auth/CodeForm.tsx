import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { TextField } from '@/components/shared/TextField';
import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { CODE_SIGN_IN_SCHEMA } from '@/services/validation/accountSchemas';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactNode {
  const { auth } = useServices();
  const { showToast } = useOverlays();
  useHardwareBack(onChangeEmail, useIsFocused());

  const form = useForm({
    initialValues: { code: '' },
    schema: CODE_SIGN_IN_SCHEMA,
    onSubmit: ({ code }) => auth.signInWithCode(email, code),
  });
  const resend = useAction(async () => {
    await auth.requestCode(email);
    showToast({ message: 'New code sent' });
  });

  // The number pad of iOS has no return key, so a complete code submits itself.
  const submitCode = useEffectEvent(form.submit);
  const typedCode = form.values.code;
  useEffect(() => {
    if (!CODE_SIGN_IN_SCHEMA.validate({ code: typedCode }).error) submitCode();
  }, [typedCode]);

  return (
    <>
      <AppText variant="headline" role="heading">
        Check your email
      </AppText>
      <AppText color="textMuted">
        We sent a 6-digit code to {email}. It works for 10 minutes.
      </AppText>
      <TextField
        {...form.getTextProps('code')}
        label="Code"
        icon="dialpad"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
        style={styles.code}
      />
      {form.submitError && <Banner tone="danger" message={form.submitError} />}
      <Button label="Sign in" onPress={form.submit} isLoading={form.isSubmitting} />
      <ButtonRow>
        <Button
          variant="link"
          label="Send a new code"
          onPress={resend.run}
          isLoading={resend.isRunning}
        />
        <Button variant="link" label="Change email" onPress={onChangeEmail} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 22, letterSpacing: 6 },
});
