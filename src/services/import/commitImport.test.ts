import { commitImport, loadLatestImport, undoImport } from '@/services/import/commitImport';
import { snapshotProject } from '@/services/import/importProject';
import { previewImport } from '@/services/import/previewImport';
import type { ImportKind } from '@/services/import/targets';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import type { ProgressOptions } from '@/utils/mapInChunks';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildField } from '@dev/testing/builders';
import { createOwner, restartMember, type ProjectOptions } from '@dev/testing/clients';
import { readDraft } from '@dev/testing/importFiles';

const ASSETS_CSV = 'name,lat,lng\nMill,1,2\nWeir,3,4\n';
const LARGE_CSV = `name,lat,lng\n${'Mill,1,2\n'.repeat(1_500)}`;
const REPLICATES_CSV = 'code,date,count\nT-1,2024-05-14,7\nT-1,2024-05-14,7\n';
const SAMPLED_PROJECT = { records: [buildAsset({ code: 'T-1' }), buildField()] };

async function createOfflineOwner(options?: ProjectOptions) {
  const owner = await createOwner(createMemoryServer(), options);
  owner.device.setState({ isAirplaneMode: true });
  return owner;
}

async function importText(
  project: ProjectSession,
  kind: ImportKind,
  text: string,
  progress?: ProgressOptions,
) {
  const draft = await readDraft(kind, text, snapshotProject(project.records));
  return commitImport(project, { ...draft, rows: previewImport(draft).validRows }, progress);
}

async function undoLatestImport(project: ProjectSession) {
  const latestImport = await loadLatestImport(project);
  if (!latestImport) throw new Error('No import is stored');
  await undoImport(project, latestImport);
}

it('queues every row in one atomic save', async () => {
  const { project } = await createOfflineOwner();
  const appendEntries = jest.spyOn(project.outbox, 'appendEntries');

  await importText(project, 'assets', LARGE_CSV);

  expect(appendEntries.mock.calls.map(([entries]) => entries.length)).toEqual([1_500]);
});

it('saves nothing if it is cancelled', async () => {
  const { project } = await createOfflineOwner();
  const controller = new AbortController();
  const progress = { signal: controller.signal, onProgress: () => controller.abort() };

  await importText(project, 'assets', LARGE_CSV, progress);

  expect(project.records.getAssets()).toEqual([]);
});

it('imports identical rows of one file as separate samples', async () => {
  const { project } = await createOfflineOwner(SAMPLED_PROJECT);

  await importText(project, 'samples', REPLICATES_CSV);

  expect(project.records.getSamples()).toHaveLength(2);
});

it('adds only the new rows of a file that has grown', async () => {
  const { project } = await createOfflineOwner();
  await importText(project, 'assets', ASSETS_CSV);

  await importText(project, 'assets', `${ASSETS_CSV}Shed,5,6`);

  expect(project.records.getAssets().map(({ name }) => name)).toEqual(['Mill', 'Weir', 'Shed']);
});

it('adds no duplicate of a sample that was edited after its import', async () => {
  const { project } = await createOfflineOwner(SAMPLED_PROJECT);
  await importText(project, 'samples', REPLICATES_CSV);
  await project.saveRecords(project.records.getSamples().map((row) => ({ ...row, values: {} })));

  await importText(project, 'samples', REPLICATES_CSV);

  expect(project.records.getSamples()).toHaveLength(2);
});

it('undoes only the imported records, after a restart too', async () => {
  const owner = await createOfflineOwner({ records: [buildAsset({ name: 'Shed' })] });
  await importText(owner.project, 'assets', ASSETS_CSV);
  const { project } = await restartMember(owner);

  await undoLatestImport(project);

  expect(project.records.getAssets()).toMatchObject([{ name: 'Shed' }]);
});

it('imports a file again after its import was undone', async () => {
  const { project } = await createOfflineOwner();
  await importText(project, 'assets', ASSETS_CSV);
  await undoLatestImport(project);

  await importText(project, 'assets', ASSETS_CSV);

  expect(project.records.getAssets()).toHaveLength(2);
});
