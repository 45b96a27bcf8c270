import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProjectSummary } from '@/hooks/useProjectSummary';
import { formatCount } from '@/utils/formatNumber';

/** Renders nothing unless a member's key awaits the approval of this Owner or Admin. */
export function ApprovalBanner(): ReactNode {
  const navigation = useAppNavigation();
  const { pendingApprovalCount } = useProjectSummary();
  if (pendingApprovalCount === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="how-to-reg"
      message={`${formatCount(pendingApprovalCount, 'person is', 'people are')} waiting for approval.`}
      action={{ label: 'Review', onPress: () => navigation.navigate('Members') }}
    />
  );
}
