import {
  CircleLayer,
  FillLayer,
  HeatmapLayer,
  LineLayer,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { memo, type ComponentType } from 'react';

import { toLayerStyle } from '@/adapters/map/layerStyle';
import type { MapSource } from '@/types/mapAdapters';

interface LayerProps {
  id: string;
  filter?: readonly unknown[];
  minZoomLevel?: number;
  style?: object;
}

const LAYER_COMPONENTS = {
  circle: CircleLayer,
  fill: FillLayer,
  heatmap: HeatmapLayer,
  line: LineLayer,
  symbol: SymbolLayer,
};

interface MapboxSourceProps extends MapSource {
  /** False omits text layers: a tile that waits for glyphs draws none of its source's layers. */
  hasGlyphs: boolean;
}

/** Memoised, because each render of a ShapeSource serialises all of its data. */
export const MapboxSource = memo(function MapboxSource({
  id,
  data,
  cluster,
  layers,
  hasGlyphs,
}: MapboxSourceProps) {
  const drawableLayers = layers.filter(({ type }) => hasGlyphs || type !== 'symbol');

  return (
    <ShapeSource
      id={id}
      shape={data}
      cluster={Boolean(cluster)}
      clusterRadius={cluster?.radius}
      clusterMaxZoomLevel={cluster?.maxZoom}
    >
      {drawableLayers.map((layer) => {
        const Layer = LAYER_COMPONENTS[layer.type] as ComponentType<LayerProps>;
        return (
          <Layer
            key={layer.id}
            id={layer.id}
            filter={layer.filter}
            minZoomLevel={layer.minzoom}
            style={toLayerStyle(layer)}
          />
        );
      })}
    </ShapeSource>
  );
});
