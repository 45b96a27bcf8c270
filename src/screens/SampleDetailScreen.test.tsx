import { act, screen } from '@testing-library/react-native';

import type { Sample } from '@/types/records';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import { createOwner } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { fillField, pressButton } from '@dev/testing/screenActions';

const COUNT_FIELD = buildField({ unit: 'flies' });

async function renderSampleDetail(overrides: Partial<Sample> = {}) {
  const asset = buildAsset();
  const sample = buildSample({ assetId: asset.id, ...overrides });
  const owner = await createOwner(createMemoryServer(), { records: [COUNT_FIELD, asset, sample] });
  const app = await renderProject(owner);
  await app.navigate('SampleDetail', { sampleId: sample.id });
  await screen.findByText('Taken by Maya Okafor');
  return app;
}

it('shows a blank value as not recorded', async () => {
  await renderSampleDetail();

  expect(screen.getByLabelText('Count: Not recorded')).toBeOnTheScreen();
});

it('labels a position that came from the asset', async () => {
  await renderSampleDetail({ accuracyM: -1 });

  expect(screen.getByText('No GPS fix')).toBeOnTheScreen();
  expect(screen.getByText('Asset’s position')).toBeOnTheScreen();
});

it('shows the new value after an edit', async () => {
  await renderSampleDetail({ values: { [COUNT_FIELD.id]: 70 } });
  await pressButton('Edit');
  await fillField('Count', '7');

  await pressButton('Save');

  expect(await screen.findByLabelText('Count: 7 flies')).toBeOnTheScreen();
});

it('shows the sample under its new asset after a move', async () => {
  const { project } = await renderSampleDetail();
  await act(() => project.saveRecords([buildAsset({ name: 'Weir north' })]));
  await pressButton('More');
  await pressButton('Move to another asset');
  await pressButton(/Weir north/);

  await pressButton('Move');

  expect(await screen.findByRole('button', { name: /Open asset/ })).toHaveTextContent(/Weir north/);
});

it('deletes the sample after a confirmation', async () => {
  const { project } = await renderSampleDetail();
  await pressButton('More');
  await pressButton('Delete');

  await pressButton('Delete');

  await screen.findByText('Sample deleted');
  expect(project.records.getSamples()).toEqual([]);
});
