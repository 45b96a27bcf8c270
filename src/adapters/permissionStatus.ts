import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/types/coreAdapters';

export function toPermissionStatus({
  granted,
  canAskAgain,
  status,
}: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? status : 'blocked';
}
