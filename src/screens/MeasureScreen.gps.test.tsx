import { screen } from '@testing-library/react-native';

import type { LngLat } from '@/types/geo';
import type { FakeDeviceState } from '@dev/fakes/device';
import { buildHectare, buildPosition } from '@dev/testing/geometry';
import type { RenderedApp } from '@dev/testing/renderApp';
import { renderMeasure, tapMap } from '@dev/testing/renderMeasure';
import { pressButton, selectOption } from '@dev/testing/screenActions';

function buildGpsState(eastM: number, accuracyM = 3): Partial<FakeDeviceState> {
  const [lng, lat] = buildPosition(eastM, 0);
  return { gps: { lng, lat, accuracyM } };
}

function renderLineTool(deviceState: Partial<FakeDeviceState>): Promise<RenderedApp> {
  return renderMeasure({ deviceState, params: { mode: 'measure' } });
}

async function startWalk(): Promise<RenderedApp> {
  const app = await renderLineTool(buildGpsState(0));
  await pressButton('Walk the line');
  await selectOption('Add a point every', '25 m');
  await pressButton('Start walking');
  return app;
}

describe('adding a point at the GPS position', () => {
  it('adds a vertex with a haptic', async () => {
    const { device } = await renderLineTool(buildGpsState(0));

    await pressButton('Add a point at my position');

    expect(screen.getByLabelText('Points: 1')).toBeOnTheScreen();
    expect(device.getState().systemCalls).toContain('haptic:tap');
  });

  it('explains that there is no fix', async () => {
    await renderLineTool({ gps: null });

    await pressButton('Add a point at my position');

    expect(screen.getByText(/No GPS fix yet/)).toBeOnTheScreen();
  });

  it('leads to the system settings when location is blocked', async () => {
    await renderLineTool({ locationPermission: 'blocked' });

    await pressButton('Add a point at my position');

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('walking', () => {
  it('adds vertices at the chosen spacing', async () => {
    const app = await startWalk();

    for (const eastM of [15, 30, 45, 60]) await app.setDeviceState(buildGpsState(eastM));

    expect(screen.getByLabelText('Points: 3')).toBeOnTheScreen();
  });

  it('says that a poor fix is skipped', async () => {
    const app = await startWalk();

    await app.setDeviceState(buildGpsState(60, 40));

    expect(screen.getByText('Weak GPS.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Points: 1')).toBeOnTheScreen();
  });

  it('ignores a tap on the map', async () => {
    await startWalk();

    await tapMap([100, 100]);

    expect(screen.getByLabelText('Points: 1')).toBeOnTheScreen();
  });

  it('adds nothing while paused', async () => {
    const app = await startWalk();
    await pressButton('Pause');

    await app.setDeviceState(buildGpsState(60));

    expect(screen.getByLabelText('Points: 1')).toBeOnTheScreen();
  });

  it('continues from the current position when resumed', async () => {
    const app = await startWalk();
    await pressButton('Pause');
    await app.setDeviceState(buildGpsState(60));

    await pressButton('Resume');

    expect(screen.getByLabelText('Points: 2')).toBeOnTheScreen();
  });

  it('records the distance since the last vertex when the walk finishes', async () => {
    const app = await startWalk();
    for (const eastM of [30, 48]) await app.setDeviceState(buildGpsState(eastM));

    await pressButton('Finish walk');

    expect(screen.getByText('48.00 m')).toBeOnTheScreen();
  });

  it('keeps the screen awake until the walk finishes', async () => {
    const { device } = await startWalk();

    await pressButton('Finish walk');

    expect(device.getState().systemCalls.filter((call) => call.endsWith(':boundary-walk'))).toEqual(
      ['keepAwake:boundary-walk', 'allowSleep:boundary-walk'],
    );
  });
});

describe('walking a boundary', () => {
  const OVERSHOT_HECTARE = [...buildHectare(), buildPosition(2, -3), buildPosition(20, 2)];

  async function walkBoundary(positions: LngLat[]): Promise<void> {
    const app = await renderMeasure({ deviceState: { gps: null } });
    await pressButton('Walk the boundary');
    await pressButton('Start walking');
    for (const [lng, lat] of positions)
      await app.setDeviceState({ gps: { lng, lat, accuracyM: 3 } });
  }

  it('says when the walk has passed its start', async () => {
    await walkBoundary(OVERSHOT_HECTARE);

    expect(screen.getByText('Back at the start.')).toBeOnTheScreen();
  });

  it('closes the polygon at its start when the walk finishes past it', async () => {
    await walkBoundary(OVERSHOT_HECTARE);

    await pressButton('Finish walk');

    expect(screen.getByLabelText('Perimeter: 400.00 m')).toBeOnTheScreen();
  });

  it('restores the vertices past the start on Undo', async () => {
    await walkBoundary(OVERSHOT_HECTARE);
    await pressButton('Finish walk');

    await pressButton('Undo');

    expect(screen.getByText(/Two edges cross/)).toBeOnTheScreen();
  });

  it('does not ask for a repair while the walk can still remove a crossing', async () => {
    await walkBoundary([
      buildPosition(0, 0),
      buildPosition(100, 0),
      buildPosition(0, 100),
      buildPosition(100, 100),
    ]);

    expect(screen.getByText(/Keep walking/)).toBeOnTheScreen();
  });
});
