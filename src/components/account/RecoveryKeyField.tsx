import { useState, type ReactNode } from 'react';

import { ScanCodeSheet } from '@/components/scanner/ScanCodeSheet';
import { Button } from '@/components/shared/Button';
import { TextField } from '@/components/shared/TextField';
import { useAction } from '@/hooks/useAction';
import type { Form } from '@/hooks/useForm';

interface RecoveryKeyFieldProps {
  form: Form<{ recoveryKey: string }>;
  onScan: (recoveryKey: string) => Promise<void>;
}

export function RecoveryKeyField({ form, onScan }: RecoveryKeyFieldProps): ReactNode {
  const [isScanning, setIsScanning] = useState(false);
  const scan = useAction(onScan);

  return (
    <>
      <TextField
        {...form.getTextProps('recoveryKey')}
        error={form.getError('recoveryKey') ?? form.submitError ?? undefined}
        label="Recovery key"
        hint="26 letters and digits. Spaces and dashes do not matter."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <Button
        variant="secondary"
        icon="qr-code-scanner"
        label="Scan the QR code"
        isLoading={scan.isRunning}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <ScanCodeSheet
          title="Scan your recovery key"
          onScan={scan.run}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
