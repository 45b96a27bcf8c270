import { useCallback, useState } from 'react';

export interface Selection {
  selectedIds: ReadonlySet<string>;
  setSelected: (records: readonly { id: string }[], isSelected: boolean) => void;
  clearSelection: () => void;
}

/** A set of record ids. The functions keep their identity between renders. */
export function useSelection(initialIds: readonly string[] = []): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));

  const setSelected = useCallback<Selection['setSelected']>((records, isSelected) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      for (const { id } of records) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }, []);
  const clearSelection = useCallback(() => setSelectedIds(new Set()), []);

  return { selectedIds, setSelected, clearSelection };
}
