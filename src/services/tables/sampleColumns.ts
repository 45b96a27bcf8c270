import { format, isThisYear } from 'date-fns';

import { NO_FIX_ACCURACY_M } from '@/constants/records';
import { formatAccuracy } from '@/services/geo/formatPosition';
import { formatSampleValue } from '@/services/samples/describeSample';
import {
  buildAuthorColumn,
  buildIdentityColumns,
  COORDINATE_COLUMNS,
  estimateWidthPx,
  getMaxLength,
  type Column,
  type Columns,
  type TableSort,
} from '@/services/tables/columns';
import { listVisibleFields } from '@/services/tables/visibleFields';
import type { UnitSystem } from '@/types/geo';
import type { Asset, Sample, SampleField } from '@/types/records';
import { formatDay } from '@/utils/formatDate';
import { isDateOnly } from '@/utils/isDateOnly';

/** The number of samples whose values set the width of a field's column. */
const MEASURED_SAMPLE_COUNT = 100;

const TAKEN_AT_COLUMN: Column<Sample> = {
  id: 'takenAt',
  title: 'Taken',
  type: 'date',
  widthPx: 128,
  getText: ({ takenAt }) => formatTakenAt(takenAt),
  getSortKey: ({ takenAt }) => takenAt,
};

export const DEFAULT_SAMPLE_SORT: TableSort = {
  columnId: TAKEN_AT_COLUMN.id,
  direction: 'descending',
};

/** Unfiltered, so the columns do not change with the filter. */
interface SampleColumnSources {
  assets: readonly Asset[];
  samples: readonly Sample[];
  fields: readonly SampleField[];
  units: UnitSystem;
  getMemberName: (userId: string) => string;
}

export function buildSampleColumns(sources: SampleColumnSources): Columns<Sample> {
  const { assets, samples, fields, units, getMemberName } = sources;
  const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
  const { labelColumn, nameColumns } = buildIdentityColumns<Sample>(assets, ({ assetId }) =>
    assetsById.get(assetId),
  );
  const measuredSamples = samples.slice(0, MEASURED_SAMPLE_COUNT);

  return [
    labelColumn,
    TAKEN_AT_COLUMN,
    ...listVisibleFields(fields, samples).map((field) => buildFieldColumn(field, measuredSamples)),
    ...nameColumns,
    buildAuthorColumn('Collected by', getMemberName),
    ...COORDINATE_COLUMNS,
    buildAccuracyColumn(units),
  ];
}

/** Examples: `Today 9:12`, `26 Dec ’26 15:22`. The short year leaves room for the first field. */
function formatTakenAt(takenAt: number): string {
  if (isDateOnly(takenAt)) return formatDay(takenAt);

  const dayText = isThisYear(takenAt) ? formatDay(takenAt) : format(takenAt, 'd MMM ’yy');
  return `${dayText} ${format(takenAt, 'H:mm')}`;
}

function buildFieldColumn(field: SampleField, measuredSamples: readonly Sample[]): Column<Sample> {
  const subtitle = [field.unit, field.isArchived && 'archived'].filter(Boolean).join(' · ');
  const unitlessField = { ...field, unit: null };
  const getText = ({ values }: Sample) => formatSampleValue(unitlessField, values[field.id]);
  const valueTexts = measuredSamples.map(getText);
  const characterCount = getMaxLength([field.label, subtitle, ...field.options, ...valueTexts]);

  return {
    id: field.id,
    title: field.label,
    subtitle,
    type: field.type === 'number' ? 'number' : 'text',
    widthPx: estimateWidthPx(field.type === 'text' ? Infinity : characterCount),
    getText,
    getSortKey: ({ values }) => {
      const value = values[field.id];
      return typeof value === 'boolean' ? Number(value) : value;
    },
  };
}

function buildAccuracyColumn(units: UnitSystem): Column<Sample> {
  return {
    id: 'accuracy',
    title: 'Accuracy',
    type: 'text',
    widthPx: 140,
    getText: ({ accuracyM }) =>
      accuracyM === NO_FIX_ACCURACY_M ? 'Asset’s position' : formatAccuracy(accuracyM, units),
    getSortKey: ({ accuracyM }) => (accuracyM === NO_FIX_ACCURACY_M ? Infinity : accuracyM),
  };
}
