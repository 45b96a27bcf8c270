import { useState, type ReactNode } from 'react';

import { LocationPermissionBanner } from '@/components/location/LocationPermissionBanner';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { Sheet } from '@/components/shared/Sheet';
import { formatAccuracy, formatRoundedDistance } from '@/services/geo/formatPosition';
import {
  getDefaultSpacingM,
  listSpacingsM,
  MAX_WALK_ACCURACY_M,
} from '@/services/shapes/boundaryWalk';
import type { UnitSystem } from '@/types/geo';

interface WalkSheetProps {
  title: string;
  units: UnitSystem;
  hasPermission: boolean;
  onStart: (spacingM: number) => void;
  onClose: () => void;
}

export function WalkSheet({
  title,
  units,
  hasPermission,
  onStart,
  onClose,
}: WalkSheetProps): ReactNode {
  const [spacingM, setSpacingM] = useState(getDefaultSpacingM(units));
  const options = listSpacingsM(units).map((value) => ({
    value,
    label: formatRoundedDistance(value, units),
  }));

  function handleStart(): void {
    onClose();
    onStart(spacingM);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          icon="directions-walk"
          label="Start walking"
          isDisabled={!hasPermission}
          onPress={handleStart}
        />
      }
    >
      <LocationPermissionBanner reason="Quadrat needs it to add points as you walk." />
      <AppText variant="label">Add a point every</AppText>
      <SegmentedControl
        label="Add a point every"
        options={options}
        value={spacingM}
        onChange={setSpacingM}
      />
      <AppText variant="note" color="textMuted">
        Keep Quadrat open as you walk; the screen stays on. Positions worse than{' '}
        {formatAccuracy(MAX_WALK_ACCURACY_M, units)} are skipped.
      </AppText>
    </Sheet>
  );
}
