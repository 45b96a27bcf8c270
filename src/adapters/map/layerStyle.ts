import { camelCase, mapKeys } from 'es-toolkit';

import type { MapLayer } from '@/types/mapAdapters';

/** Converts style specification properties to the `style` prop of a layer component. */
export function toLayerStyle({ layout, paint }: Pick<MapLayer, 'layout' | 'paint'>): object {
  return mapKeys({ ...layout, ...paint }, (_value, name) => camelCase(String(name)));
}
