import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionChip } from '@/components/chart/OptionChip';
import type { ChartView } from '@/components/chart/useChartView';
import { FilterBar } from '@/components/filter/FilterBar';
import { IconButton } from '@/components/shared/IconButton';
import type { Option } from '@/components/shared/OptionSheet';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import type { Period } from '@/services/charts/periods';
import type { Statistic } from '@/services/charts/statistics';
import { SPACING } from '@/theme/metrics';

const GROUPING_OPTIONS: readonly Option<ChartView['grouping']>[] = [
  { value: 'time', label: 'Over time' },
  { value: 'asset', label: 'By asset' },
];

const STATISTIC_OPTIONS: readonly Option<Statistic>[] = [
  { value: 'mean', label: 'Mean', description: 'The average, leaving out blanks' },
  { value: 'total', label: 'Total', description: 'All the values added up' },
  { value: 'highest', label: 'Highest', description: 'The largest single value' },
  { value: 'count', label: 'Count', description: 'How many samples have a value' },
];

const PERIOD_OPTIONS: readonly Option<Period>[] = [
  { value: 'day', label: 'Daily' },
  { value: 'week', label: 'Weekly', description: 'Monday to Sunday' },
  { value: 'month', label: 'Monthly' },
];

interface ChartControlsProps {
  view: ChartView;
  share: { run: () => void; isRunning: boolean };
}

export function ChartControls({ view, share }: ChartControlsProps): ReactNode {
  const { metric, updateOptions } = view;
  const fieldOptions = view.numberFields.map(({ id, label, isArchived }) => ({
    value: id,
    label,
    description: isArchived ? 'Archived' : undefined,
  }));

  return (
    <View style={styles.controls}>
      <SegmentedControl
        label="Chart"
        options={GROUPING_OPTIONS}
        value={view.grouping}
        onChange={(grouping) => updateOptions({ grouping })}
      />
      <View style={styles.chips}>
        <OptionChip
          title="Field"
          isPrimary
          options={fieldOptions}
          value={metric.field.id}
          onChange={(fieldId) => updateOptions({ fieldId })}
        />
        {/* These two wrap together under a long field label. */}
        <View style={[styles.chips, styles.chipPair]}>
          <OptionChip
            title="Statistic"
            options={STATISTIC_OPTIONS}
            value={metric.statistic}
            onChange={(statistic) => updateOptions({ statistic })}
          />
          {view.grouping === 'time' && (
            <OptionChip
              title="Period"
              options={PERIOD_OPTIONS}
              value={view.period}
              onChange={(period) => updateOptions({ period })}
            />
          )}
        </View>
      </View>
      <FilterBar
        filter={view.filter}
        onChange={(filter) => updateOptions({ filter })}
        hasDateFilter
        trailing={
          <IconButton
            icon="ios-share"
            label="Share chart"
            color="link"
            isDisabled={!view.summary || share.isRunning}
            onPress={share.run}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  chipPair: { maxWidth: '100%' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
