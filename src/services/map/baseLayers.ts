import type { ColorScheme } from '@/theme/colors';
import type { BaseLayer } from '@/types/mapAdapters';

export const BASE_LAYERS: readonly BaseLayer[] = ['satellite', 'street', 'terrain', 'monochrome'];

export const BASE_LAYER_LABELS: Record<BaseLayer, string> = {
  satellite: 'Satellite',
  street: 'Street',
  terrain: 'Terrain',
  monochrome: 'Monochrome',
};

const STYLE_IDS: Record<BaseLayer, Record<ColorScheme, string>> = {
  satellite: { light: 'mapbox/satellite-streets-v12', dark: 'mapbox/satellite-streets-v12' },
  street: { light: 'mapbox/streets-v12', dark: 'mapbox/dark-v11' },
  terrain: { light: 'mapbox/outdoors-v12', dark: 'mapbox/dark-v11' },
  monochrome: { light: 'mapbox/light-v11', dark: 'mapbox/dark-v11' },
};

export function getStyleId(baseLayer: BaseLayer, colorScheme: ColorScheme): string {
  return STYLE_IDS[baseLayer][colorScheme];
}

/** The styles that `baseLayer` needs to draw in both themes. */
export function listStyleIds(baseLayer: BaseLayer): string[] {
  return [...new Set(Object.values(STYLE_IDS[baseLayer]))];
}
