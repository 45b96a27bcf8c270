import type { TravelMode } from '@/services/navigate/guidance';
import type { LngLat } from '@/types/geo';

/** Opens the phone's own maps app. It carries only the coordinates, never the asset's name. */
export function buildDirectionsUrl([lng, lat]: LngLat, mode: TravelMode, platform: string): string {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (platform !== 'ios') return `geo:${coordinates}?q=${coordinates}`;

  return `https://maps.apple.com/?daddr=${coordinates}&dirflg=${mode === 'walking' ? 'w' : 'd'}`;
}
