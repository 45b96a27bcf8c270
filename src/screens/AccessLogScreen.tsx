import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { AccessEventRow } from '@/components/member/AccessEventRow';
import { ManagersOnlyScreen } from '@/components/member/ManagersOnlyScreen';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ErrorState } from '@/components/shared/ErrorState';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListSkeleton } from '@/components/shared/ListSkeleton';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useUser } from '@/contexts/UserSessionContext';
import { useAction } from '@/hooks/useAction';
import { usePermission, useProjectName } from '@/hooks/useProjectSummary';

const TITLE = 'Access log';
/** The server's page size. A shorter page is the last one. */
const PAGE_EVENT_COUNT = 100;

export function AccessLogScreen(): ReactNode {
  return usePermission('manageMembers') ? <AccessLog /> : <ManagersOnlyScreen title={TITLE} />;
}

function AccessLog(): ReactNode {
  const { api } = useUser();
  const projectId = useOpenProject().id;
  const projectName = useProjectName();
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['access-events', projectId],
    queryFn: ({ pageParam }) => api.listAccessEvents(projectId, pageParam),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam: (page) => page[PAGE_EVENT_COUNT - 1]?.id,
  });
  const refresh = useAction(() => refetch({ throwOnError: true }));
  const loadMore = useAction(() => fetchNextPage({ throwOnError: true }));

  return (
    <Screen title={TITLE} subtitle={projectName} refresh={refresh}>
      {!data && !error && <ListSkeleton rowCount={6} />}
      {!data && error && (
        <ErrorState
          title="Could not load the access log"
          error={error}
          onRetry={() => void refetch()}
          isRetrying={isFetching}
        />
      )}
      {data && (
        <>
          <AppText variant="note" color="textMuted">
            Every change to the team, newest first. No member can edit or delete an entry.
          </AppText>
          <ListGroup>
            {data.pages.flat().map((event) => (
              <AccessEventRow key={event.id} event={event} />
            ))}
          </ListGroup>
        </>
      )}
      {hasNextPage && (
        <Button
          variant="secondary"
          label="Show earlier entries"
          onPress={loadMore.run}
          isLoading={loadMore.isRunning}
        />
      )}
    </Screen>
  );
}
