import { useState, type ReactNode } from 'react';

import { AssetPickerSheet } from '@/components/filter/AssetPickerSheet';
import { ScopeRow } from '@/components/member/ScopeRow';
import { useProjectSummary } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import type { AccessRequest } from '@/services/members/accessRequest';
import { countAssignedAssets } from '@/services/members/visibleRecords';
import { formatNumber } from '@/utils/formatNumber';

interface AssetScopeRowProps {
  access: AccessRequest;
  onChange: (changes: Partial<AccessRequest>) => void;
}

export function AssetScopeRow({ access, onChange }: AssetScopeRowProps): ReactNode {
  const hasRecords = useProjectSummary().status === 'ready';
  const assetCount = useRecords((records) => records.getAssets().length);
  const assignedCount = useRecords((records) => countAssignedAssets(records, access.assetIds));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleScopeChange(assetScope: AccessRequest['assetScope']): void {
    onChange({ assetScope });
    if (assetScope === 'assigned' && hasRecords && assetCount > 0 && assignedCount === 0) {
      setIsPickerOpen(true);
    }
  }

  return (
    <>
      <ScopeRow
        title="Sees assets"
        limit={{ value: 'assigned', label: 'Assigned' }}
        value={access.assetScope}
        onChange={handleScopeChange}
        link={
          hasRecords &&
          access.assetScope === 'assigned' && {
            label: `${formatNumber(assignedCount)} of ${formatNumber(assetCount)} · Choose`,
            onPress: () => setIsPickerOpen(true),
          }
        }
      />
      {isPickerOpen && (
        <AssetPickerSheet
          title="Assigned assets"
          selectedIds={access.assetIds}
          onDone={(assetIds) => onChange({ assetIds })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
