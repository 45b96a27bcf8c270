import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { ProjectSession } from '@/services/projects/ProjectSession';

export const OpenProjectContext = createContext<ProjectSession | null>(null);

export function useOpenProject(): ProjectSession {
  return useRequiredContext(OpenProjectContext, 'OpenProjectContext');
}
