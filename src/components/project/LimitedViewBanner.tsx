import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { useProjectSummary } from '@/hooks/useProjectSummary';
import { hasLimitedView } from '@/services/access/permissions';

/** Tells a restricted member that figures and lists cover only part of the project. */
export function LimitedViewBanner(): ReactNode {
  const { membership } = useProjectSummary();
  if (!hasLimitedView(membership)) return null;

  const limits = [
    membership.assetScope === 'assigned' && 'the assets assigned to you',
    membership.sampleScope === 'own' && 'your own samples',
  ];
  return (
    <Banner
      tone="info"
      icon="visibility"
      title="Limited view."
      message={`You see only ${limits.filter(Boolean).join(' and ')}.`}
    />
  );
}
