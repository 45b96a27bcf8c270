import type { ReactNode } from 'react';

import { KeyText } from '@/components/account/KeyText';
import { QrCode } from '@/components/account/QrCode';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAdapters } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';

export function RecoveryKeyCard({
  recoveryKey,
  hasQrCode,
}: {
  recoveryKey: string;
  hasQrCode?: boolean;
}): ReactNode {
  const adapters = useAdapters();
  const { showToast } = useOverlays();

  const copy = useAction(async () => {
    await adapters.copyText(recoveryKey);
    showToast({ message: 'Recovery key copied' });
  });

  return (
    <Card>
      {hasQrCode && <QrCode label="Recovery key as a QR code" text={recoveryKey} />}
      <KeyText label="Your recovery key" groups={recoveryKey.split('-')} />
      <Button variant="secondary" icon="content-copy" label="Copy" onPress={copy.run} />
    </Card>
  );
}
