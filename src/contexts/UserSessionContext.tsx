import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { UserSession } from '@/services/auth/Authenticator';
import { SyncScheduler } from '@/services/sync/SyncScheduler';

// Results hold decrypted data, so none outlives its screen. Offline, a query fails at once.
const QUERY_DEFAULTS = { queries: { gcTime: 0, retry: false, networkMode: 'always' } } as const;

const UserSessionContext = createContext<{ user: UserSession; scheduler: SyncScheduler } | null>(
  null,
);

export function UserSessionProvider({
  user,
  children,
}: {
  user: UserSession;
  children: ReactNode;
}): ReactNode {
  const [value] = useState(() => ({ user, scheduler: new SyncScheduler(user) }));
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  const currentKey = useStore(user.account.currentKey);

  useEffect(() => (currentKey ? value.scheduler.start() : undefined), [currentKey, value]);

  return (
    <UserSessionContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </UserSessionContext>
  );
}

export function useUser(): UserSession {
  return useRequiredContext(UserSessionContext, 'UserSessionContext').user;
}

export function useSyncScheduler(): SyncScheduler {
  return useRequiredContext(UserSessionContext, 'UserSessionContext').scheduler;
}
