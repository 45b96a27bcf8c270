/** The style data that the app adds to Mapbox's base styles, or uses in place of them. */
import { DARK_COLORS, LIGHT_COLORS, type ColorScheme } from '@/theme/colors';
import { DARK_CONTOUR_COLOR, IMAGERY_DIMMING_COLOR } from '@/theme/mapColors';

export const TERRAIN_SOURCE_URL = 'mapbox://mapbox.mapbox-terrain-v2';

export const IMAGERY_DIMMING_LAYER = {
  id: 'imagery-dimming',
  type: 'background',
  paint: { 'background-color': IMAGERY_DIMMING_COLOR },
};

export const DARK_CONTOUR_LAYER = {
  id: 'dark-contours',
  type: 'line',
  source: 'dark-terrain',
  'source-layer': 'contour',
  paint: { 'line-color': DARK_CONTOUR_COLOR },
};

/** A style that needs neither a token nor a connection. */
export function buildPlainStyle(colorScheme: ColorScheme): object {
  const { surfaceMuted } = colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'background', type: 'background', paint: { 'background-color': surfaceMuted } }],
  };
}
