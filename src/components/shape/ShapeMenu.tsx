import type { ReactNode } from 'react';

import { ActionSheet } from '@/components/shared/ActionSheet';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { usePermission } from '@/hooks/useProjectSummary';
import { EMPTY_FILTER, type RecordFilter } from '@/services/filters/recordFilter';
import type { Shape } from '@/types/records';

interface ShapeMenuProps {
  shape: Shape;
  onRename: () => void;
  onClose: () => void;
}

export function ShapeMenu({ shape, onRename, onClose }: ShapeMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const canEdit = usePermission('edit', shape);
  const canDelete = usePermission('delete', shape);
  const deleteRecord = useDeleteRecord();
  const deletion = useAction(async () => {
    if (await deleteRecord(shape)) navigation.goBack();
  });
  const hasArea = shape.kind !== 'line';
  const filter: RecordFilter = { ...EMPTY_FILTER, assets: { kind: 'shape', shapeId: shape.id } };

  return (
    <ActionSheet
      title={shape.name}
      onClose={onClose}
      actions={[
        canEdit && { icon: 'drive-file-rename-outline', title: 'Rename', onPress: onRename },
        hasArea && {
          icon: 'table-rows',
          title: 'Show what is inside in Tables',
          onPress: () =>
            navigation.popTo('Tabs', { screen: 'Tables', params: { shapeId: shape.id } }),
        },
        hasArea && {
          icon: 'ios-share',
          title: 'Export the samples inside',
          onPress: () => navigation.navigate('Export', { kind: 'samples', filter }),
        },
        {
          icon: 'history',
          title: 'History',
          onPress: () => navigation.navigate('History', { recordId: shape.id }),
        },
        canDelete && {
          icon: 'delete-outline',
          tone: 'danger',
          title: 'Delete',
          onPress: deletion.run,
        },
      ]}
    />
  );
}
