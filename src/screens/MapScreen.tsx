import { useMemo, type ReactNode } from 'react';

import { BaseMap } from '@/components/map/BaseMap';
import { ProjectTabScreen } from '@/components/project/ProjectTabScreen';
import { useLocation } from '@/hooks/useLocation';
import { useRecords } from '@/hooks/useRecords';
import { toLngLat } from '@/services/geo/coordinates';
import { buildPointSource } from '@/services/map/pointSource';
import { buildUserLocationSource } from '@/services/map/userLocationSource';

export function MapScreen(): ReactNode {
  const assets = useRecords((records) => records.getAssets());
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());
  const { fix } = useLocation();
  const assetSource = useMemo(
    () =>
      buildPointSource(
        'assets',
        assets.map((asset) => ({ ...asset, color: asset.color ?? defaultColor })),
        7,
      ),
    [assets, defaultColor],
  );
  const sources = useMemo(() => [assetSource, buildUserLocationSource(fix)], [assetSource, fix]);

  return (
    <ProjectTabScreen isScrollable={false}>
      <BaseMap label="Project map" sources={sources} initialView={assets.map(toLngLat)} />
    </ProjectTabScreen>
  );
}
