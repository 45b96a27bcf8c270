import { useState, type ReactNode } from 'react';

import { KeyText } from '@/components/account/KeyText';
import { QrCode } from '@/components/account/QrCode';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { useAdapters } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';

interface RecoveryKeyCardProps {
  recoveryKey: string;
  hasQrCode?: boolean;
}

export function RecoveryKeyCard({ recoveryKey, hasQrCode }: RecoveryKeyCardProps): ReactNode {
  const adapters = useAdapters();
  const [isCopied, setIsCopied] = useState(false);

  const copy = useAction(async () => {
    await adapters.copyText(recoveryKey);
    setIsCopied(true);
  });

  return (
    <Card>
      {hasQrCode && <QrCode label="Recovery key as a QR code" text={recoveryKey} />}
      <KeyText label="Your recovery key" groups={recoveryKey.split('-')} />
      <Button
        variant="secondary"
        icon={isCopied ? 'check' : 'content-copy'}
        label={isCopied ? 'Copied' : 'Copy'}
        onPress={copy.run}
      />
    </Card>
  );
}
