import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/shared/Banner';
import { useServices } from '@/contexts/ServicesContext';

const MESSAGES = {
  missing: 'This copy of Quadrat has no map key. Everything else still works.',
  rejected: 'Mapbox refused this app’s key. Everything else still works.',
};

export function MapTokenBanner(): ReactNode {
  const status = useStore(useServices().mapTokenStatus);
  if (status === 'accepted') return null;

  return (
    <Banner tone="warning" icon="layers-clear" title="No base map." message={MESSAGES[status]} />
  );
}
