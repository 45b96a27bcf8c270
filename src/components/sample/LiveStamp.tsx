import { startOfMinute } from 'date-fns';
import { memo, useSyncExternalStore, type ReactNode } from 'react';

import { LocationPermissionBanner } from '@/components/location/LocationPermissionBanner';
import { ClockErrorBanner } from '@/components/sample/ClockErrorBanner';
import { StampCard } from '@/components/sample/StampCard';
import { useLocation } from '@/hooks/useLocation';
import { buildStamp } from '@/services/samples/sampleStamp';
import type { Unsubscribe } from '@/types/coreAdapters';
import type { Asset } from '@/types/records';

const CLOCK_INTERVAL_MS = 1_000;

/** The stamp that a save would take now. Only this component renders again on each fix. */
export const LiveStamp = memo(function LiveStamp({ asset }: { asset: Asset }): ReactNode {
  const { fix } = useLocation();
  const minuteMs = useSyncExternalStore(subscribeToClock, getCurrentMinuteMs);

  return (
    <>
      <StampCard stamp={buildStamp(asset, fix, minuteMs)} asset={asset} />
      <LocationPermissionBanner reason="Without it, samples take the asset’s position." />
      <ClockErrorBanner />
    </>
  );
});

function subscribeToClock(listener: () => void): Unsubscribe {
  const interval = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(interval);
}

function getCurrentMinuteMs(): number {
  return startOfMinute(Date.now()).getTime();
}
