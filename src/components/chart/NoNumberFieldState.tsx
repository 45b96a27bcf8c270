import type { ReactNode } from 'react';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermission } from '@/hooks/useProjectSummary';

export function NoNumberFieldState(): ReactNode {
  const navigation = useAppNavigation();
  const canManageProject = usePermission('manageProject');
  const request = canManageProject ? 'Add one' : 'Ask the Owner or an Admin to add one';

  return (
    <EmptyState
      icon="show-chart"
      title="Charts need a number field"
      message={`${request} to the sample form, such as a count or a pH.`}
    >
      {canManageProject && (
        <Button
          icon="tune"
          label="Edit sample fields"
          onPress={() => navigation.navigate('ProjectSettings')}
        />
      )}
    </EmptyState>
  );
}
