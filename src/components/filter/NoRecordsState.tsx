import type { ReactNode } from 'react';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermission } from '@/hooks/useProjectSummary';

const NEXT_STEPS = {
  assets: 'Add your traps, plots or sites on the map, or import them from a file.',
  samples: 'Open an asset on the map or scan its tag, then add a sample.',
};

/** Shown when the project has no records of `kind`, whatever the filter. */
export function NoRecordsState({ kind }: { kind: keyof typeof NEXT_STEPS }): ReactNode {
  const navigation = useAppNavigation();
  const canCreate = usePermission('create');

  return (
    <EmptyState
      icon={kind === 'samples' ? 'science' : undefined}
      title={`No ${kind} yet`}
      message={canCreate ? NEXT_STEPS[kind] : 'They appear here as soon as your team adds them.'}
    >
      <Button
        icon="map"
        label="Open the map"
        onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
      />
      {canCreate && (
        <Button
          variant="link"
          label="Import a file"
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </EmptyState>
  );
}
