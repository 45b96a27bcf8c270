import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import type { Asset, RecordInput, Sample } from '@/types/records';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import { addMember, createOwner } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';

const countField = buildField({ label: 'Fly count', unit: 'flies' });
const weir = buildAsset({ code: 'T-1', name: 'Weir north' });
const mill = buildAsset({ code: 'T-2', name: 'Mill Road' });
const RECORDS = [
  countField,
  buildField({ label: 'Rainfall', sortIndex: 1 }),
  weir,
  mill,
  buildCatch(weir, 1, 2),
  buildCatch(weir, 2, 10),
  buildCatch(mill, 2, 5),
];

function buildCatch({ id }: Asset, dayOfMonth: number, flyCount: number): Sample {
  const takenAt = Date.UTC(2020, 5, dayOfMonth);
  return buildSample({ assetId: id, takenAt, values: { [countField.id]: flyCount } });
}

async function renderCharts(records: RecordInput[] = RECORDS) {
  const app = await renderProject(await createOwner(createMemoryServer(), { records }));
  await app.navigate('Tabs', { screen: 'Charts' });
  return app;
}

async function chooseOption(chipName: RegExp, optionName: RegExp): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: chipName }));
  await userEvent.press(screen.getByRole('radio', { name: optionName }));
}

function touchChart(name: RegExp, locationX: number): void {
  fireEvent(screen.getByRole('img', { name }), 'responderGrant', { nativeEvent: { locationX } });
}

describe('over time', () => {
  it('heads the chart with the mean of the latest period', async () => {
    await renderCharts();

    expect(screen.getByText('7.5 flies')).toBeOnTheScreen();
  });

  it('applies the chosen statistic', async () => {
    await renderCharts();

    await chooseOption(/^Statistic/, /^Total/);

    expect(screen.getByText('15 flies')).toBeOnTheScreen();
  });

  it('applies the chosen period', async () => {
    await renderCharts();

    await chooseOption(/^Period/, /^Monthly/);

    expect(screen.getByRole('img', { name: /Last: 5.67 flies, June 2020/ })).toBeOnTheScreen();
  });

  it('shows the value of the point nearest to a touch', async () => {
    await renderCharts();

    touchChart(/^Line chart/, 0);

    expect(screen.getByText('2 flies · 1 sample')).toBeOnTheScreen();
  });

  it('includes a sample saved offline', async () => {
    const app = await renderCharts();
    await app.setDeviceState({ isAirplaneMode: true });

    await act(() => app.project.saveRecords([buildCatch(mill, 3, 4)]));

    expect(screen.getByText('4 flies')).toBeOnTheScreen();
  });
});

describe('by asset', () => {
  async function renderRankedAssets(assetCount: number): Promise<void> {
    const assets = range(assetCount).map((index) => buildAsset({ name: `Rank ${index + 1}` }));
    const samples = assets.map((asset, index) => buildCatch(asset, 1, assetCount - index));
    await renderCharts([countField, ...assets, ...samples]);
    await userEvent.press(screen.getByRole('radio', { name: 'By asset' }));
  }

  it('shows the value and sample count of a touched bar', async () => {
    await renderRankedAssets(3);

    await userEvent.press(screen.getByRole('button', { name: /^Rank 2:/ }));

    expect(screen.getByText('2 flies · 1 sample')).toBeOnTheScreen();
  });

  it('pages to the next assets', async () => {
    await renderRankedAssets(9);

    await userEvent.press(screen.getByRole('button', { name: 'Next assets' }));

    expect(screen.getByRole('button', { name: /^Rank \d+:/ })).toHaveAccessibleName(/^Rank 9:/);
  });

  it('shows the last page after a drag past the end of the overview', async () => {
    await renderRankedAssets(20);

    touchChart(/^Bar chart/, 10_000);

    expect(screen.getByText('Ranked 17–20 of 20')).toBeOnTheScreen();
  });
});

it('summarises the matching samples', async () => {
  await renderCharts();

  const stats = screen.getAllByLabelText(/^\w+: \d+$/).map(({ props }) => props['aria-label']);
  expect(stats).toEqual(['Samples: 3', 'Total: 17', 'Median: 5', 'Highest: 10']);
});

it('opens the asset with the highest value', async () => {
  await renderCharts();

  await userEvent.press(screen.getByRole('button', { name: /Highest: Weir north/ }));

  expect(await screen.findByRole('heading', { name: 'Weir north' })).toBeOnTheScreen();
});

it('shares the chart as a PNG', async () => {
  const { device } = await renderCharts();

  await userEvent.press(screen.getByRole('button', { name: 'Share chart' }));

  expect(device.getState().sharedFiles).toMatchObject([
    { name: expect.stringMatching(/_chart_\d{8}\.png$/), mimeType: 'image/png' },
  ]);
});

it('tells a member with a limited view', async () => {
  const owner = await createOwner(createMemoryServer(), { records: RECORDS });
  const app = await renderProject(await addMember(owner, { sampleScope: 'own' }));

  await app.navigate('Tabs', { screen: 'Charts' });

  expect(screen.getByText(/You see only your own samples/)).toBeOnTheScreen();
});

describe('empty states', () => {
  it.each([
    ['Charts need a number field', [buildField({ type: 'text' })]],
    ['No samples yet', [countField, weir]],
  ])('shows "%s" when that is the cause', async (name, records) => {
    await renderCharts(records);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('explains a field that is blank in every sample', async () => {
    await renderCharts();

    await chooseOption(/^Field/, /^Rainfall/);

    expect(screen.getByRole('heading', { name: 'No values yet' })).toBeOnTheScreen();
  });

  it('explains a filter that matches no sample', async () => {
    await renderCharts();

    await chooseOption(/^Filter by date/, /^Today/);

    expect(screen.getByRole('heading', { name: 'No matching samples' })).toBeOnTheScreen();
  });
});
