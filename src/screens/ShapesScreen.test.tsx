import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import type { Shape } from '@/types/records';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildShape } from '@dev/testing/builders';
import { createOwner } from '@dev/testing/clients';
import { renderProject, type RenderedApp } from '@dev/testing/renderApp';
import { fillField, pressButton } from '@dev/testing/screenActions';

async function renderShapes(shapes: Shape[]): Promise<RenderedApp> {
  const app = await renderProject(await createOwner(createMemoryServer(), { records: shapes }));
  await app.navigate('Shapes');
  return app;
}

it('lists a shape with its kind and area', async () => {
  await renderShapes([buildShape({ radiusM: 100 })]);

  expect(await screen.findByText('Circle · 31,415.93 m² (3.14 ha)')).toBeOnTheScreen();
});

it('filters a long list by name', async () => {
  await renderShapes(range(8).map((index) => buildShape({ name: `Zone ${index}` })));

  await fillField('Search shapes', 'zone 3');

  expect(screen.getByRole('button', { name: /Zone/ })).toHaveTextContent(/Zone 3/);
});

it('opens the drawing tool in the units of the settings', async () => {
  const { services } = await renderShapes([]);
  await act(() => services.preferences.updateValue((value) => ({ ...value, units: 'imperial' })));

  await pressButton('Draw a shape');

  expect(await screen.findByRole('radio', { name: 'Imperial' })).toBeChecked();
});
