import { useEffect, useState, type ReactNode } from 'react';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Sheet } from '@/components/shared/Sheet';
import { StatRow } from '@/components/shared/StatRow';
import { useServices } from '@/contexts/ServicesContext';
import { usePreferences } from '@/hooks/usePreferences';
import { averageFixes } from '@/services/assets/assetPosition';
import { formatAccuracy, formatCoordinates } from '@/services/geo/formatPosition';
import type { LocationFix } from '@/types/locationAdapters';
import type { RecordPosition } from '@/types/records';

const MIN_FIX_COUNT = 3;
const TARGET_FIX_COUNT = 30;

interface AverageFixesSheetProps {
  onDone: (position: RecordPosition) => void;
  onClose: () => void;
}

export function AverageFixesSheet({ onDone, onClose }: AverageFixesSheetProps): ReactNode {
  const { units } = usePreferences();
  const fixes = useCollectedFixes();
  const average = averageFixes(fixes);

  return (
    <Sheet title="Improve accuracy" onClose={onClose}>
      <AppText color="textMuted">
        Hold the phone still at the asset, in view of the sky, while it averages GPS readings.
      </AppText>
      <Card>
        <StatRow
          stats={[
            { label: 'Readings', value: `${fixes.length} of ${TARGET_FIX_COUNT}` },
            { label: 'Accuracy', value: average ? formatAccuracy(average.accuracyM, units) : '–' },
          ]}
        />
        <ProgressBar label="GPS readings" fraction={fixes.length / TARGET_FIX_COUNT} />
        <AppText variant="caption" color="textMuted">
          {average ? formatCoordinates(average) : 'Waiting for GPS'}
        </AppText>
      </Card>
      <Button
        label="Use this position"
        isDisabled={fixes.length < MIN_FIX_COUNT}
        onPress={() => average && onDone(average)}
      />
    </Sheet>
  );
}

/** Collects new fixes until there are `TARGET_FIX_COUNT`, with the screen kept on. */
function useCollectedFixes(): LocationFix[] {
  const { adapters, locationTracker } = useServices();
  const [fixes, setFixes] = useState<LocationFix[]>([]);
  const isComplete = fixes.length >= TARGET_FIX_COUNT;

  useEffect(() => {
    if (isComplete) {
      adapters.playHaptic('success');
      return;
    }

    const cleanups = [
      adapters.keepScreenAwake('average-fixes'),
      locationTracker.startTracking(),
      locationTracker.state.subscribe(({ fix }, previous) => {
        if (fix && fix !== previous.fix) setFixes((current) => [...current, fix]);
      }),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [adapters, locationTracker, isComplete]);

  return fixes;
}
