import { parseISO } from 'date-fns';
import type { ReactNode } from 'react';

import { Badge } from '@/components/shared/Badge';
import { ListRow } from '@/components/shared/ListRow';
import { TextButton } from '@/components/shared/TextButton';
import { useOverlays } from '@/contexts/OverlayContext';
import { useUser } from '@/contexts/UserSessionContext';
import { useAction } from '@/hooks/useAction';
import type { DeviceSession } from '@/types/api';
import { formatRelativeDay } from '@/utils/formatDate';

interface DeviceRowProps {
  session: DeviceSession;
  onRevoked: () => Promise<unknown>;
}

export function DeviceRow({ session, onRevoked }: DeviceRowProps): ReactNode {
  const { id, deviceName, createdAt, lastUsedAt, isCurrent } = session;
  const { api } = useUser();
  const { requestConfirmation, showToast } = useOverlays();
  const signedInText = `Signed in ${formatRelativeDay(parseISO(createdAt))}`;

  const revoke = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Sign out ${deviceName}?`,
      message:
        'It stops syncing now, and closes your projects when it next connects. Unsynced work stays on it until you sign in there again.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await api.revokeDeviceSession(id);
    await onRevoked();
    showToast({ message: `${deviceName} was signed out` });
  });

  return (
    <ListRow
      icon="smartphone"
      title={deviceName}
      subtitle={
        isCurrent
          ? signedInText
          : `${signedInText}\nLast used ${formatRelativeDay(parseISO(lastUsedAt))}`
      }
      trailing={
        isCurrent ? (
          <Badge label="This phone" tone="success" />
        ) : (
          <TextButton
            label="Sign out"
            aria-label={`Sign out ${deviceName}`}
            color="danger"
            onPress={revoke.run}
          />
        )
      }
    />
  );
}
