import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePreferences } from '@/hooks/usePreferences';
import { usePermission } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import type { Asset } from '@/types/records';

export interface ScanLookup {
  lastCode: string | null;
  lookUpCode: (code: string) => void;
  /** Opens the asset or its Sample Form, by the `afterScan` preference. */
  openAsset: (asset: Asset) => void;
}

export function useScanLookup(): ScanLookup {
  const navigation = useAppNavigation();
  const { adapters, locationTracker } = useServices();
  const findAssetByCode = useRecords((records) => records.getCodeLookup());
  const { afterScan } = usePreferences();
  const opensSampleForm = usePermission('create') && afterScan === 'addSample';
  const [lastCode, setLastCode] = useState<string | null>(null);

  // With the GPS already running, the form has a fresh fix as soon as it opens.
  useFocusEffect(
    useCallback(
      () => (opensSampleForm ? locationTracker.startTracking() : undefined),
      [opensSampleForm, locationTracker],
    ),
  );

  function openAsset({ id: assetId }: Asset): void {
    if (opensSampleForm) navigation.navigate('SampleForm', { assetId, isFromScan: true });
    else navigation.navigate('AssetDetail', { assetId });
  }

  function lookUpCode(code: string): void {
    // A second tag in the same video frame is reported before the camera unmounts.
    if (!navigation.isFocused()) return;

    const asset = findAssetByCode(code);
    setLastCode(code);
    adapters.playHaptic(asset ? 'success' : 'warning');
    if (asset) openAsset(asset);
  }

  return { lastCode, lookUpCode, openAsset };
}
