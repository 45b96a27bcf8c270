import type { ReactNode } from 'react';

import { Screen, type ScreenProps } from '@/components/shared/Screen';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useProjectName, useProjectSummary } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { ROLE_LABELS } from '@/services/access/permissions';
import { formatCount } from '@/utils/formatNumber';

/** A tab's frame, with the sync badge. Without `title`, the project's name is the title. */
export function ProjectTabScreen({
  title,
  ...screenProps
}: Omit<ScreenProps, 'title'> & { title?: string }): ReactNode {
  const projectName = useProjectName();
  const { membership } = useProjectSummary();
  const assetCount = useRecords((records) => records.getAssets().length);
  const roleAndCount = `${ROLE_LABELS[membership.role]} · ${formatCount(assetCount, 'asset')}`;

  return (
    <Screen
      title={title ?? projectName}
      subtitle={title ? projectName : roleAndCount}
      accessory={<SyncBadge />}
      {...screenProps}
    />
  );
}
