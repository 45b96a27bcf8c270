import type { ReactNode } from 'react';

import { HeatmapExporter } from '@/components/heatmap/HeatmapExporter';
import { MapStateLoader } from '@/components/map/MapStateLoader';
import { Screen } from '@/components/shared/Screen';
import { useRouteParams } from '@/hooks/useAppNavigation';

export function HeatmapExportScreen(): ReactNode {
  const params = useRouteParams<'HeatmapExport'>();

  return (
    <Screen
      title="Export heatmap"
      subtitle="Move the map to frame it"
      leading="close"
      isScrollable={false}
    >
      <MapStateLoader>
        {({ options }) => <HeatmapExporter mapOptions={options.value} {...params} />}
      </MapStateLoader>
    </Screen>
  );
}
