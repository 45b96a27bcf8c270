import { useCallback, useMemo, useState } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { useSelection, type Selection } from '@/hooks/useSelection';
import type { Asset } from '@/types/records';

export interface AssetSelection extends Pick<Selection, 'selectedIds' | 'setSelected'> {
  isSelecting: boolean;
  /** Includes assets that the filter now hides, and excludes deleted ones. */
  selectedAssets: readonly Asset[];
  startSelecting: () => void;
  stopSelecting: () => void;
}

/** The selection mode of the asset table. */
export function useAssetSelection(): AssetSelection {
  const assets = useRecords((records) => records.getAssets());
  const { selectedIds, setSelected, clearSelection } = useSelection();
  const [isSelecting, setIsSelecting] = useState(false);
  const selectedAssets = useMemo(
    () => assets.filter(({ id }) => selectedIds.has(id)),
    [assets, selectedIds],
  );

  const startSelecting = useCallback(() => setIsSelecting(true), []);
  const stopSelecting = useCallback(() => {
    setIsSelecting(false);
    clearSelection();
  }, [clearSelection]);

  return { isSelecting, selectedIds, selectedAssets, setSelected, startSelecting, stopSelecting };
}
