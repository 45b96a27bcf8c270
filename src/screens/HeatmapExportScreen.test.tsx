import { screen, waitFor } from '@testing-library/react-native';

import { EMPTY_FILTER } from '@/services/filters/recordFilter';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import { createOwner } from '@dev/testing/clients';
import { layOutMap, listMapFeatures } from '@dev/testing/mapActions';
import { renderProject } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';

async function renderExport(counts: number[]) {
  const field = buildField({ label: 'Fly count', unit: 'flies' });
  const asset = buildAsset();
  const takenAt = new Date(2026, 2, 9, 12).getTime();
  const samples = counts.map((count) =>
    buildSample({ assetId: asset.id, takenAt, values: { [field.id]: count } }),
  );
  const records = [field, asset, ...samples];

  const app = await renderProject(
    await createOwner(createMemoryServer(), { name: 'Orchards', records }),
  );
  await screen.findByLabelText('Project map');
  await app.navigate('HeatmapExport');
  await layOutMap('Heatmap preview');
  return app;
}

it('captions the image with a title, dates, a legend and attribution', async () => {
  await renderExport([2, 31]);

  expect(screen.getByText('Fly count · Orchards')).toBeOnTheScreen();
  expect(screen.getByText('9 Mar 2026 · All assets')).toBeOnTheScreen();
  expect(screen.getByLabelText('Legend: 0 to 16.5 flies')).toBeOnTheScreen();
  expect(screen.getByText('© Mapbox © OpenStreetMap')).toBeOnTheScreen();
});

it('says that the colours stand for means', async () => {
  await renderExport([2, 31]);

  expect(screen.getByText('Mean at each spot · 2 samples')).toBeOnTheScreen();
});

it('draws only the samples of the assets in the filter parameter', async () => {
  const [weir, mill] = [buildAsset(), buildAsset()];
  const samples = [weir, mill, mill].map(({ id }) => buildSample({ assetId: id }));
  const app = await renderProject(
    await createOwner(createMemoryServer(), { records: [weir, mill, ...samples] }),
  );

  await app.navigate('HeatmapExport', {
    filter: { ...EMPTY_FILTER, assets: { kind: 'selected', assetIds: [weir.id] } },
  });
  await layOutMap('Heatmap preview');

  expect(listMapFeatures('heatmap')).toMatchObject([{ properties: { value: 1 } }]);
});

it('shares a PNG named after the project', async () => {
  const { device } = await renderExport([2]);

  await pressButton('Share PNG');

  await waitFor(() =>
    expect(device.getState().sharedFiles).toMatchObject([
      { name: expect.stringMatching(/^orchards_heatmap_\d{8}\.png$/), mimeType: 'image/png' },
    ]),
  );
});

it('has nothing to share without samples', async () => {
  await renderExport([]);

  expect(screen.getByRole('button', { name: 'Share PNG' })).toBeDisabled();
});
