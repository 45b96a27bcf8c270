import { useMemo, type ReactNode } from 'react';

import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { MarkerDot } from '@/components/shared/MarkerDot';
import { useRecords } from '@/hooks/useRecords';
import { suggestAssets } from '@/services/scanner/suggestAssets';
import type { Asset } from '@/types/records';

interface AssetSuggestionsProps {
  text: string;
  onSelect: (asset: Asset) => void;
  /** Shown if no asset matches. */
  fallback: ReactNode;
}

export function AssetSuggestions({ text, onSelect, fallback }: AssetSuggestionsProps): ReactNode {
  const assets = useRecords((records) => records.getAssets());
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());
  const suggestions = useMemo(() => suggestAssets(assets, text), [assets, text]);
  if (suggestions.length === 0) return fallback;

  return (
    <ListGroup>
      {suggestions.map((asset) => (
        <ListRow
          key={asset.id}
          leading={<MarkerDot color={asset.color ?? defaultColor} />}
          title={asset.name}
          subtitle={asset.code ?? undefined}
          onPress={() => onSelect(asset)}
        />
      ))}
    </ListGroup>
  );
}
