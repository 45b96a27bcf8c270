import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseLayerThumbnail } from '@/components/map/BaseLayerThumbnail';
import { AreaStatus } from '@/components/offline/AreaStatus';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { BASE_LAYER_LABELS } from '@/services/map/baseLayers';
import { isUnfinished } from '@/services/offline/estimateDownload';
import { SPACING } from '@/theme/metrics';
import type { OfflineArea } from '@/types/offline';

export function OfflineAreaCard({ area }: { area: OfflineArea }): ReactNode {
  const { offlineAreas } = useServices();
  const { requestConfirmation } = useOverlays();

  const remove = useAction(async () => {
    const isConfirmed =
      area.state !== 'ready' ||
      (await requestConfirmation({
        title: `Delete ${area.name}?`,
        message: 'Its map will need a connection again. Assets and samples are not affected.',
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed) await offlineAreas.removeArea(area);
  });

  return (
    <Card>
      <View style={styles.header}>
        <BaseLayerThumbnail baseLayer={area.baseLayer} style={styles.thumbnail} />
        <View style={styles.titles}>
          <AppText variant="heading" numberOfLines={2}>
            {area.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {`${BASE_LAYER_LABELS[area.baseLayer]} · zoom ${area.minZoom} to ${area.maxZoom}`}
          </AppText>
        </View>
        {isUnfinished(area) ? (
          <IconButton icon="close" label={`Cancel ${area.name}`} onPress={remove.run} />
        ) : (
          <IconButton icon="delete-outline" label={`Delete ${area.name}`} onPress={remove.run} />
        )}
      </View>
      <AreaStatus area={area} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  thumbnail: { width: 52, height: 52 },
  titles: { flex: 1, paddingLeft: SPACING.md },
});
