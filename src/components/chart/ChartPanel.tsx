import { useRef, type ReactNode } from 'react';
import type { View } from 'react-native';

import { AssetChartCard } from '@/components/chart/AssetChartCard';
import { ChartControls } from '@/components/chart/ChartControls';
import { ChartSummary } from '@/components/chart/ChartSummary';
import { TimeChartCard } from '@/components/chart/TimeChartCard';
import type { ChartView } from '@/components/chart/useChartView';
import { NoMatchesState } from '@/components/filter/NoMatchesState';
import { EmptyState } from '@/components/shared/EmptyState';
import { useAdapters } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useProjectName, useProjectSummary } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { hasLimitedView } from '@/services/access/permissions';
import { buildFileName } from '@/services/export/fileName';
import { describeDateRange } from '@/services/filters/dateRange';
import { describeAssetFilter, EMPTY_FILTER } from '@/services/filters/recordFilter';

/** The controls, the chart and its summary. */
export function ChartPanel({ view }: { view: ChartView }): ReactNode {
  const { grouping, metric, observations, summary } = view;
  const adapters = useAdapters();
  const projectName = useProjectName();
  const captureRef = useRef<View>(null);
  const caption = useCaption(view);
  const cardProps = { captureRef, metric, caption, observations };

  const share = useAction(async () =>
    adapters.shareFile({
      name: buildFileName(projectName, 'chart', 'png'),
      mimeType: 'image/png',
      bytes: await adapters.captureView(captureRef),
    }),
  );

  return (
    <>
      <ChartControls view={view} share={share} />
      {summary ? (
        <>
          {grouping === 'time' && (
            <TimeChartCard {...cardProps} period={view.period} dateRange={view.filter.dateRange} />
          )}
          {grouping === 'asset' && <AssetChartCard {...cardProps} assets={view.assets} />}
          <ChartSummary summary={summary} field={metric.field} />
        </>
      ) : (
        <EmptyChart view={view} />
      )}
    </>
  );
}

function EmptyChart({ view: { filter, metric, updateOptions } }: { view: ChartView }): ReactNode {
  const { label } = metric.field;

  if (filter.dateRange.kind === 'all' && filter.assets.kind === 'all') {
    return (
      <EmptyState
        icon="show-chart"
        title="No values yet"
        message={`The chart starts with the first sample that fills in “${label}”.`}
      />
    );
  }
  return (
    <NoMatchesState
      kind="samples"
      message={`Nothing within these filters has a value for “${label}”.`}
      onClear={() => updateOptions({ filter: EMPTY_FILTER })}
    />
  );
}

/** Example: `19 Oct 2026 – 8 Jan 2027 · All assets`. */
function useCaption({ filter, summary }: ChartView): string {
  const { membership } = useProjectSummary();
  const assetText = useRecords((records) => describeAssetFilter(filter.assets, records));
  const dateText =
    summary &&
    describeDateRange({
      kind: 'custom',
      firstDayMs: summary.firstTakenAt,
      lastDayMs: summary.lastTakenAt,
    });

  return [dateText, assetText, hasLimitedView(membership) && 'Limited view']
    .filter(Boolean)
    .join(' · ');
}
