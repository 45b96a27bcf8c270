import type { ReactNode } from 'react';

import { ChartPanel } from '@/components/chart/ChartPanel';
import { NoNumberFieldState } from '@/components/chart/NoNumberFieldState';
import { useChartView } from '@/components/chart/useChartView';
import { NoRecordsState } from '@/components/filter/NoRecordsState';
import { LimitedViewBanner } from '@/components/project/LimitedViewBanner';
import { ProjectTabScreen } from '@/components/project/ProjectTabScreen';
import { useRecords } from '@/hooks/useRecords';

export function ChartsScreen(): ReactNode {
  const view = useChartView();
  const hasSamples = useRecords((records) => records.getSamples().length > 0);

  return (
    <ProjectTabScreen title="Charts">
      <LimitedViewBanner />
      {!view && <NoNumberFieldState />}
      {view && !hasSamples && <NoRecordsState kind="samples" />}
      {view && hasSamples && <ChartPanel view={view} />}
    </ProjectTabScreen>
  );
}
