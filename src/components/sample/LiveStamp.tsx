import { startOfMinute } from 'date-fns';
import { useSyncExternalStore, type ReactNode } from 'react';

import { LocationPermissionBanner } from '@/components/location/LocationPermissionBanner';
import { StampCard } from '@/components/sample/StampCard';
import { Banner } from '@/components/shared/Banner';
import { useLocation } from '@/hooks/useLocation';
import { buildStamp, describeClockError } from '@/services/samples/sampleStamp';
import type { Unsubscribe } from '@/types/coreAdapters';
import type { Asset } from '@/types/records';

const CLOCK_INTERVAL_MS = 1_000;

/** The stamp that a save would take now. Only this component renders again on each fix. */
export function LiveStamp({ asset }: { asset: Asset }): ReactNode {
  const { fix, clockOffsetMs } = useLocation();
  const minuteMs = useSyncExternalStore(subscribeToClock, getCurrentMinuteMs);
  const clockError = describeClockError(clockOffsetMs);

  return (
    <>
      <StampCard stamp={buildStamp(asset, fix, minuteMs)} asset={asset} />
      <LocationPermissionBanner reason="Without it, samples take the asset’s position." />
      {clockError && (
        <Banner
          tone="warning"
          icon="schedule"
          title={`This phone’s clock is ${clockError}.`}
          message="Samples take their time from it, so correct it in the phone’s settings."
        />
      )}
    </>
  );
}

function subscribeToClock(listener: () => void): Unsubscribe {
  const interval = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(interval);
}

function getCurrentMinuteMs(): number {
  return startOfMinute(Date.now()).getTime();
}
