import { useMemo, useState, type ReactNode } from 'react';

import { RecordMap } from '@/components/record/RecordMap';
import { RecordMenu } from '@/components/record/RecordMenu';
import { SavedPhotos } from '@/components/record/SavedPhotos';
import { UnsyncedBadge } from '@/components/record/UnsyncedBadge';
import { StampCard } from '@/components/sample/StampCard';
import { ValueRow } from '@/components/sample/ValueRow';
import { Button } from '@/components/shared/Button';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { NO_FIX_ACCURACY_M } from '@/constants/records';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberName } from '@/hooks/useMemberName';
import { usePermission } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { describeAsset } from '@/services/assets/describeAsset';
import { formatSampleValue } from '@/services/samples/describeSample';
import { listVisibleFields } from '@/services/samples/sampleSchema';
import { formatStampTime } from '@/services/samples/sampleStamp';
import type { Asset, Sample } from '@/types/records';

export function SampleDetail({ sample, asset }: { sample: Sample; asset: Asset }): ReactNode {
  const navigation = useAppNavigation();
  const getMemberName = useMemberName();
  const canEdit = usePermission('edit', sample);
  const { userId } = useOpenProject().context;
  // A move saves a copy, whose author is the user who moves it.
  const canMove = canEdit && sample.createdBy === userId;
  const fields = useRecords((records) => records.getFields());
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openForm = () =>
    navigation.navigate('SampleForm', { assetId: asset.id, sampleId: sample.id });
  const moveAction = {
    icon: 'swap-horiz',
    title: 'Move to another asset',
    onPress: () => navigation.navigate('MoveSample', { sampleId: sample.id }),
  } as const;

  return (
    <Screen
      title="Sample"
      subtitle={describeAsset(asset)}
      actions={[{ icon: 'more-vert', label: 'More', onPress: () => setIsMenuOpen(true) }]}
      footer={canEdit && <Button icon="edit" label="Edit" onPress={openForm} />}
    >
      <SampleMap sample={sample} asset={asset} />
      <StampCard stamp={sample} asset={asset} />
      <ListGroup>
        {listVisibleFields(fields, sample.values).map((field) => (
          <ValueRow
            key={field.id}
            label={field.isArchived ? `${field.label} (archived)` : field.label}
            value={formatSampleValue(field, sample.values[field.id])}
          />
        ))}
      </ListGroup>

      <SavedPhotos record={sample} />

      <ListGroup>
        <ListRow
          icon="person"
          title={`Taken by ${getMemberName(sample.createdBy)}`}
          subtitle={formatStampTime(sample)}
          trailing={<UnsyncedBadge recordId={sample.id} />}
        />
        <ListRow
          icon="place"
          title={asset.name}
          subtitle="Open asset"
          onPress={() => navigation.navigate('AssetDetail', { assetId: asset.id }, { pop: true })}
        />
      </ListGroup>
      {isMenuOpen && (
        <RecordMenu
          record={sample}
          actions={[canMove && moveAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

function SampleMap({ sample, asset }: { sample: Sample; asset: Asset }): ReactNode {
  const sampleColor = useTheme().colors.header;
  const assetColor = useRecords((records) => asset.color ?? records.getDefaultMarkerColor());
  const hasFix = sample.accuracyM !== NO_FIX_ACCURACY_M;
  const points = useMemo(
    () => [
      { ...asset, color: assetColor },
      { ...sample, color: hasFix ? sampleColor : assetColor },
    ],
    [asset, assetColor, sample, sampleColor, hasFix],
  );

  return (
    <RecordMap
      label="Map of the sample and its asset"
      points={points}
      leadingBadge={hasFix ? { icon: 'radio-button-unchecked', label: 'Sampled here' } : null}
      trailingBadge={null}
    />
  );
}
