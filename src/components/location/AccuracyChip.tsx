import type { ReactNode } from 'react';

import { Badge } from '@/components/shared/Badge';
import type { IconName } from '@/components/shared/Icon';
import { usePreferences } from '@/hooks/usePreferences';
import { formatAccuracy } from '@/services/geo/formatPosition';
import type { Tone } from '@/theme/colors';

const MAX_GOOD_ACCURACY_M = 10;
const MAX_FAIR_ACCURACY_M = 30;

/** Null means that there is no fresh fix. The icon changes with the colour. */
export function AccuracyChip({ accuracyM }: { accuracyM: number | null }): ReactNode {
  const { units } = usePreferences();
  if (accuracyM === null || accuracyM < 0)
    return <Badge tone="danger" icon="gps-off" label="No GPS fix" />;

  return <Badge {...getAccuracyAppearance(accuracyM)} label={formatAccuracy(accuracyM, units)} />;
}

function getAccuracyAppearance(accuracyM: number): { tone: Tone; icon: IconName } {
  if (accuracyM <= MAX_GOOD_ACCURACY_M) return { tone: 'success', icon: 'gps-fixed' };
  if (accuracyM <= MAX_FAIR_ACCURACY_M) return { tone: 'warning', icon: 'gps-not-fixed' };
  return { tone: 'danger', icon: 'warning-amber' };
}
