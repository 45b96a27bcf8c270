import { sha256 } from '@noble/hashes/sha2.js';
import { randomLcg } from 'd3-random';

import { encodeJson } from '@/utils/bytes';
import type { Backend } from '@dev/fakes/network';
import { checkInvariants } from '@dev/faults/checkInvariants';
import { FaultyDevice } from '@dev/faults/FaultyDevice';
import { pickItem, STEPS, type Simulation } from '@dev/faults/steps';
import { buildAsset } from '@dev/testing/builders';
import { addMember, buildAccess, createOwner } from '@dev/testing/clients';

const STEP_COUNT = 40;
const LINK_FAULT_RATE = 0.1;

/** Runs three devices through random work and faults, heals them, and checks the result. */
export async function simulateSeed(backend: Backend, seed: number): Promise<{ saveCount: number }> {
  const simulation = await createSimulation(backend, seed);

  try {
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const device = pickItem(simulation, simulation.devices);
      await device?.runWithClock(
        async () => void (await pickItem(simulation, STEPS)?.(simulation, device)),
      );
      for (const killedDevice of simulation.devices.filter(({ isKilled }) => isKilled))
        await killedDevice.restartApp();
    }

    await recoverDevices(simulation);
    await checkInvariants(simulation);
    return { saveCount: simulation.saves.length };
  } finally {
    await Promise.all(simulation.devices.map(({ client }) => client.user.projects.stop()));
  }
}

/** The seed is hashed, because consecutive seeds of a linear congruential generator correlate. */
function createRandom(...seeds: number[]): () => number {
  return randomLcg(new DataView(sha256(encodeJson(seeds)).buffer).getUint32(0));
}

async function createSimulation(backend: Backend, seed: number): Promise<Simulation> {
  const ownerMember = await createOwner(backend, { records: [buildAsset(), buildAsset()] });
  const projectId = ownerMember.project.id;
  const editors = [await addMember(ownerMember), await addMember(ownerMember)];

  const owner = new FaultyDevice(ownerMember, projectId, createRandom(seed, -1));
  const devices = [
    owner,
    ...editors.map(
      (editor, index) => new FaultyDevice(editor, projectId, createRandom(seed, index)),
    ),
  ];
  for (const device of devices) {
    await device.restartApp();
    device.linkFaultRate = LINK_FAULT_RATE;
  }
  return { getRandom: createRandom(seed), projectId, owner, devices, saves: [] };
}

/** Ends every fault and gives each member full access again. Rejected writes are not retried. */
async function recoverDevices({ projectId, owner, devices }: Simulation): Promise<void> {
  for (const device of devices) await device.removeFaults();
  for (const device of devices) await device.attemptSync({ refreshesAccess: true });

  const { user } = owner.client;
  const { members } = await user.api.listMembers(projectId);
  for (const { client } of devices.filter((device) => device !== owner)) {
    const member = members.find(({ userId }) => userId === client.user.userId);
    if (member) await user.api.updateMember(projectId, member.id, buildAccess());
    else
      await addMember(
        { ...owner.client, project: user.projects.getProject(projectId) },
        {},
        client,
      );
  }

  for (const device of devices) await device.attemptSync({ refreshesAccess: true });
}
