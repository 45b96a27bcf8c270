import type { ReactNode } from 'react';

import { MapBanners } from '@/components/map/MapBanners';
import { MapStateLoader } from '@/components/map/MapStateLoader';
import { ProjectMap } from '@/components/map/ProjectMap';
import { ProjectTabScreen } from '@/components/project/ProjectTabScreen';

export function MapScreen(): ReactNode {
  return (
    <ProjectTabScreen isScrollable={false}>
      <MapBanners />
      <MapStateLoader>{(storedState) => <ProjectMap storedState={storedState} />}</MapStateLoader>
    </ProjectTabScreen>
  );
}
