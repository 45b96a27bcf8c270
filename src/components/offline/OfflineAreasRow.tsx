import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@/components/shared/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatStorageSize } from '@/services/offline/describeArea';
import { getUsedBytes } from '@/services/offline/estimateDownload';

export function OfflineAreasRow(): ReactNode {
  const navigation = useAppNavigation();
  const usedBytes = useStore(useServices().offlineAreas.areas, getUsedBytes);

  return (
    <ListRow
      icon="download-for-offline"
      title="Offline Areas"
      value={usedBytes > 0 ? formatStorageSize(usedBytes) : 'None'}
      onPress={() => navigation.navigate('OfflineAreas')}
    />
  );
}
