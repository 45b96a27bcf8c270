import { parseISO } from 'date-fns';
import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { usePermission, useProjectSummary } from '@/hooks/useProjectSummary';
import { formatDate } from '@/utils/formatDate';

/** Renders nothing unless the user's membership has an end date. */
export function EndDateBanner(): ReactNode {
  const { expiresAt } = useProjectSummary().membership;
  const canCreate = usePermission('create');
  if (expiresAt === null) return null;

  return (
    <Banner
      tone="info"
      icon="event"
      title={`You have access until ${formatDate(parseISO(expiresAt))}.`}
      message={canCreate ? 'Sync your work before then.' : 'The project then leaves this phone.'}
    />
  );
}
