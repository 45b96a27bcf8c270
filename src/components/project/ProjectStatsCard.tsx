import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { FieldLabel } from '@/components/shared/FieldLabel';
import { Icon } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { StatRow } from '@/components/shared/StatRow';
import { Touchable } from '@/components/shared/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecords } from '@/hooks/useRecords';
import { countRecentlySampled } from '@/services/map/roundProgress';
import { SIZE, SPACING } from '@/theme/metrics';
import { formatNumber } from '@/utils/formatNumber';

export function ProjectStatsCard(): ReactNode {
  const navigation = useAppNavigation();
  const description = useRecords((records) => records.findSettings()?.description);
  const assetCount = useRecords((records) => records.getAssets().length);
  const sampleCount = useRecords((records) => records.getSamples().length);
  const shapeCount = useRecords((records) => records.getShapes().length);
  const photoCount = useRecords((records) => records.getPhotos().length);
  const sampledCount = useRecords((records) =>
    countRecentlySampled(records.getLatestSamples(), Date.now()),
  );

  return (
    <Card>
      {description ? (
        <AppText variant="note" color="textMuted">
          {description}
        </AppText>
      ) : null}
      <StatRow
        stats={[
          { label: 'Assets', value: formatNumber(assetCount) },
          { label: 'Samples', value: formatNumber(sampleCount) },
          { label: 'Shapes', value: formatNumber(shapeCount) },
          { label: 'Photos', value: formatNumber(photoCount) },
        ]}
      />
      {assetCount > 0 && (
        <Touchable
          accessibilityHint="Shows the other assets on the map"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Map', params: { roundFilter: 'notInWeek' } })
          }
          style={styles.round}
        >
          <View style={styles.progress}>
            <FieldLabel
              label="Sampled in the last 7 days"
              detail={`${formatNumber(sampledCount)} of ${formatNumber(assetCount)}`}
            />
            <ProgressBar label="Sampled in the last 7 days" fraction={sampledCount / assetCount} />
          </View>
          <Icon name="chevron-right" color="textMuted" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  round: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  progress: { flex: 1 },
});
