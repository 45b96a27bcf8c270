import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useOpenProject } from '@/contexts/OpenProjectContext';

/** Returns a function from a user id to a display name. It covers former members too. */
export function useMemberName(): (userId: string) => string {
  const list = useStore(useOpenProject().members.store);

  return useCallback(
    (userId) => {
      const member = list?.members.find((candidate) => candidate.userId === userId);
      const formerMember = list?.formerMembers.find((candidate) => candidate.userId === userId);
      return member?.displayName ?? member?.email ?? formerMember?.displayName ?? 'A former member';
    },
    [list],
  );
}
