import { screen, waitFor } from '@testing-library/react-native';

import type { RecordInput } from '@/types/records';
import { readFileText } from '@dev/fakes/documents';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildField, buildSample, buildShape } from '@dev/testing/builders';
import { addMember, createOwner, saveAndSync, type TestMember } from '@dev/testing/clients';
import { buildAssetAt, buildPosition } from '@dev/testing/geometry';
import { renderProject } from '@dev/testing/renderApp';
import { fillField, pressButton } from '@dev/testing/screenActions';

const zone = buildShape({ name: 'Detection zone', coords: [[0, 0]], radiusM: 100 });
const innerAsset = buildAssetAt(buildPosition(50, 0), { name: 'Inner trap' });
const outerAsset = buildAssetAt(buildPosition(150, 0), { name: 'Outer trap' });

function createZoneOwner(...records: RecordInput[]): Promise<TestMember> {
  return createOwner(createMemoryServer(), { records: [zone, innerAsset, outerAsset, ...records] });
}

async function renderZoneDetail(member: TestMember) {
  const app = await renderProject(member);
  await app.navigate('ShapeDetail', { shapeId: zone.id });
  return app;
}

it('shows the figures', async () => {
  await renderZoneDetail(await createZoneOwner());

  expect(screen.getByText('31,415.93 m² (3.14 ha)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Perimeter: 628.32 m')).toBeOnTheScreen();
});

it('lists only the assets inside', async () => {
  await renderZoneDetail(await createZoneOwner());

  expect(screen.getByRole('button', { name: /Inner trap/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Outer trap/ })).not.toBeOnTheScreen();
});

it('summarises only the samples of the assets inside', async () => {
  const field = buildField();
  const innerSample = buildSample({ assetId: innerAsset.id, values: { [field.id]: 7 } });
  const outerSample = buildSample({ assetId: outerAsset.id, values: { [field.id]: 100 } });

  await renderZoneDetail(await createZoneOwner(field, innerSample, outerSample));

  expect(screen.getByLabelText('Total: 7')).toBeOnTheScreen();
});

it('shares the shape as GeoJSON', async () => {
  const { device } = await renderZoneDetail(await createZoneOwner());

  await pressButton('Share GeoJSON');

  expect(JSON.parse(readFileText(device.getState().sharedFiles[0]))).toMatchObject({
    type: 'FeatureCollection',
    features: [{ properties: { name: 'Detection zone' } }],
  });
});

it('opens Tables with only the assets inside', async () => {
  await renderZoneDetail(await createZoneOwner());
  await pressButton('More');

  await pressButton(/in Tables/);

  expect(await screen.findByRole('button', { name: /Last sampled: / })).toHaveAccessibleName(
    /Inner trap/,
  );
});

it('exports only the samples inside', async () => {
  const samples = [innerAsset, outerAsset].map(({ id }) => buildSample({ assetId: id }));
  const { device } = await renderZoneDetail(await createZoneOwner(...samples));
  await pressButton('More');
  await pressButton(/Export the samples inside/);

  await pressButton('Share 1 sample');

  const text = await waitFor(() => readFileText(device.getState().sharedFiles[0]));
  expect(text.match(/\w+ trap/g)).toEqual(['Inner trap']);
});

it('renames the shape', async () => {
  await renderZoneDetail(await createZoneOwner());
  await pressButton('More');
  await pressButton(/Rename/);
  await fillField('Name', 'Outbreak zone');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Outbreak zone' })).toBeOnTheScreen();
});

it('deletes the shape after a confirmation', async () => {
  const { project } = await renderZoneDetail(await createZoneOwner());
  await pressButton('More');
  await pressButton(/Delete/);

  await pressButton('Delete');

  await screen.findByText('Detection zone deleted');
  expect(project.records.getShapes()).toEqual([]);
});

it('restores a deleted shape', async () => {
  const owner = await createZoneOwner();
  await saveAndSync(owner, [{ ...zone, deleted: true }]);
  await renderZoneDetail(owner);

  await pressButton('Restore');

  expect(await screen.findByText('31,415.93 m² (3.14 ha)')).toBeOnTheScreen();
});

it.each([
  { name: 'a Viewer', access: { role: 'viewer' } },
  { name: 'an Editor who may change only their own records', access: { editScope: 'own' } },
] as const)('offers $name no way to change the shape', async ({ access }) => {
  await renderZoneDetail(await addMember(await createZoneOwner(), access));

  await pressButton('More');

  expect(
    screen.queryByText(/^(Edit|Rename|Delete)$/, { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});
