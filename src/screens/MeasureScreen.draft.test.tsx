import { act, screen } from '@testing-library/react-native';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildShape } from '@dev/testing/builders';
import { createOwner } from '@dev/testing/clients';
import { drawHectare, openMeasure, renderMeasure, tapMap } from '@dev/testing/renderMeasure';
import { pressButton } from '@dev/testing/screenActions';

const HECTARE_TEXT = /^[\d,.]+ m² \(1\.00 ha\)$/;
const INCOMPLETE_POLYGON_TEXT = /needs at least 3 points/;

describe('reopening the screen', () => {
  it.each([
    { name: 'restores an unfinished drawing', buttons: ['Close'], expectedText: HECTARE_TEXT },
    {
      name: 'starts empty after a discard',
      buttons: ['Discard', 'Close'],
      expectedText: INCOMPLETE_POLYGON_TEXT,
    },
    {
      name: 'starts empty after a save',
      buttons: ['Save shape', 'Save', 'Back'],
      expectedText: INCOMPLETE_POLYGON_TEXT,
    },
  ])('$name', async ({ buttons, expectedText }) => {
    const app = await renderMeasure();
    await drawHectare();
    for (const name of buttons) await pressButton(name);

    await openMeasure(app);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the Map tab', () => {
  async function leaveUnfinishedHectare() {
    const app = await renderMeasure();
    await drawHectare();
    await pressButton('Close');
    return app;
  }

  it('shows that an unfinished drawing exists', async () => {
    await leaveUnfinishedHectare();

    expect(await screen.findByText('4 unsaved points')).toBeOnTheScreen();
  });

  it('resumes the drawing', async () => {
    await leaveUnfinishedHectare();

    await pressButton(/^Resume drawing/);

    expect(await screen.findByText(HECTARE_TEXT)).toBeOnTheScreen();
  });

  it('discards the drawing', async () => {
    const app = await leaveUnfinishedHectare();

    await pressButton('Discard the drawing');
    await openMeasure(app);

    expect(screen.getByText(INCOMPLETE_POLYGON_TEXT)).toBeOnTheScreen();
  });

  it('restores a discarded drawing on Undo', async () => {
    await leaveUnfinishedHectare();
    await pressButton('Discard the drawing');

    await pressButton('Undo');

    expect(await screen.findByText('4 unsaved points')).toBeOnTheScreen();
  });
});

it('shows an unfinished edit on Shape Detail', async () => {
  const shape = buildShape({ coords: [[0, 0]] });
  const member = await createOwner(createMemoryServer(), { records: [shape] });
  const app = await renderMeasure({ member, params: { shapeId: shape.id } });
  await tapMap([50, 50]);
  await pressButton('Close');

  await app.navigate('ShapeDetail', { shapeId: shape.id });

  expect(await screen.findByText(/unsaved changes to this shape/)).toBeOnTheScreen();
});

it('keeps an edit when its shape is deleted and then restored', async () => {
  const shape = buildShape({ kind: 'line', coords: [[0, 0]] });
  const member = await createOwner(createMemoryServer(), { records: [shape] });
  const app = await renderMeasure({ member, params: { shapeId: shape.id } });
  await tapMap([50, 50], [100, 0]);
  await act(() => app.project.saveRecords([{ ...shape, deleted: true }]));
  await pressButton('Restore');
  await openMeasure(app, { shapeId: shape.id });

  await tapMap([-100, -100]);

  expect(app.project.drawingDrafts.findDraft(shape.id).drawing.vertices).toHaveLength(4);
});
