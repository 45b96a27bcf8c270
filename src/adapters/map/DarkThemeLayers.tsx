import { BackgroundLayer, LineLayer, VectorSource } from '@rnmapbox/maps';
import { memo } from 'react';

import { toLayerStyle } from '@/adapters/map/layerStyle';
import {
  DARK_CONTOUR_LAYER,
  IMAGERY_DIMMING_LAYER,
  TERRAIN_SOURCE_URL,
} from '@/services/map/baseStyles';
import type { BaseLayer } from '@/types/mapAdapters';

/** Mapbox has no dark Satellite or Terrain style: this dims the one and adds contours for the other. */
export const DarkThemeLayers = memo(function DarkThemeLayers({
  baseLayer,
}: {
  baseLayer: BaseLayer | null;
}) {
  if (baseLayer === 'satellite') {
    return (
      <BackgroundLayer id={IMAGERY_DIMMING_LAYER.id} style={toLayerStyle(IMAGERY_DIMMING_LAYER)} />
    );
  }
  if (baseLayer !== 'terrain') return null;

  return (
    <VectorSource id={DARK_CONTOUR_LAYER.source} url={TERRAIN_SOURCE_URL}>
      <LineLayer
        id={DARK_CONTOUR_LAYER.id}
        sourceLayerID={DARK_CONTOUR_LAYER['source-layer']}
        style={toLayerStyle(DARK_CONTOUR_LAYER)}
      />
    </VectorSource>
  );
});
