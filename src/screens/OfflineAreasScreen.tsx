import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { MapTokenBanner } from '@/components/map/MapTokenBanner';
import { OfflineAreaCard } from '@/components/offline/OfflineAreaCard';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatStorageSize } from '@/services/offline/describeArea';
import { getUsedBytes, MAX_OFFLINE_BYTES } from '@/services/offline/estimateDownload';

export function OfflineAreasScreen(): ReactNode {
  const navigation = useAppNavigation();
  const areas = useStore(useServices().offlineAreas.areas);
  const newestAreasFirst = [...areas].reverse();

  return (
    <Screen
      title="Offline Areas"
      subtitle={`${formatStorageSize(getUsedBytes(areas))} of ${formatStorageSize(MAX_OFFLINE_BYTES)} used on this phone`}
      footer={
        <Button
          variant="accent"
          icon="download"
          label="Download an area"
          onPress={() => navigation.navigate('DownloadArea')}
        />
      }
    >
      <MapTokenBanner />
      {newestAreasFirst.map((area) => (
        <OfflineAreaCard key={area.id} area={area} />
      ))}
      {areas.length === 0 ? (
        <EmptyState
          icon="download"
          title="Take the map with you"
          message="Download an area before you leave, and its map works with no signal."
        />
      ) : (
        <AppText variant="caption" color="textMuted" isCentered>
          Places you have viewed are also kept for a while, but only a downloaded area is sure to
          work with no signal.
        </AppText>
      )}
    </Screen>
  );
}
