import { format, isToday } from 'date-fns';
import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useMemberName } from '@/hooks/useMemberName';
import type { Sample } from '@/types/records';

/** Warns of a second visit on one day. `samples` is newest first. */
export function SampledTodayBanner({ samples }: { samples: readonly Sample[] }): ReactNode {
  const { userId } = useOpenProject().context;
  const getMemberName = useMemberName();
  const sample = samples.find(({ takenAt }) => isToday(takenAt));
  if (!sample) return null;

  const author = sample.createdBy === userId ? 'You' : getMemberName(sample.createdBy);
  return (
    <Banner
      tone="info"
      icon="event-available"
      message={`${author} already sampled this asset today at ${format(sample.takenAt, 'H:mm')}.`}
    />
  );
}
