import type { LayerSpecification } from 'maplibre-gl';

import type { ColorScheme } from '@/theme/colors';
import type { BaseLayer } from '@/types/mapAdapters';
import palettes from '@dev/browser/map/base-map-palettes.json';

export const VALLEY_SOURCE_ID = 'valley';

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

export function buildValleyLayers(
  baseLayer: BaseLayer | null,
  colorScheme: ColorScheme,
): LayerSpecification[] {
  const isDark = colorScheme === 'dark' && baseLayer !== 'satellite';
  const palette = isDark ? palettes.dark : palettes[baseLayer ?? 'monochrome'];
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
    'contour' in palette &&
      buildLayer('contour', 'contour', {
        type: 'line',
        paint: { 'line-color': palette.contour, 'line-opacity': 0.5 },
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
  ];
  return layers.filter((layer) => layer !== false);
}
