import type { ColorScheme } from '@/theme/colors';
import type { BaseLayer } from '@/types/mapAdapters';

const STYLE_NAMES: Record<BaseLayer, Record<ColorScheme, string>> = {
  satellite: { light: 'satellite-streets-v12', dark: 'satellite-streets-v12' },
  street: { light: 'streets-v12', dark: 'dark-v11' },
  terrain: { light: 'outdoors-v12', dark: 'dark-v11' },
  monochrome: { light: 'light-v11', dark: 'dark-v11' },
};

export function getStyleUrl(baseLayer: BaseLayer, colorScheme: ColorScheme): string {
  return `mapbox://styles/mapbox/${STYLE_NAMES[baseLayer][colorScheme]}`;
}
