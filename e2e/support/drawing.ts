import type { LngLat } from '@/types/geo';

import type { AppPage } from './AppPage';
import { getPagePoint, tapPosition } from './map';

/** Opens Draw and measure with a north-up camera on `center`. */
export async function openDrawingScreen(app: AppPage, center: LngLat, zoom: number): Promise<void> {
  await app.navigate('Measure', { mode: 'draw', camera: { center, zoom, headingDeg: 0 } });
  await waitForDrawingMap(app);
}

export function waitForDrawingMap({ page }: AppPage): Promise<void> {
  return page.getByRole('group', { name: 'Drawing map' }).locator('canvas').waitFor();
}

export function chooseOption({ page }: AppPage, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function tapPositions(app: AppPage, positions: readonly LngLat[]): Promise<void> {
  for (const position of positions) await tapPosition(app, position);
}

export async function dragPosition(app: AppPage, from: LngLat, to: LngLat): Promise<void> {
  const start = await getPagePoint(app, from);
  const end = await getPagePoint(app, to);

  await app.page.mouse.move(start.x, start.y);
  await app.page.mouse.down();
  await app.page.mouse.move(end.x, end.y, { steps: 5 });
  await app.page.mouse.up();
}

export async function typeRadius(app: AppPage, text: string): Promise<void> {
  await app.getButton(/^Radius/).click();
  await app.getField('Radius (m)').fill(text);
  await app.getButton('Set radius').click();
}
