import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { AppServices } from '@/services/createAppServices';
import type { Adapters } from '@/types/adapters';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useAdapters(): Adapters {
  return useServices().adapters;
}
