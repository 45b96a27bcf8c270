import type { ReactNode } from 'react';

import { SampleRow } from '@/components/sample/SampleRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermission, useProjectSummary } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { formatNumber } from '@/utils/formatNumber';

const MAX_ROW_COUNT = 5;

export function RecentSamples({ assetId }: { assetId: string }): ReactNode {
  const samples = useRecords((records) => records.getAssetSamples(assetId));
  const navigation = useAppNavigation();
  const canCreate = usePermission('create');
  const { sampleScope } = useProjectSummary().membership;
  const seeAllAction = {
    label: `See all ${formatNumber(samples.length)}`,
    onPress: () => navigation.popTo('Tabs', { screen: 'Tables', params: { assetId } }),
  };

  return (
    <>
      <SectionTitle
        title={sampleScope === 'own' ? 'Your recent samples' : 'Recent samples'}
        action={samples.length > MAX_ROW_COUNT ? seeAllAction : undefined}
      />
      <ListGroup>
        {samples.slice(0, MAX_ROW_COUNT).map((sample) => (
          <SampleRow key={sample.id} sample={sample} />
        ))}
        {samples.length === 0 && (
          <ListRow
            icon="science"
            title="No samples yet"
            subtitle={
              canCreate
                ? 'Tap Add Sample to record the first one.'
                : 'They appear here as they are collected.'
            }
          />
        )}
      </ListGroup>
    </>
  );
}
