import { useStore } from 'zustand';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { hasPermission, type Action, type PermissionTarget } from '@/services/access/permissions';
import { getProjectName } from '@/services/projects/describeProject';
import type { ProjectSummary } from '@/types/projects';

export function useProjectSummary(): ProjectSummary {
  return useStore(useOpenProject().summary.store);
}

export function useProjectName(): string {
  return useStore(useOpenProject().summary.store, getProjectName);
}

export function usePermission(action: Action, record?: PermissionTarget): boolean {
  return useStore(
    useOpenProject().summary.store,
    ({ status, membership }) =>
      status !== 'accessLost' && hasPermission(membership, action, record),
  );
}
