import { useMemo, useState } from 'react';

import { useFilteredRecords } from '@/hooks/useFilteredRecords';
import { useRecords } from '@/hooks/useRecords';
import type { Metric } from '@/services/charts/chartText';
import type { Period } from '@/services/charts/periods';
import { suggestPeriod } from '@/services/charts/series';
import {
  listObservations,
  summarizeObservations,
  type Observation,
  type Statistic,
  type Summary,
} from '@/services/charts/statistics';
import { EMPTY_FILTER, type RecordFilter } from '@/services/filters/recordFilter';
import { listVisibleFields } from '@/services/tables/visibleFields';
import type { Asset, SampleField } from '@/types/records';

interface ChartOptions {
  grouping: 'time' | 'asset';
  /** Null selects the first active number field. */
  fieldId: string | null;
  statistic: Statistic;
  /** Null selects a period that suits the time span of the samples. */
  period: Period | null;
  filter: RecordFilter;
}

const DEFAULT_OPTIONS: ChartOptions = {
  grouping: 'time',
  fieldId: null,
  statistic: 'mean',
  period: null,
  filter: EMPTY_FILTER,
};

export interface ChartView extends Pick<ChartOptions, 'grouping' | 'filter'> {
  metric: Metric;
  period: Period;
  updateOptions: (changes: Partial<ChartOptions>) => void;
  numberFields: readonly SampleField[];
  assets: readonly Asset[];
  observations: readonly Observation[];
  /** Null if `observations` is empty. */
  summary: Summary | null;
}

/** The state of the Charts screen. Returns null if the project has no number field. */
export function useChartView(): ChartView | null {
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const { grouping, fieldId, statistic, filter } = options;
  const fields = useRecords((records) => records.getFields());
  const allSamples = useRecords((records) => records.getSamples());
  const { assets, samples } = useFilteredRecords(filter);

  const numberFields = useMemo(
    () => listVisibleFields(fields, allSamples).filter(({ type }) => type === 'number'),
    [fields, allSamples],
  );
  const field = useMemo(() => selectField(numberFields, fieldId), [numberFields, fieldId]);
  const observations = useMemo(
    () => (field ? listObservations(samples, field.id) : []),
    [samples, field],
  );
  const summary = useMemo(() => summarizeObservations(observations), [observations]);
  const defaultPeriod = useMemo(
    () => (summary ? suggestPeriod(observations, summary) : 'day'),
    [observations, summary],
  );
  if (!field) return null;

  return {
    grouping,
    filter,
    metric: { field, statistic },
    period: options.period ?? defaultPeriod,
    updateOptions: (changes) => setOptions((current) => ({ ...current, ...changes })),
    numberFields,
    assets,
    observations,
    summary,
  };
}

function selectField(
  fields: readonly SampleField[],
  fieldId: string | null,
): SampleField | undefined {
  return (
    fields.find(({ id }) => id === fieldId) ??
    fields.find(({ isArchived }) => !isArchived) ??
    fields[0]
  );
}
