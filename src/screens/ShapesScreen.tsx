import type { ReactNode } from 'react';

import { ShapeList } from '@/components/shape/ShapeList';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermission, useProjectName } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';

export function ShapesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const projectName = useProjectName();
  const shapes = useRecords((records) => records.getShapes());
  const canCreate = usePermission('create');
  const isEmpty = shapes.length === 0;

  const mainButton = canCreate ? (
    <Button
      variant="accent"
      icon="polyline"
      label="Draw a shape"
      onPress={() => navigation.navigate('Measure', { mode: 'draw' })}
    />
  ) : (
    <Button
      icon="straighten"
      label="Measure"
      onPress={() => navigation.navigate('Measure', { mode: 'measure' })}
    />
  );

  return (
    <Screen
      title="Shapes"
      subtitle={projectName}
      isScrollable={isEmpty}
      footer={!isEmpty && mainButton}
    >
      {isEmpty ? (
        <EmptyState
          icon="polyline"
          title="No shapes yet"
          message="Paddocks, transects and zones that your team saves appear here with their size."
        >
          {mainButton}
        </EmptyState>
      ) : (
        <ShapeList shapes={shapes} />
      )}
    </Screen>
  );
}
