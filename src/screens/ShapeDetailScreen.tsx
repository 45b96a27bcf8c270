import { useState, type ReactNode } from 'react';

import { UnavailableRecordScreen } from '@/components/history/UnavailableRecordScreen';
import { AssetsInsideSection } from '@/components/shape/AssetsInsideSection';
import { ShapeFiguresCard } from '@/components/shape/ShapeFiguresCard';
import { ShapeMap } from '@/components/shape/ShapeMap';
import { ShapeMenu } from '@/components/shape/ShapeMenu';
import { ShapeNameSheet } from '@/components/shape/ShapeNameSheet';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useMemberName } from '@/hooks/useMemberName';
import { usePermission } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { useShareShape } from '@/hooks/useShareShape';
import { useStoredDrawing } from '@/hooks/useStoredDrawing';
import { TOOL_LABELS } from '@/services/shapes/describeShape';
import type { Shape } from '@/types/records';
import { formatDay } from '@/utils/formatDate';

export function ShapeDetailScreen(): ReactNode {
  const { shapeId } = useRouteParams<'ShapeDetail'>();
  const shape = useRecords((records) => records.findRecord('shape', shapeId));
  if (!shape || shape.deleted) return <UnavailableRecordScreen noun="shape" record={shape} />;

  return <ShapeDetail shape={shape} />;
}

function ShapeDetail({ shape }: { shape: Shape }): ReactNode {
  const project = useOpenProject();
  const navigation = useAppNavigation();
  const getMemberName = useMemberName();
  const canEdit = usePermission('edit', shape);
  const share = useShareShape(shape);
  const hasUnsavedEdit = useStoredDrawing(shape.id) !== undefined;
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const openEditor = () => navigation.navigate('Measure', { mode: 'draw', shapeId: shape.id });

  return (
    <Screen
      title={shape.name}
      subtitle={`${TOOL_LABELS[shape.kind]} · ${getMemberName(shape.createdBy)} · ${formatDay(shape.createdAt)}`}
      actions={[{ icon: 'more-vert', label: 'More', onPress: () => setOpenSheet('menu') }]}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="ios-share"
            label="Share GeoJSON"
            isLoading={share.isRunning}
            onPress={share.run}
          />
          {canEdit && <Button icon="edit" label="Edit" onPress={openEditor} />}
        </ButtonRow>
      }
    >
      {canEdit && hasUnsavedEdit && (
        <Banner
          tone="info"
          icon="edit"
          message="You have unsaved changes to this shape."
          action={{ label: 'Resume', onPress: openEditor }}
        />
      )}
      <ShapeMap shape={shape} />
      <ShapeFiguresCard shape={shape} />
      {shape.kind !== 'line' && <AssetsInsideSection shape={shape} />}
      {openSheet === 'menu' && (
        <ShapeMenu shape={shape} onRename={() => setOpenSheet('rename')} onClose={closeSheet} />
      )}
      {openSheet === 'rename' && (
        <ShapeNameSheet
          title="Rename shape"
          initialName={shape.name}
          onSave={(name) => project.saveRecords([{ ...shape, name }])}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
