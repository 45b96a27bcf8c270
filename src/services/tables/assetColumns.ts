import {
  ASSET_COLUMN_ID,
  buildAuthorColumn,
  buildIdentityColumns,
  buildTextColumn,
  COORDINATE_COLUMNS,
  estimateWidthPx,
  getMaxLength,
  type Columns,
  type TableSort,
} from '@/services/tables/columns';
import type { Asset, Sample } from '@/types/records';
import { formatDay } from '@/utils/formatDate';
import { formatNumber } from '@/utils/formatNumber';

export const DEFAULT_ASSET_SORT: TableSort = { columnId: ASSET_COLUMN_ID, direction: 'ascending' };

interface AssetColumnSources {
  assets: readonly Asset[];
  latestSamples: ReadonlyMap<string, Sample>;
  countSamples: (asset: Asset) => number;
  getMemberName: (userId: string) => string;
}

export function buildAssetColumns(sources: AssetColumnSources): Columns<Asset> {
  const { assets, latestSamples, countSamples, getMemberName } = sources;
  const { labelColumn, nameColumns } = buildIdentityColumns<Asset>(assets, (asset) => asset);

  return [
    labelColumn,
    ...nameColumns,
    {
      id: 'lastSampled',
      title: 'Last sampled',
      type: 'date',
      widthPx: 116,
      getText: ({ id }) => {
        const latestSample = latestSamples.get(id);
        return latestSample ? formatDay(latestSample.takenAt) : 'Never';
      },
      // An asset without samples is the most overdue, so it sorts as the oldest and not as a blank.
      getSortKey: ({ id }) => latestSamples.get(id)?.takenAt ?? -Infinity,
    },
    {
      id: 'sampleCount',
      title: 'Samples',
      type: 'number',
      widthPx: 88,
      getText: (asset) => formatNumber(countSamples(asset)),
      getSortKey: countSamples,
    },
    ...COORDINATE_COLUMNS,
    buildAuthorColumn('Added by', getMemberName),
    buildTextColumn({
      id: 'notes',
      title: 'Notes',
      widthPx: estimateWidthPx(getMaxLength(assets.map(({ notes }) => notes))),
      getText: ({ notes }) => notes,
    }),
  ];
}
