import { useMemo, type ReactNode } from 'react';

import { RecordMap } from '@/components/record/RecordMap';
import { useLocation } from '@/hooks/useLocation';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecords } from '@/hooks/useRecords';
import { describeAssetOffset } from '@/services/assets/describeAsset';
import type { Asset } from '@/types/records';

/** The asset's marker, with its code and its distance and direction from the user. */
export function AssetLocatorMap({ asset }: { asset: Asset }): ReactNode {
  const { lat, lng, code } = asset;
  const { fix } = useLocation();
  const { units } = usePreferences();
  const color = useRecords((records) => asset.color ?? records.getDefaultMarkerColor());
  const points = useMemo(() => [{ lat, lng, color }], [lat, lng, color]);

  return (
    <RecordMap
      label={`Map of ${asset.name}`}
      points={points}
      leadingBadge={code ? { icon: 'qr-code-2', label: code } : null}
      trailingBadge={fix && { icon: 'near-me', label: describeAssetOffset(fix, asset, units) }}
    />
  );
}
