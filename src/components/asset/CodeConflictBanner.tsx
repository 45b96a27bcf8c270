import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { useRecords } from '@/hooks/useRecords';
import { findCodeError } from '@/services/assets/codeConflict';
import type { Asset } from '@/types/records';

interface CodeConflictBannerProps {
  asset: Asset;
  /** Omitted for a member who cannot edit the asset. */
  onFix?: () => void;
}

export function CodeConflictBanner({ asset, onFix }: CodeConflictBannerProps): ReactNode {
  // Null if the other asset is hidden from this member, or has since released the code.
  const codeError = useRecords((records) =>
    asset.hasCodeConflict ? findCodeError(records, asset) : null,
  );
  if (!asset.hasCodeConflict) return null;

  return (
    <Banner
      tone="warning"
      icon="qr-code-2"
      title={`${codeError ?? 'Another asset had this code first'}.`}
      message="Scanning it does not open this asset."
      action={onFix && { label: 'Fix', onPress: onFix }}
    />
  );
}
