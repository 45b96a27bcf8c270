import type { ReactNode } from 'react';

import { Badge } from '@/components/shared/Badge';
import { ROLE_LABELS } from '@/services/access/permissions';
import type { Role } from '@/types/api';

export function RoleBadge({ role }: { role: Role }): ReactNode {
  return (
    <Badge
      label={ROLE_LABELS[role]}
      tone={role === 'owner' || role === 'admin' ? 'info' : 'neutral'}
    />
  );
}
