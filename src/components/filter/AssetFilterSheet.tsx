import { useState, type ReactNode } from 'react';

import { AssetPickerSheet } from '@/components/filter/AssetPickerSheet';
import { useAreaShapes } from '@/components/filter/useAreaShapes';
import { AppText } from '@/components/shared/AppText';
import { ListGroup } from '@/components/shared/ListGroup';
import { RadioRow } from '@/components/shared/RadioRow';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { Sheet } from '@/components/shared/Sheet';
import { ALL_ASSETS, type AssetFilter } from '@/services/filters/recordFilter';
import { formatCount } from '@/utils/formatNumber';

interface AssetFilterSheetProps {
  value: AssetFilter;
  onChange: (filter: AssetFilter) => void;
  onClose: () => void;
}

export function AssetFilterSheet({ value, onChange, onClose }: AssetFilterSheetProps): ReactNode {
  const shapes = useAreaShapes();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedIds = value.kind === 'selected' ? value.assetIds : [];

  function applyFilter(filter: AssetFilter): void {
    onClose();
    onChange(filter);
  }

  if (isPickerOpen) {
    return (
      <AssetPickerSheet
        title="Choose assets"
        selectedIds={selectedIds}
        onDone={(assetIds) =>
          onChange(assetIds.length > 0 ? { kind: 'selected', assetIds } : ALL_ASSETS)
        }
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title="Assets" onClose={onClose}>
      <ListGroup role="radiogroup" aria-label="Assets">
        <RadioRow
          title="All assets"
          isSelected={value.kind === 'all'}
          onPress={() => applyFilter(ALL_ASSETS)}
        />
        <RadioRow
          title="Choose assets…"
          subtitle={selectedIds.length > 0 ? formatCount(selectedIds.length, 'asset') : undefined}
          isSelected={value.kind === 'selected'}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      <SectionTitle title="Inside a shape" />
      <ListGroup role="radiogroup" aria-label="Inside a shape">
        {shapes.map(({ id, name }) => (
          <RadioRow
            key={id}
            title={name}
            isSelected={value.kind === 'shape' && value.shapeId === id}
            onPress={() => applyFilter({ kind: 'shape', shapeId: id })}
          />
        ))}
      </ListGroup>
      {shapes.length === 0 && (
        <AppText variant="note" color="textMuted">
          Polygons and circles saved on the map appear here.
        </AppText>
      )}
    </Sheet>
  );
}
