import { useRoute, type RouteProp } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useFilteredRecords } from '@/hooks/useFilteredRecords';
import type { TabParamList } from '@/navigation/paramLists';
import {
  ALL_ASSETS,
  EMPTY_FILTER,
  filterSamplesByAsset,
  type AssetFilter,
  type RecordFilter,
} from '@/services/filters/recordFilter';
import { searchAssets } from '@/services/filters/searchAssets';
import type { Asset, Sample } from '@/types/records';

type TableKind = 'assets' | 'samples';

interface TableCriteria {
  kind: TableKind;
  filter: RecordFilter;
  query: string;
}

export interface TableView {
  criteria: TableCriteria;
  updateCriteria: (changes: Partial<TableCriteria>) => void;
  /** The records that match the filter and the search. */
  assets: readonly Asset[];
  samples: readonly Sample[];
}

/** The state of the Tables screen. A navigation with parameters replaces it. */
export function useTableView(): TableView {
  const { params } = useRoute<RouteProp<TabParamList, 'Tables'>>();
  const [appliedParams, setAppliedParams] = useState(params);
  const [criteria, setCriteria] = useState(
    () => buildRouteCriteria(params) ?? buildCriteria('assets', ALL_ASSETS),
  );

  if (params !== appliedParams) {
    setAppliedParams(params);
    setCriteria(buildRouteCriteria(params) ?? criteria);
  }

  const filtered = useFilteredRecords(criteria.filter);
  const { query } = criteria;
  const assets = useMemo(() => searchAssets(filtered.assets, query), [filtered.assets, query]);
  const samples = useMemo(
    () =>
      assets.length === filtered.assets.length
        ? filtered.samples
        : filterSamplesByAsset(filtered.samples, assets),
    [assets, filtered.assets, filtered.samples],
  );

  return {
    criteria,
    updateCriteria: (changes) => setCriteria((current) => ({ ...current, ...changes })),
    assets,
    samples,
  };
}

function buildRouteCriteria(params: TabParamList['Tables']): TableCriteria | null {
  const { kind, assetId, shapeId } = params ?? {};
  if (assetId) return buildCriteria('samples', { kind: 'selected', assetIds: [assetId] });
  if (shapeId) return buildCriteria('assets', { kind: 'shape', shapeId });
  return kind ? buildCriteria(kind, ALL_ASSETS) : null;
}

function buildCriteria(kind: TableKind, assets: AssetFilter): TableCriteria {
  return { kind, filter: { ...EMPTY_FILTER, assets }, query: '' };
}
