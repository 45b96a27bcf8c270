import { mean } from 'd3-array';

import type { LngLat } from '@/types/geo';
import valley from '@dev/public/alder-valley.json';

interface ValleyFeature {
  properties: { kind: string; name?: string };
  geometry: { coordinates: unknown };
}

function listFeatures(kind: string): ValleyFeature[] {
  return (valley.features as ValleyFeature[]).filter(({ properties }) => properties.kind === kind);
}

/** Returns two positions inside each parcel of `kind`, halfway from its centre to opposite corners. */
export function listParcelSites(kind: 'orchard' | 'pasture'): LngLat[] {
  return listFeatures(kind).flatMap(({ geometry }) => {
    const corners = ((geometry.coordinates as LngLat[][])[0] ?? []).slice(1);
    const centerLng = mean(corners, ([lng]) => lng) ?? 0;
    const centerLat = mean(corners, ([, lat]) => lat) ?? 0;
    return corners
      .filter((_corner, index) => index === 0 || index === Math.floor(corners.length / 2))
      .map(([lng, lat]): LngLat => [(lng + centerLng) / 2, (lat + centerLat) / 2]);
  });
}

export function listRiverSites(): LngLat[] {
  return listFeatures('river_label').flatMap(({ geometry }) => geometry.coordinates as LngLat[]);
}

export function listRoadVertices(): { name: string; position: LngLat }[] {
  return listFeatures('road').flatMap(({ properties, geometry }) =>
    (geometry.coordinates as LngLat[]).map((position) => ({
      name: properties.name ?? '',
      position,
    })),
  );
}

export function pickEvenly<Item>(items: Item[], count: number): Item[] {
  const getBucket = (index: number) => Math.floor((index * count) / items.length);
  return items.filter((_item, index) => getBucket(index) !== getBucket(index - 1));
}
