import type { ReactNode } from 'react';

import { NoMatchesState } from '@/components/filter/NoMatchesState';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ExportKind } from '@/services/export/exportFile';
import { EMPTY_FILTER, type RecordFilter } from '@/services/filters/recordFilter';

interface NothingToExportProps {
  kind: ExportKind;
  filter: RecordFilter;
  onFilterChange: (filter: RecordFilter) => void;
}

export function NothingToExport({ kind, filter, onFilterChange }: NothingToExportProps): ReactNode {
  const navigation = useAppNavigation();
  const hasAssetFilter = kind !== 'shapes' && filter.assets.kind !== 'all';
  const hasDateFilter = kind === 'samples' && filter.dateRange.kind !== 'all';

  if (hasAssetFilter || hasDateFilter) {
    return (
      <NoMatchesState
        kind={kind}
        message="Try wider filters."
        onClear={() => onFilterChange(EMPTY_FILTER)}
      />
    );
  }

  return (
    <EmptyState
      title={`No ${kind} yet`}
      message="Once the project has some, you can export them here."
    >
      <Button
        variant="secondary"
        label="Open the map"
        onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
      />
    </EmptyState>
  );
}
