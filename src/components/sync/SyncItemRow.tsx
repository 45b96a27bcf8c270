import type { ReactNode } from 'react';

import type { IconName } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { TextButton } from '@/components/shared/TextButton';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberName } from '@/hooks/useMemberName';
import { useProjectSummary } from '@/hooks/useProjectSummary';
import { describeSyncItem } from '@/services/syncReport/describeSyncItem';
import type { SyncItem } from '@/services/syncReport/syncItems';
import type { Collection } from '@/types/records';

const ICON_BY_COLLECTION: Record<Collection, IconName> = {
  project: 'tune',
  sample_field: 'tune',
  asset: 'place',
  sample: 'science',
  photo: 'photo-camera',
  shape: 'pentagon',
};

const TONE_BY_KIND = { waiting: 'info', rejected: 'danger', notice: 'warning' } as const;

interface SyncItemRowProps {
  item: SyncItem;
  /** Called for a draft, rejected work or a notice. */
  onShowDetails: (key: string) => void;
}

export function SyncItemRow({ item, onShowDetails }: SyncItemRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { records, photoUploader } = useOpenProject();
  const hasRecordRoutes = useProjectSummary().status === 'ready';
  const retryUpload = useAction((photoId: string) => photoUploader.retryUpload(photoId));
  const text = describeSyncItem(item, records, useMemberName());
  const showDetails = () => onShowDetails(item.key);

  function renderAction(label: string, onPress: () => void): ReactNode {
    return (
      hasRecordRoutes && (
        <TextButton label={label} aria-label={`${label} ${text.title}`} onPress={onPress} />
      )
    );
  }

  function findOpenHandler(id: string): (() => void) | undefined {
    const collection = hasRecordRoutes && records.findById(id)?.collection;
    if (collection === 'asset') return () => navigation.navigate('AssetDetail', { assetId: id });
    if (collection === 'sample') return () => navigation.navigate('SampleDetail', { sampleId: id });
    if (collection === 'shape') return () => navigation.navigate('ShapeDetail', { shapeId: id });
    return undefined;
  }

  switch (item.kind) {
    case 'duplicateCode': {
      const openForm = () => navigation.navigate('AssetForm', { assetId: item.asset.id });
      return (
        <ListRow
          {...text}
          icon="qr-code-2"
          tone="danger"
          trailing={renderAction('Fix', openForm)}
        />
      );
    }
    case 'failedPhoto': {
      const retryButton = renderAction('Retry', () => retryUpload.run(item.photo.id));
      return <ListRow {...text} icon="broken-image" tone="danger" trailing={retryButton} />;
    }
    case 'rejectedImage':
      return <ListRow {...text} icon="photo-camera" tone="danger" onPress={showDetails} />;
    case 'draft':
      return <ListRow {...text} icon="edit-note" tone="warning" onPress={showDetails} />;
    case 'drawing':
      return <ListRow {...text} icon="polyline" tone="warning" onPress={showDetails} />;
    case 'corruptRecord':
      return <ListRow {...text} icon="report" tone="warning" />;
    default:
      return (
        <ListRow
          {...text}
          icon={ICON_BY_COLLECTION[item.group.subject.record.collection]}
          tone={TONE_BY_KIND[item.kind]}
          onPress={item.kind === 'waiting' ? findOpenHandler(item.group.ownerId) : showDetails}
        />
      );
  }
}
