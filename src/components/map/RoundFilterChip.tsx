import type { ReactNode } from 'react';

import { Chip } from '@/components/shared/Chip';
import { ROUND_FILTER_LABELS, type RoundFilter } from '@/services/map/roundProgress';
import { formatNumber } from '@/utils/formatNumber';

interface RoundFilterChipProps {
  filter: RoundFilter;
  remainingCount: number;
  onClear: () => void;
}

/** Shows that the map hides sampled assets, and how many are left. */
export function RoundFilterChip({
  filter,
  remainingCount,
  onClear,
}: RoundFilterChipProps): ReactNode {
  if (filter === 'all') return null;

  const countText = remainingCount > 0 ? formatNumber(remainingCount) : 'none';
  const label = `${ROUND_FILTER_LABELS[filter]}:\u00A0${countText}`;
  return (
    <Chip
      isSelected
      label={label}
      aria-label={`${label}. Show all assets`}
      trailingIcon="close"
      onPress={onClear}
    />
  );
}
