import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/shared/SegmentedControl';
import type { UnitSystem } from '@/types/geo';

const OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

interface UnitToggleProps {
  units: UnitSystem;
  onChange: (units: UnitSystem) => void;
}

export function UnitToggle({ units, onChange }: UnitToggleProps): ReactNode {
  return <SegmentedControl label="Units" options={OPTIONS} value={units} onChange={onChange} />;
}
