import { useRoute, type RouteProp } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';

import { useFilteredRecords } from '@/hooks/useFilteredRecords';
import type { TabParamList } from '@/navigation/paramLists';
import {
  EMPTY_FILTER,
  filterSamplesByAsset,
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

/** The state of the Tables screen. Each navigation with an `assetId` shows that asset's samples. */
export function useTableView(): TableView {
  const { params } = useRoute<RouteProp<TabParamList, 'Tables'>>();
  const [appliedParams, setAppliedParams] = useState(params);
  const [criteria, setCriteria] = useState(() => buildInitialCriteria(params?.assetId));

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.assetId) setCriteria(buildInitialCriteria(params.assetId));
  }

  const filtered = useFilteredRecords(criteria.filter);
  // Deferred, so a keystroke is shown before 50,000 rows are searched.
  const query = useDeferredValue(criteria.query);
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

function buildInitialCriteria(assetId: string | undefined): TableCriteria {
  if (!assetId) return { kind: 'assets', filter: EMPTY_FILTER, query: '' };

  const filter: RecordFilter = {
    ...EMPTY_FILTER,
    assets: { kind: 'selected', assetIds: [assetId] },
  };
  return { kind: 'samples', filter, query: '' };
}
