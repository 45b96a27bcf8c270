import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/shared/Banner';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';

/** Explains why location is needed before the system prompt, or leads to the settings once denied. */
export function LocationPermissionBanner({ reason }: { reason: string }): ReactNode {
  const { adapters, locationTracker } = useServices();
  const permission = useStore(locationTracker.state, (state) => state.permission);
  const isBlocked = permission === 'blocked';
  const enable = useAction(() =>
    isBlocked ? adapters.openSystemSettings() : locationTracker.requestPermission(),
  );
  if (permission === 'granted') return null;

  return (
    <Banner
      tone={permission === 'undetermined' ? 'info' : 'warning'}
      icon={permission === 'undetermined' ? 'my-location' : 'location-off'}
      title={permission === 'undetermined' ? 'Use your location?' : 'Location is off.'}
      message={reason}
      action={{ label: isBlocked ? 'Settings' : 'Turn on', onPress: enable.run }}
    />
  );
}
