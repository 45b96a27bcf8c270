import { useAction } from '@/hooks/useAction';
import { useForm, type Form } from '@/hooks/useForm';
import { RECOVERY_KEY_SCHEMA } from '@/services/validation/accountSchemas';

export interface RecoveryKeyForm extends Form<{ recoveryKey: string }> {
  /** Bypasses the text field. A failure is shown as a toast. */
  submitScannedKey: (recoveryKey: string) => void;
}

export function useRecoveryKeyForm(
  onSubmit: (recoveryKey: string) => Promise<void>,
): RecoveryKeyForm {
  const scan = useAction(onSubmit);
  const form = useForm({
    initialValues: { recoveryKey: '' },
    schema: RECOVERY_KEY_SCHEMA,
    onSubmit: ({ recoveryKey }) => onSubmit(recoveryKey),
  });

  return { ...form, isSubmitting: form.isSubmitting || scan.isRunning, submitScannedKey: scan.run };
}
