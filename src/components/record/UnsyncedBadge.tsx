import type { ReactNode } from 'react';

import { Badge } from '@/components/shared/Badge';
import { useIsUnsynced } from '@/hooks/useIsUnsynced';

export function UnsyncedBadge({ recordId }: { recordId: string }): ReactNode {
  return useIsUnsynced(recordId) && <Badge tone="warning" label="Unsynced" />;
}
