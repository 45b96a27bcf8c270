import { useState, type ReactNode } from 'react';

import { ScanCodeSheet } from '@/components/scanner/ScanCodeSheet';
import { Button } from '@/components/shared/Button';
import { TextField } from '@/components/shared/TextField';
import type { RecoveryKeyForm } from '@/hooks/useRecoveryKeyForm';

export function RecoveryKeyField({ form }: { form: RecoveryKeyForm }): ReactNode {
  const [isScanning, setIsScanning] = useState(false);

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
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <ScanCodeSheet
          title="Scan your recovery key"
          onScan={form.submitScannedKey}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
