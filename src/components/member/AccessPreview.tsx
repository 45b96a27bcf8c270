import { useMemo, type ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { useProjectSummary } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { isExpired } from '@/services/access/permissions';
import { normalizeAccess, type AccessRequest } from '@/services/members/accessRequest';
import { getShortName } from '@/services/members/memberList';
import { countVisibleRecords } from '@/services/members/visibleRecords';
import type { Member } from '@/types/api';
import { formatCount } from '@/utils/formatNumber';

interface AccessPreviewProps {
  access: AccessRequest;
  /** Undefined for a new invite. */
  member?: Member;
}

/** Says what a member will see, before their access is saved. */
export function AccessPreview({ access, member }: AccessPreviewProps): ReactNode {
  const { status } = useProjectSummary();
  const assets = useRecords((records) => records.getAssets());
  const samples = useRecords((records) => records.getSamples());
  const userId = member?.userId ?? null;
  const { assetCount, sampleCount } = useMemo(
    () => countVisibleRecords({ assets, samples }, access, userId),
    [assets, samples, access, userId],
  );
  const effectiveAccess = normalizeAccess(access);
  const isAssigned = effectiveAccess.assetScope === 'assigned';
  const subject = member?.displayName ? getShortName(member) : 'They';

  if (isExpired(effectiveAccess)) {
    return (
      <Banner
        tone="warning"
        icon="event-busy"
        title="Access has ended."
        message="Choose a later date to bring them back, then approve them again."
      />
    );
  }
  if (status !== 'ready') {
    return (
      isAssigned && <Banner tone="neutral" message="You can choose assets once you are approved." />
    );
  }
  if (isAssigned && assetCount === 0) {
    return (
      <Banner
        tone="warning"
        icon="visibility-off"
        message={`${subject} will see no existing assets until you choose some.`}
      />
    );
  }
  return (
    <Banner
      tone="info"
      icon="visibility"
      message={`${subject} will see ${formatCount(assetCount, 'asset')} and ${formatCount(sampleCount, 'sample')}.`}
    />
  );
}
