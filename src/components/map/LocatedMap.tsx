import { useMemo, type ReactNode } from 'react';

import { BaseMap, type BaseMapProps } from '@/components/map/BaseMap';
import { useLocation } from '@/hooks/useLocation';
import { buildUserLocationSource } from '@/services/map/userLocationSource';

/** A `BaseMap` with the user's position on top. A GPS fix renders this component, not its parent. */
export function LocatedMap({ sources, ...mapProps }: BaseMapProps): ReactNode {
  const { fix } = useLocation();
  const allSources = useMemo(() => [...sources, buildUserLocationSource(fix)], [sources, fix]);

  return <BaseMap {...mapProps} sources={allSources} />;
}
