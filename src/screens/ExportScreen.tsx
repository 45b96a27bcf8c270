import { useState, type ReactNode } from 'react';

import { ExportedShapes } from '@/components/export/ExportedShapes';
import { ExportOptionList } from '@/components/export/ExportOptionList';
import { ExportSummary } from '@/components/export/ExportSummary';
import { NothingToExport } from '@/components/export/NothingToExport';
import { useExport } from '@/components/export/useExport';
import { FilterBar } from '@/components/filter/FilterBar';
import { LimitedViewBanner } from '@/components/project/LimitedViewBanner';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useProjectName } from '@/hooks/useProjectSummary';
import { DEFAULT_EXPORT_OPTIONS, type ExportKind } from '@/services/export/exportFile';
import { EMPTY_FILTER } from '@/services/filters/recordFilter';
import { formatCount } from '@/utils/formatNumber';

const KIND_OPTIONS = [
  { value: 'assets', label: 'Assets' },
  { value: 'samples', label: 'Samples' },
  { value: 'shapes', label: 'Shapes' },
  { value: 'heatmap', label: 'Heatmap' },
] as const;

const NOUNS: Record<ExportKind, string> = { assets: 'asset', samples: 'sample', shapes: 'shape' };

export function ExportScreen(): ReactNode {
  const params = useRouteParams<'Export'>();
  const navigation = useAppNavigation();
  const projectName = useProjectName();
  const [kind, setKind] = useState<ExportKind>(params?.kind ?? 'samples');
  const [filter, setFilter] = useState(params?.filter ?? EMPTY_FILTER);
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  const { plan, share } = useExport(kind, filter, options);
  const hasRows = plan.rowCount > 0;

  function handleKindChange(nextKind: ExportKind | 'heatmap'): void {
    if (nextKind === 'heatmap') navigation.navigate('HeatmapExport', { filter });
    else setKind(nextKind);
  }

  return (
    <Screen
      title="Export"
      subtitle={projectName}
      footer={
        hasRows && (
          <Button
            icon="ios-share"
            label={`Share ${formatCount(plan.rowCount, NOUNS[kind])}`}
            isLoading={share.isRunning}
            onPress={share.run}
          />
        )
      }
    >
      <SegmentedControl
        label="What to export"
        options={KIND_OPTIONS}
        value={kind}
        onChange={handleKindChange}
      />
      {kind !== 'shapes' && (
        <>
          <FilterBar filter={filter} onChange={setFilter} hasDateFilter={kind === 'samples'} />
          <LimitedViewBanner />
        </>
      )}

      {!hasRows && <NothingToExport kind={kind} filter={filter} onFilterChange={setFilter} />}
      {hasRows && <ExportSummary plan={plan} />}
      {hasRows && kind !== 'shapes' && <ExportOptionList options={options} onChange={setOptions} />}
      {hasRows && kind === 'shapes' && <ExportedShapes />}
    </Screen>
  );
}
