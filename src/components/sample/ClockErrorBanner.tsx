import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/shared/Banner';
import { useServices } from '@/contexts/ServicesContext';
import { describeClockError } from '@/services/samples/clockError';

export function ClockErrorBanner(): ReactNode {
  const { locationTracker, connectivity } = useServices();
  const gpsOffsetMs = useStore(locationTracker.state, (state) => state.clockOffsetMs);
  const serverOffsetMs = useStore(connectivity, (state) => state.serverClockOffsetMs);
  const title = describeClockError({ gpsOffsetMs, serverOffsetMs });
  if (!title) return null;

  return (
    <Banner
      tone="warning"
      icon="schedule"
      title={title}
      message="Samples take their time from it, so check it in the phone’s settings."
    />
  );
}
