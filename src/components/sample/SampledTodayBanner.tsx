import { format, isToday } from 'date-fns';
import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useMemberName } from '@/hooks/useMemberName';
import { useRecords } from '@/hooks/useRecords';

interface SampledTodayBannerProps {
  assetId: string;
  /** The form's own sample, which is saved before the form closes. */
  ownSampleId: string;
}

/** Warns of a second visit on one day. */
export function SampledTodayBanner({ assetId, ownSampleId }: SampledTodayBannerProps): ReactNode {
  const { userId } = useOpenProject().context;
  const getMemberName = useMemberName();
  const sample = useRecords((records) =>
    records
      .getAssetSamples(assetId)
      .find(({ id, takenAt }) => id !== ownSampleId && isToday(takenAt)),
  );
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
