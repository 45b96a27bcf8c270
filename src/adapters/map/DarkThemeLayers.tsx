import { BackgroundLayer, LineLayer, VectorSource } from '@rnmapbox/maps';
import { memo } from 'react';

import { DARK_CONTOUR_COLOR, IMAGERY_DIMMING_COLOR } from '@/theme/mapColors';
import type { BaseLayer } from '@/types/mapAdapters';

/** Mapbox has no dark Satellite or Terrain style: this dims the one and adds contours for the other. */
export const DarkThemeLayers = memo(function DarkThemeLayers({
  baseLayer,
}: {
  baseLayer: BaseLayer | null;
}) {
  if (baseLayer === 'satellite') {
    return (
      <BackgroundLayer id="imagery-dimming" style={{ backgroundColor: IMAGERY_DIMMING_COLOR }} />
    );
  }
  if (baseLayer !== 'terrain') return null;

  return (
    <VectorSource id="dark-terrain" url="mapbox://mapbox.mapbox-terrain-v2">
      <LineLayer
        id="dark-contours"
        sourceLayerID="contour"
        style={{ lineColor: DARK_CONTOUR_COLOR }}
      />
    </VectorSource>
  );
});
