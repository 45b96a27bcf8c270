import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '@/components/asset/Sparkline';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Readout } from '@/components/shared/Readout';
import { useRecords } from '@/hooks/useRecords';
import { findSampleTrend } from '@/services/samples/sampleTrend';
import { formatNumber } from '@/utils/formatNumber';

/** The latest value of an asset's first number field, with its recent trend. */
export function TrendCard({ assetId }: { assetId: string }): ReactNode {
  const samples = useRecords((records) => records.getAssetSamples(assetId));
  const fields = useRecords((records) => records.getActiveFields());
  const trend = useMemo(() => findSampleTrend(samples, fields), [samples, fields]);
  if (!trend) return null;

  const { field, latestValue, points } = trend;
  const summary = points.map(({ value }) => formatNumber(value)).join('; ');
  return (
    <Card style={styles.card}>
      <View style={styles.readout}>
        <AppText variant="caption" color="textMuted">
          {`${field.label} · latest`}
        </AppText>
        <Readout value={formatNumber(latestValue)} unit={field.unit} />
      </View>
      {points.length > 1 && (
        <View
          accessible
          role="img"
          aria-label={`${field.label}, oldest first: ${summary}`}
          style={styles.chart}
        >
          <Sparkline points={points} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  readout: { flexShrink: 1 },
  chart: { flex: 1, minWidth: 88, maxWidth: 176 },
});
