import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useUser } from '@/contexts/UserSessionContext';
import type { Account } from '@/types/api';

const REFRESH_INTERVAL_MS = 10_000;

/**
 * Returns the stored profile, and polls for changes: an edit or a key reset on another device, or a
 * reset on this one whose response was lost.
 */
export function useProfile(): Account {
  const { account } = useUser();
  useQuery({
    queryKey: ['profile'],
    queryFn: () => account.refreshProfile().then(() => null),
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  return useStore(account.profile.store);
}
