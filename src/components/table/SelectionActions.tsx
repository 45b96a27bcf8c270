import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { RecolorSheet } from '@/components/table/RecolorSheet';
import type { AssetSelection } from '@/components/table/useAssetSelection';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { usePermission } from '@/hooks/useProjectSummary';

/** Shown in selection mode, which Android's back button ends. */
export function SelectionActions({ selection }: { selection: AssetSelection }): ReactNode {
  const { selectedAssets, stopSelecting } = selection;
  const navigation = useAppNavigation();
  const canEdit = usePermission('edit');
  const [isRecoloring, setIsRecoloring] = useState(false);
  const isEmpty = selectedAssets.length === 0;

  useHardwareBack(stopSelecting, useIsFocused());

  function openLabels(): void {
    navigation.navigate('TagLabels', { assetIds: selectedAssets.map(({ id }) => id) });
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant={canEdit ? 'secondary' : 'primary'}
          icon="qr-code-2"
          label="Labels"
          isDisabled={isEmpty}
          onPress={openLabels}
        />
        {canEdit && (
          <Button
            icon="palette"
            label="Recolour"
            isDisabled={isEmpty}
            onPress={() => setIsRecoloring(true)}
          />
        )}
      </ButtonRow>
      {canEdit && isRecoloring && (
        <RecolorSheet
          assets={selectedAssets}
          onSaved={stopSelecting}
          onClose={() => setIsRecoloring(false)}
        />
      )}
    </>
  );
}
