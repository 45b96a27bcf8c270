import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { openSampleDraft } from '@/services/drafts/openDraft';
import type { RecordInput } from '@/types/records';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import { addMember, createOwner, saveAndSync } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';

const TRAP = buildAsset({ name: 'Packhouse east', code: 'T-014' });
const COUNT_FIELD = buildField({ unit: 'flies' });

function buildCount(count: number, takenAt: number) {
  return buildSample({ assetId: TRAP.id, values: { [COUNT_FIELD.id]: count }, takenAt });
}

/** Opens `TRAP` as an Editor. The Owner, Maya Okafor, created `records` in order. */
async function renderAssetDetail(
  records: RecordInput[] = [TRAP],
  editScope: 'all' | 'own' = 'all',
) {
  const owner = await createOwner(createMemoryServer(), { records: [COUNT_FIELD, ...records] });
  const app = await renderProject(await addMember(owner, { editScope }));
  await app.navigate('AssetDetail', { assetId: TRAP.id });
  await screen.findByRole('button', { name: 'Add Sample' });
  return { ...app, owner };
}

it('lists recent samples, newest first', async () => {
  await renderAssetDetail([
    TRAP,
    buildCount(4, 1_000),
    buildCount(11, 3_000),
    buildCount(9, 2_000),
  ]);

  const [first, second, third] = screen.getAllByRole('button', { name: /flies/ });

  expect(first).toHaveTextContent(/^11 flies/);
  expect(second).toHaveTextContent(/^9 flies/);
  expect(third).toHaveTextContent(/^4 flies/);
});

it('gives the trend a text summary', async () => {
  await renderAssetDetail([TRAP, buildCount(4, 1_000), buildCount(9, 2_000)]);

  expect(screen.getByLabelText('Count, oldest first: 4; 9')).toBeOnTheScreen();
});

it('marks a sample that is not on the server', async () => {
  const { project, setDeviceState } = await renderAssetDetail();
  await setDeviceState({ isAirplaneMode: true });

  await act(() => project.saveRecords([buildCount(7, 1_000)]));

  expect(screen.getByRole('button', { name: /7 flies/ })).toHaveTextContent(/Unsynced/);
});

it('adds a photo to the asset', async () => {
  await renderAssetDetail();

  await pressButton('Add Photo');
  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

it('opens Tables from See all', async () => {
  await renderAssetDetail([TRAP, ...range(6).map((index) => buildCount(index, index))]);

  await pressButton('See all 6');

  expect(await screen.findByRole('radio', { name: /^Samples/ })).toBeChecked();
});

it.each([
  ['Print tag label', /label/i],
  ['Draw a zone round it', 'Draw and measure'],
])('opens the screen of the menu action %s', async (action, expectedHeading) => {
  await renderAssetDetail();
  await pressButton('More');

  await pressButton(action);

  expect(await screen.findAllByRole('heading', { name: expectedHeading })).not.toHaveLength(0);
});

it('warns when another asset holds the code', async () => {
  await renderAssetDetail([buildAsset({ name: 'Weir north', code: 'T-014' }), TRAP]);

  expect(screen.getByText('Code already used by Weir north.')).toBeOnTheScreen();
});

it('hides Edit and Delete from an Editor who may change only their own records', async () => {
  await renderAssetDetail([TRAP], 'own');
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();

  await pressButton('More');

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

describe('deleting', () => {
  it('asks first, and says how many samples go with the asset', async () => {
    await renderAssetDetail([TRAP, buildCount(4, 1_000), buildCount(9, 2_000)]);

    await pressButton('More');
    await pressButton('Delete');

    expect(await screen.findByText(/with its 2 samples/)).toBeOnTheScreen();
  });

  it('brings the asset back on Undo', async () => {
    const { project } = await renderAssetDetail();
    await pressButton('More');
    await pressButton('Delete');
    await pressButton('Delete');

    await pressButton('Undo');

    await screen.findByText('Packhouse east restored');
    expect(project.records.getAssets()).toHaveLength(1);
  });

  it('says which teammate deleted the open asset', async () => {
    const { owner } = await renderAssetDetail();

    await act(() => saveAndSync(owner, [{ ...TRAP, deleted: true }]));

    expect(await screen.findByText(/^Maya Okafor deleted it/)).toBeOnTheScreen();
  });
});

describe('with a stored sample draft', () => {
  beforeEach(async () => {
    const owner = await createOwner(createMemoryServer(), { records: [COUNT_FIELD, TRAP] });
    const { project, navigate } = await renderProject(owner);
    const draft = { ...openSampleDraft(project, TRAP), changes: { [COUNT_FIELD.id]: '7' } };
    await act(() => project.formDrafts.saveDraft(draft));
    await navigate('AssetDetail', { assetId: TRAP.id });
  });

  it('opens the draft', async () => {
    await pressButton('Continue');

    expect(await screen.findByLabelText('Count')).toHaveDisplayValue('7');
  });

  it('empties the opened form on Clear', async () => {
    await pressButton('Continue');

    await pressButton('Clear');
    await pressButton('Clear draft');

    expect(await screen.findByLabelText('Count')).toHaveDisplayValue('');
  });
});
