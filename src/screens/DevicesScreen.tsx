import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { DeviceRow } from '@/components/account/DeviceRow';
import { Banner } from '@/components/shared/Banner';
import { ErrorState } from '@/components/shared/ErrorState';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListSkeleton } from '@/components/shared/ListSkeleton';
import { Screen } from '@/components/shared/Screen';
import { useUser } from '@/contexts/UserSessionContext';
import { useAction } from '@/hooks/useAction';

export function DevicesScreen(): ReactNode {
  const { api } = useUser();
  const {
    data: sessions,
    error,
    isFetching,
    refetch,
  } = useQuery({ queryKey: ['device-sessions'], queryFn: api.listDeviceSessions });
  const refresh = useAction(() => refetch({ throwOnError: true }));

  return (
    <Screen title="Signed-in phones" refresh={refresh}>
      {!sessions && !error && <ListSkeleton rowCount={2} />}
      {!sessions && error && (
        <ErrorState
          title="Could not load your phones"
          error={error}
          onRetry={() => void refetch()}
          isRetrying={isFetching}
        />
      )}
      {sessions && (
        <>
          <ListGroup>
            {sessions.map((session) => (
              <DeviceRow key={session.id} session={session} onRevoked={refetch} />
            ))}
          </ListGroup>
          <Banner
            tone="info"
            title="Lost a phone?"
            message="Sign it out here. If someone could unlock it, also reset your key, under Recovery key in Settings."
          />
        </>
      )}
    </Screen>
  );
}
