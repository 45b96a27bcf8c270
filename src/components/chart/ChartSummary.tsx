import type { ReactNode } from 'react';

import { Card } from '@/components/shared/Card';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { MarkerDot } from '@/components/shared/MarkerDot';
import { StatRow } from '@/components/shared/StatRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecords } from '@/hooks/useRecords';
import { describeAsset } from '@/services/assets/describeAsset';
import { formatSignificant } from '@/services/charts/chartText';
import type { Summary } from '@/services/charts/statistics';
import { formatSampleValue } from '@/services/samples/describeSample';
import type { SampleField } from '@/types/records';
import { formatDateTime } from '@/utils/formatDate';

interface ChartSummaryProps {
  summary: Summary;
  field: SampleField;
}

export function ChartSummary({ summary, field }: ChartSummaryProps): ReactNode {
  const { value, sample } = summary.highest;
  const navigation = useAppNavigation();
  const asset = useRecords((records) => records.findRecord('asset', sample.assetId));
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());

  return (
    <>
      <Card>
        <StatRow
          stats={[
            { label: 'Samples', value: formatSignificant(summary.sampleCount) },
            { label: 'Total', value: formatSignificant(summary.total) },
            { label: 'Median', value: formatSignificant(summary.median) },
            { label: 'Highest', value: formatSignificant(value) },
          ]}
        />
      </Card>
      {asset && (
        <ListGroup>
          <ListRow
            leading={<MarkerDot color={asset.color ?? defaultColor} size={14} />}
            title={`Highest: ${describeAsset(asset)}`}
            subtitle={`${formatSampleValue(field, value)} · ${formatDateTime(sample.takenAt)}`}
            onPress={() => navigation.navigate('AssetDetail', { assetId: asset.id })}
          />
        </ListGroup>
      )}
    </>
  );
}
