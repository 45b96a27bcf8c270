import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { groupMembers, type MemberGroups } from '@/services/members/memberList';

interface MembersResult {
  /** Null until the list has been fetched once on this device. */
  groups: MemberGroups | null;
  error: Error | null;
  refetchMembers: () => void;
}

/** Returns the open project's stored members, live, and fetches them again on mount. */
export function useMembers(): MembersResult {
  const project = useOpenProject();
  const list = useStore(project.members.store);
  const { error, refetch } = useQuery({
    queryKey: ['members', project.id],
    queryFn: () => project.refreshMembers().then(() => null),
  });

  const groups = useMemo(() => list && groupMembers(list.members), [list]);
  return { groups, error, refetchMembers: () => void refetch() };
}
