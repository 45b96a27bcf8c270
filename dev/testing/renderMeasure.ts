import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import type { MeasureParamList } from '@/navigation/routes/measureRoutes';
import type { ScreenPoint } from '@/types/geo';
import type { FakeDeviceState } from '@dev/fakes/device';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { createOwner, type TestMember } from '@dev/testing/clients';
import { buildMapPress, METER_VIEWPORT } from '@dev/testing/geometry';
import { renderProject, type RenderedApp } from '@dev/testing/renderApp';

type MeasureParams = Partial<MeasureParamList['Measure']>;

interface MeasureOptions {
  /** Defaults to the Owner of an empty project. */
  member?: TestMember;
  deviceState?: Partial<FakeDeviceState>;
  params?: MeasureParams;
}

/** Renders Draw and measure on `METER_VIEWPORT`. */
export async function renderMeasure({
  member,
  deviceState,
  params,
}: MeasureOptions = {}): ReturnType<typeof renderProject> {
  const app = await renderProject(member ?? (await createOwner(createMemoryServer())), deviceState);
  await openMeasure(app, params);
  return app;
}

export async function openMeasure(app: RenderedApp, params: MeasureParams = {}): Promise<void> {
  const { width, height, ...camera } = METER_VIEWPORT;
  await app.navigate('Measure', { mode: 'draw', camera, ...params });
  await fireEventAsync(await screen.findByLabelText('Drawing map'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

/** Taps the map at each offset from its centre, in metres east and north. */
export async function tapMap(...offsets: [eastM: number, northM: number][]): Promise<void> {
  for (const offset of offsets) {
    await fireEventAsync.press(screen.getByTestId('map-view'), buildMapPress(...offset));
  }
}

export function drawHectare(): Promise<void> {
  return tapMap([0, 0], [100, 0], [100, 100], [0, 100]);
}

/** Touches the centre of a handle, moves by `offset` and releases. */
export async function dragHandle(name: string, offset: ScreenPoint): Promise<void> {
  const target = screen.getByRole('button', { name });
  const touch = { identifier: 1, locationX: 24, locationY: 24, pageX: 0, pageY: 0 };
  const movedTouch = { ...touch, pageX: offset.x, pageY: offset.y };

  fireEvent(target, 'responderGrant', { nativeEvent: touch });
  fireEvent(target, 'responderMove', { nativeEvent: { touches: [movedTouch] } });
  await fireEventAsync(target, 'responderRelease');
}

export function tapHandle(name: string): Promise<void> {
  return dragHandle(name, { x: 0, y: 0 });
}
