import { uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ListGroup } from '@/components/shared/ListGroup';
import { MarkerColorPicker } from '@/components/shared/MarkerColorPicker';
import { RadioRow } from '@/components/shared/RadioRow';
import { Sheet } from '@/components/shared/Sheet';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { useProjectSummary } from '@/hooks/useProjectSummary';
import { hasPermission } from '@/services/access/permissions';
import type { Asset } from '@/types/records';
import { formatCount } from '@/utils/formatNumber';

interface RecolorSheetProps {
  assets: readonly Asset[];
  onSaved: () => void;
  onClose: () => void;
}

/** Recolours those of `assets` that the member may edit, in one save. */
export function RecolorSheet({ assets, onSaved, onClose }: RecolorSheetProps): ReactNode {
  const project = useOpenProject();
  const { showToast } = useOverlays();
  const { membership } = useProjectSummary();
  const editableAssets = assets.filter((asset) => hasPermission(membership, 'edit', asset));
  const skippedCount = assets.length - editableAssets.length;
  const countText = formatCount(editableAssets.length, 'asset');
  const [color, setColor] = useState(() => findCommonColor(editableAssets));

  const recolor = useAction(async () => {
    if (color === undefined) return;

    const changedAssets = editableAssets.filter((asset) => asset.color !== color);
    await project.saveRecords(changedAssets.map((asset) => ({ ...asset, color })));
    showToast({ message: `${countText} recoloured` });
    onSaved();
  });

  return (
    <Sheet
      title="Marker colour"
      onClose={onClose}
      footer={
        <Button
          label={`Recolour ${countText}`}
          onPress={recolor.run}
          isLoading={recolor.isRunning}
          isDisabled={color === undefined || editableAssets.length === 0}
        />
      }
    >
      {skippedCount > 0 && (
        <Banner
          tone="info"
          message={`You can change only assets that you added, so ${formatCount(skippedCount, 'asset')} will not change.`}
        />
      )}
      <MarkerColorPicker label="Marker colour" value={color ?? null} onChange={setColor} />
      <ListGroup>
        <RadioRow
          title="Project default"
          subtitle="Follows the project’s marker colour"
          isSelected={color === null}
          onPress={() => setColor(null)}
        />
      </ListGroup>
    </Sheet>
  );
}

/** Returns null for the project default, and undefined if the colours differ. */
function findCommonColor(assets: readonly Asset[]): Asset['color'] | undefined {
  const colors = uniq(assets.map(({ color }) => color));
  return colors.length === 1 ? colors[0] : undefined;
}
