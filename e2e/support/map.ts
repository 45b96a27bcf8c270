import type { JSHandle } from '@playwright/test';
import type { Feature, FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

import type { LngLat, ScreenPoint } from '@/types/geo';

import type { AppPage } from './AppPage';

/** Waits until the topmost visible map has drawn its content and stopped moving. */
export async function getVisibleMap({ page }: AppPage): Promise<JSHandle<MapLibreMap>> {
  const handle = await page.waitForFunction(() => {
    const map = window.quadratDev.maps
      .filter((candidate) => {
        const container = candidate.getContainer();
        return container.checkVisibility() && !container.closest('[aria-hidden=true]');
      })
      .at(-1);
    return map?.loaded() && map.getLayersOrder().length > 0 && !map.isMoving() && map;
  });
  return handle as JSHandle<MapLibreMap>;
}

/** Returns all of a source's data, unclustered, whether or not it is in view. */
export async function listSourceFeatures(app: AppPage, sourceId: string): Promise<Feature[]> {
  return (await getVisibleMap(app)).evaluate(async (map, id) => {
    const data = await map.getSource<GeoJSONSource>(id)?.getData();
    return (data as FeatureCollection | undefined)?.features ?? [];
  }, sourceId);
}

/** Returns the page coordinates of `position`, for `page.mouse`. */
export async function getPagePoint(app: AppPage, position: LngLat): Promise<ScreenPoint> {
  return (await getVisibleMap(app)).evaluate((map, lngLat) => {
    const { left, top } = map.getContainer().getBoundingClientRect();
    const { x, y } = map.project(lngLat);
    return { x: left + x, y: top + y };
  }, position);
}

export async function jumpTo(app: AppPage, center: LngLat, zoom: number): Promise<void> {
  const visibleMap = await getVisibleMap(app);
  await visibleMap.evaluate((map, camera) => void map.jumpTo(camera), { center, zoom });
  await getVisibleMap(app);
}

export async function tapPosition(app: AppPage, position: LngLat): Promise<void> {
  const { x, y } = await getPagePoint(app, position);
  await app.page.mouse.click(x, y);
}
