import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Banner } from '@/components/shared/Banner';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { TextButton } from '@/components/shared/TextButton';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  describeFailure,
  describeTransfer,
  formatStorageSize,
} from '@/services/offline/describeArea';
import { SPACING } from '@/theme/metrics';
import type { OfflineArea } from '@/types/offline';

/** An area's state, with the action that the state allows. */
export function AreaStatus({ area }: { area: OfflineArea }): ReactNode {
  const navigation = useAppNavigation();
  const { offlineAreas } = useServices();
  const isOnline = useIsOnline();
  const progress = useStore(offlineAreas.progress, (progressById) => progressById[area.id]);
  const retry = useAction(() => offlineAreas.retryArea(area));

  if (area.state === 'failed') {
    return (
      <Banner
        tone="danger"
        message={describeFailure(area)}
        action={{ label: 'Retry', onPress: retry.run }}
      />
    );
  }

  if (area.state === 'ready') {
    return (
      <View style={[styles.row, styles.readyRow]}>
        <Badge
          tone="success"
          icon="offline-pin"
          label={`Ready · ${formatStorageSize(area.sizeBytes)}`}
        />
        <TextButton
          label="Show on map"
          aria-label={`Show on map: ${area.name}`}
          onPress={() => navigation.navigate('OfflineAreaMap', { area })}
        />
      </View>
    );
  }

  return (
    <View style={styles.progress}>
      <ProgressBar label={`Download of ${area.name}`} fraction={progress?.fraction ?? 0} />
      <View style={styles.row}>
        <AppText variant="captionStrong">{describeTransfer(area, isOnline)}</AppText>
        {progress && (
          <AppText variant="caption" color="textMuted">
            {`${Math.round(progress.fraction * 100)}% · ${formatStorageSize(progress.sizeBytes)}`}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // The button's touch target extends into the card's padding.
  readyRow: { marginVertical: -10 },
  progress: { gap: SPACING.sm },
});
