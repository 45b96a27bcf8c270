import { attemptAsync } from 'es-toolkit';

import type { ProjectSession } from '@/services/projects/ProjectSession';
import type { ProjectRecord, RecordInput } from '@/types/records';
import { StorageError, UserError } from '@/utils/errors';
import type { FaultyDevice } from '@dev/faults/FaultyDevice';
import { buildAsset, buildPhoto, buildSample } from '@dev/testing/builders';
import { buildAccess } from '@dev/testing/clients';

const MAX_CLOCK_ERROR_MS = 400 * 24 * 60 * 60 * 1000;
/** Few enough that two devices often take the same one. */
const CODES = [null, 'T-1', 'T-2', 'T-3'];

export interface Simulation {
  getRandom: () => number;
  projectId: string;
  owner: FaultyDevice;
  devices: FaultyDevice[];
  /** Every version whose save the user saw succeed. */
  saves: { device: FaultyDevice; record: ProjectRecord }[];
}

type Step = (simulation: Simulation, device: FaultyDevice) => Promise<unknown> | void;

export function pickItem<Item>(
  { getRandom }: Simulation,
  items: readonly Item[],
): Item | undefined {
  return items[Math.floor(getRandom() * items.length)];
}

async function buildUserAction(
  simulation: Simulation,
  project: ProjectSession,
): Promise<RecordInput[]> {
  const value = simulation.getRandom();
  const code = pickItem(simulation, CODES) ?? null;
  const newAsset = buildAsset({ code });
  const asset = pickItem(simulation, project.records.getAssets());
  const sample = pickItem(simulation, project.records.getSamples());
  const deletedRecord = project.records.getDeletedRecords()[0];

  if (asset && value < 0.1) {
    const draft = await project.photoFiles.storeImage({
      bytes: Uint8Array.of(1),
      width: 1,
      height: 1,
    });
    return [buildPhoto({ ...draft, assetId: asset.id })];
  }

  const action = pickItem<RecordInput[] | undefined>(simulation, [
    [newAsset, buildSample({ assetId: newAsset.id })],
    asset && [buildSample({ assetId: asset.id, values: { value } })],
    asset && [{ ...asset, code, notes: String(value) }],
    asset && [{ ...asset, deleted: true }],
    sample && [{ ...sample, values: { value } }],
    deletedRecord && [{ ...deletedRecord, deleted: false }],
  ]);
  return action ?? [newAsset];
}

const saveRecords: Step = async (simulation, device) => {
  const project = device.findProject();
  if (!project) return;

  try {
    const inputs = await buildUserAction(simulation, project);
    await project.saveRecords(inputs);
    for (const { id } of inputs) {
      const record = project.records.findById(id);
      if (!record) throw new Error(`Record ${id} is not visible after its save`);
      simulation.saves.push({ device, record });
    }
  } catch (error) {
    if (!(error instanceof StorageError || error instanceof UserError)) throw error;
  }
  await device.attemptSync({ refreshesAccess: false });
};

const retryRejectedWrites: Step = (_simulation, device) => {
  const project = device.findProject();
  return attemptAsync(async () => project?.retryWrites(project.outbox.getRejectedWrites()));
};

const changeAccess: Step = (simulation, device) => {
  const membershipId = device.findProject()?.summary.value.membership.id;
  const access = pickItem(simulation, [
    {},
    { role: 'viewer' },
    { role: 'admin' },
    { assetScope: 'assigned' },
    { sampleScope: 'own', editScope: 'own' },
  ] as const);
  const { api } = simulation.owner.client.user;
  return attemptAsync(
    async () =>
      membershipId && api.updateMember(simulation.projectId, membershipId, buildAccess(access)),
  );
};

/** The next manager to refresh rotates the keyring. */
const removeMember: Step = async ({ owner, projectId }, device) => {
  const membershipId = device.findProject()?.summary.value.membership.id;
  await attemptAsync(
    async () => membershipId && owner.client.user.api.removeMember(projectId, membershipId),
  );
  await owner.attemptSync({ refreshesAccess: true });
};

const WEIGHTED_STEPS: [weight: number, step: Step][] = [
  [16, saveRecords],
  [4, (_simulation, device) => device.attemptSync({ refreshesAccess: true })],
  [
    2,
    ({ devices }) =>
      Promise.all(devices.map((device) => device.attemptSync({ refreshesAccess: true }))),
  ],
  [2, retryRejectedWrites],
  [3, changeAccess],
  [1, removeMember],
  [4, ({ getRandom }, { client }) => client.device.setState({ isAirplaneMode: getRandom() < 0.5 })],
  [2, ({ getRandom }, { client }) => client.device.setState({ isStorageFull: getRandom() < 0.3 })],
  [
    2,
    ({ getRandom }, device) => {
      device.clockOffsetMs = Math.round((getRandom() * 2 - 1) * MAX_CLOCK_ERROR_MS);
    },
  ],
  [
    5,
    ({ getRandom }, device) => {
      device.remainingWriteCount = Math.floor(getRandom() * 8);
    },
  ],
];

export const STEPS = WEIGHTED_STEPS.flatMap(([weight, step]) => Array<Step>(weight).fill(step));
