import { format } from 'date-fns';

import { formatRelativeDay } from '@/utils/formatDate';

/** Example: `Last synced today, 7:58`. */
export function describeLastSync(lastSyncedAt: number | null): string {
  if (lastSyncedAt === null) return 'Not synced yet';
  return `Last synced ${formatRelativeDay(lastSyncedAt)}, ${format(lastSyncedAt, 'H:mm')}`;
}
