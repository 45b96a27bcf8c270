import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { ListGroup } from '@/components/shared/ListGroup';
import { StatRow } from '@/components/shared/StatRow';
import { useRecords } from '@/hooks/useRecords';
import { filterSamplesByAsset } from '@/services/filters/recordFilter';
import { summarizeSamples } from '@/services/shapes/summarizeSamples';
import { SPACING } from '@/theme/metrics';
import type { Asset } from '@/types/records';
import { formatDay } from '@/utils/formatDate';
import { formatNumber } from '@/utils/formatNumber';

/** Summarises every sample of `assets`. */
export function SampleSummaryCard({ assets }: { assets: readonly Asset[] }): ReactNode {
  const samples = useRecords((records) => records.getSamples());
  const fields = useRecords((records) => records.getActiveFields());
  const summary = useMemo(
    () => summarizeSamples(filterSamplesByAsset(samples, assets), fields),
    [samples, assets, fields],
  );
  if (!summary)
    return <Banner tone="neutral" message="No samples have been taken inside this shape yet." />;

  return (
    <ListGroup>
      <View style={styles.section}>
        <StatRow
          stats={[
            { label: 'Samples', value: formatNumber(summary.sampleCount) },
            {
              label: 'Assets',
              value: `${formatNumber(summary.sampledAssetCount)} of ${formatNumber(assets.length)}`,
            },
            { label: 'Latest', value: formatDay(summary.latestTakenAt) },
          ]}
        />
      </View>
      {summary.fieldSummaries.map(({ field, total, mean, maximum }) => (
        <View key={field.id} style={styles.section}>
          <AppText variant="label">
            {field.unit ? `${field.label} (${field.unit})` : field.label}
          </AppText>
          <StatRow
            stats={[
              { label: 'Total', value: formatNumber(total, 2) },
              { label: 'Mean', value: formatNumber(mean, 2) },
              { label: 'Highest', value: formatNumber(maximum) },
            ]}
          />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, padding: 14 },
});
