import { useMemo, type ReactNode } from 'react';

import { AssetChecklist } from '@/components/filter/AssetChecklist';
import { useAreaShapes } from '@/components/filter/useAreaShapes';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { useRecords } from '@/hooks/useRecords';
import { useSelection } from '@/hooks/useSelection';
import { sortRows } from '@/services/tables/sortRows';
import { formatNumber } from '@/utils/formatNumber';

interface AssetPickerSheetProps {
  title: string;
  selectedIds: readonly string[];
  /** Called after `onClose`. The ids of deleted assets in `selectedIds` are passed through. */
  onDone: (ids: string[]) => void;
  onClose: () => void;
}

export function AssetPickerSheet({
  title,
  selectedIds,
  onDone,
  onClose,
}: AssetPickerSheetProps): ReactNode {
  const assets = useRecords((records) => records.getAssets());
  const shapes = useAreaShapes();
  const selection = useSelection(selectedIds);
  const sortedAssets = useMemo(() => sortRows(assets, ({ code, name }) => code ?? name), [assets]);
  const selectedCount = assets.filter(({ id }) => selection.selectedIds.has(id)).length;

  function handleDone(): void {
    onClose();
    onDone([...selection.selectedIds]);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isScrollable={false}
      footer={
        <Button label={`Done · ${formatNumber(selectedCount)} selected`} onPress={handleDone} />
      }
    >
      <AssetChecklist assets={sortedAssets} shapes={shapes} selection={selection} />
    </Sheet>
  );
}
