import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { UnsyncedBadge } from '@/components/record/UnsyncedBadge';
import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { NO_FIX_ACCURACY_M } from '@/constants/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberName } from '@/hooks/useMemberName';
import { useRecords } from '@/hooks/useRecords';
import { describeSample } from '@/services/samples/describeSample';
import type { Sample } from '@/types/records';
import { formatDateTime } from '@/utils/formatDate';

export const SampleRow = memo(function SampleRow({ sample }: { sample: Sample }): ReactNode {
  const navigation = useAppNavigation();
  const getMemberName = useMemberName();
  const fields = useRecords((records) => records.getFields());
  const hasPhotos = useRecords((records) =>
    records.getAssetPhotos(sample.assetId).some(({ sampleId }) => sampleId === sample.id),
  );
  const details = [formatDateTime(sample.takenAt), getMemberName(sample.createdBy)];
  if (sample.accuracyM === NO_FIX_ACCURACY_M) details.push('No GPS fix');

  return (
    <ListRow
      title={describeSample(sample, fields)}
      subtitle={details.join(' · ')}
      trailing={
        <>
          {hasPhotos && (
            <View role="img" aria-label="Has photos">
              <Icon name="photo-camera" size={18} color="textMuted" />
            </View>
          )}
          <UnsyncedBadge recordId={sample.id} />
        </>
      }
      onPress={() => navigation.navigate('SampleDetail', { sampleId: sample.id })}
    />
  );
});
