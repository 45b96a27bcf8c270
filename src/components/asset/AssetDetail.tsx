import { memo, useState, type ReactNode } from 'react';

import { AssetLocatorMap } from '@/components/asset/AssetLocatorMap';
import { AssetSummary } from '@/components/asset/AssetSummary';
import { CodeConflictBanner } from '@/components/asset/CodeConflictBanner';
import { RecentSamples } from '@/components/asset/RecentSamples';
import { TrendCard } from '@/components/asset/TrendCard';
import { RecordMenu } from '@/components/record/RecordMenu';
import { SavedPhotos } from '@/components/record/SavedPhotos';
import { UnsavedDraftBanner } from '@/components/record/UnsavedDraftBanner';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberName } from '@/hooks/useMemberName';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { usePermission, useProjectName } from '@/hooks/useProjectSummary';
import { useToday } from '@/hooks/useToday';
import { buildPhotoInputs } from '@/services/photos/buildPhotoInputs';
import type { Asset } from '@/types/records';
import { formatRelativeDay } from '@/utils/formatDate';
import { formatCount } from '@/utils/formatNumber';

export const AssetDetail = memo(function AssetDetail({ asset }: { asset: Asset }): ReactNode {
  const assetId = asset.id;
  const project = useOpenProject();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const projectName = useProjectName();
  const getMemberName = useMemberName();
  const canCreate = usePermission('create');
  const canEdit = usePermission('edit', asset);
  const todayMs = useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { openPicker, pickerSheet } = usePhotoPicker(async (drafts) => {
    await project.saveRecords(buildPhotoInputs(drafts, { assetId, sampleId: null }));
    showToast({ message: `${formatCount(drafts.length, 'photo')} added` });
  });

  const openAssetForm = () => navigation.navigate('AssetForm', { assetId });
  const openSampleForm = () => navigation.navigate('SampleForm', { assetId });
  const editAction = { icon: 'edit', label: 'Edit', onPress: openAssetForm } as const;
  const moreAction = {
    icon: 'more-vert',
    label: 'More',
    onPress: () => setIsMenuOpen(true),
  } as const;

  return (
    <Screen
      title={asset.name}
      subtitle={projectName}
      actions={canEdit ? [editAction, moreAction] : [moreAction]}
      footer={
        canCreate && (
          <Button variant="accent" icon="add" label="Add Sample" onPress={openSampleForm} />
        )
      }
    >
      <AssetLocatorMap asset={asset} />
      <AssetSummary asset={asset} />
      <CodeConflictBanner asset={asset} onFix={canEdit ? openAssetForm : undefined} />
      <UnsavedDraftBanner assetId={assetId} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="directions"
          label="Navigate"
          onPress={() => navigation.navigate('Navigate', { assetId })}
        />
        {canCreate && (
          <Button variant="secondary" icon="add-a-photo" label="Add Photo" onPress={openPicker} />
        )}
      </ButtonRow>
      <TrendCard assetId={assetId} />
      <SavedPhotos record={asset} />
      {/* Remounts the memoised rows after midnight, when `Today` becomes `Yesterday`. */}
      <RecentSamples key={todayMs} assetId={assetId} />
      <AppText variant="caption" color="textMuted" isCentered>
        {`Added by ${getMemberName(asset.createdBy)} ${formatRelativeDay(asset.createdAt)}`}
      </AppText>

      {pickerSheet}
      {isMenuOpen && (
        <RecordMenu
          record={asset}
          actions={[
            asset.code !== null &&
              !asset.hasCodeConflict && {
                icon: 'qr-code-2',
                title: 'Print tag label',
                onPress: () => navigation.navigate('TagLabels', { assetIds: [assetId] }),
              },
            {
              icon: 'radar',
              title: canCreate ? 'Draw a zone round it' : 'Measure a zone round it',
              onPress: () =>
                navigation.navigate('Measure', { mode: canCreate ? 'draw' : 'measure', assetId }),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
});
