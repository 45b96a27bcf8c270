import type { LayerSpecification } from 'maplibre-gl';

import type { ColorScheme } from '@/theme/colors';
import { IMAGERY_DIMMING_COLOR } from '@/theme/mapColors';
import type { BaseLayer } from '@/types/mapAdapters';
import palettes from '@dev/browser/map/base-map-palettes.json';

export const VALLEY_SOURCE_ID = 'valley';

const DIMMING_LAYER: LayerSpecification = {
  id: 'valley-dimming',
  type: 'background',
  paint: { 'background-color': IMAGERY_DIMMING_COLOR },
};

/** A line width that is `widthPx` at zoom 16 and scales with the ground. */
function scaleWidth(widthPx: number): unknown[] {
  return [
    'interpolate',
    ['exponential', 1.7],
    ['zoom'],
    11,
    widthPx / 12,
    16,
    widthPx,
    20,
    widthPx * 8,
  ];
}

function buildLayer(
  id: string,
  kind: string,
  layer: { type: LayerSpecification['type'] } & Record<string, unknown>,
): LayerSpecification {
  return {
    id: `valley-${id}`,
    source: VALLEY_SOURCE_ID,
    filter: ['==', ['get', 'kind'], kind],
    ...layer,
  } as LayerSpecification;
}

export function getLandColor(colorScheme: ColorScheme): string {
  return selectPalette(null, colorScheme).land;
}

function selectPalette(baseLayer: BaseLayer | null, colorScheme: ColorScheme) {
  const isDark = colorScheme === 'dark' && baseLayer !== 'satellite';
  return isDark ? palettes.dark : palettes[baseLayer ?? 'monochrome'];
}

export function buildValleyLayers(
  baseLayer: BaseLayer | null,
  colorScheme: ColorScheme,
): LayerSpecification[] {
  const palette = selectPalette(baseLayer, colorScheme);
  const background: LayerSpecification = {
    id: 'valley-land',
    type: 'background',
    paint: { 'background-color': palette.land },
  };
  if (!baseLayer) return [background];

  const buildFill = (kind: string, color: unknown) =>
    buildLayer(kind, kind, { type: 'fill', paint: { 'fill-color': color } });
  const buildLabel = (kind: string) =>
    buildLayer(`${kind}-name`, kind, {
      type: 'symbol',
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 480,
        'text-field': ['get', 'name'],
        'text-size': 12,
        'text-font': ['Roboto'],
      },
      paint: { 'text-color': palette.label, 'text-halo-color': palette.halo, 'text-halo-width': 1 },
    });

  const layers = [
    background,
    ...(['pasture', 'crop', 'orchard'] as const).map((kind) =>
      buildFill(kind, ['to-color', ['at', ['get', 'palette_index'], ['literal', palette[kind]]]]),
    ),
    buildFill('forest', palette.forest),
    'trees' in palette &&
      buildLayer('trees', 'tree_rows', {
        type: 'line',
        minzoom: 13.5,
        layout: { 'line-cap': 'round' },
        paint: {
          'line-color': palette.trees,
          'line-width': scaleWidth(8),
          'line-dasharray': [0.01, 1.3],
        },
      }),
    baseLayer === 'terrain' &&
      buildLayer('contour', 'contour', {
        type: 'line',
        paint: { 'line-color': palettes.terrain.contour, 'line-opacity': 0.5 },
      }),
    buildFill('water', palette.water),
    buildFill('building', palette.building),
    buildLayer('road-casing', 'road', {
      type: 'line',
      paint: { 'line-color': palette.casing, 'line-width': scaleWidth(15) },
    }),
    buildLayer('road', 'road', {
      type: 'line',
      paint: {
        'line-color': ['match', ['get', 'road_class'], 'main', palette.mainRoad, palette.road],
        'line-width': scaleWidth(12),
      },
    }),
    buildLabel('road'),
    buildLabel('river_label'),
    baseLayer === 'satellite' && colorScheme === 'dark' && DIMMING_LAYER,
  ];
  return layers.filter((layer) => layer !== false);
}
