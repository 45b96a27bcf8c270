import type { ReactElement, ReactNode } from 'react';

import { useAreSamplesLoaded } from '@/hooks/useRecords';
import { OpeningProjectScreen } from '@/screens/OpeningProjectScreen';

/** These routes check `useAreSamplesLoaded` themselves before they read a sample or a photo. */
const UNGATED_ROUTE_NAMES = ['Tabs', 'Map', 'Scan'];

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** A `screenLayout` that keeps a screen from counting, listing or exporting a partial project. */
export function applySampleGate({ route, children }: ScreenLayoutProps): ReactElement {
  return UNGATED_ROUTE_NAMES.includes(route.name) ? children : <SampleGate>{children}</SampleGate>;
}

function SampleGate({ children }: { children: ReactNode }): ReactNode {
  return useAreSamplesLoaded() ? children : <OpeningProjectScreen />;
}
