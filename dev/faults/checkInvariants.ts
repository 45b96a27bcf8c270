import assert from 'node:assert/strict';

import { sortBy } from 'es-toolkit';

import { decryptEnvelope } from '@/services/crypto/envelopes';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import type { ProjectRecord } from '@/types/records';
import type { FaultyDevice } from '@dev/faults/FaultyDevice';
import type { Simulation } from '@dev/faults/steps';

/** Throws unless every device equals the server, and each save is stored or rejected exactly once. */
export async function checkInvariants({
  projectId,
  owner,
  devices,
  saves,
}: Simulation): Promise<void> {
  const getProject = ({ client }: FaultyDevice) => client.user.projects.getProject(projectId);
  const serverRecords = await fetchServerRecords(getProject(owner));

  for (const { outbox, records } of devices.map(getProject)) {
    assert.deepEqual(outbox.getPendingWrites(), [], 'A queue is not empty');
    assert.deepEqual(normalizeRecords(records.listConfirmed()), normalizeRecords(serverRecords));
  }

  const storedWriteIds: string[] = [];
  for (const { id } of serverRecords) {
    const revisions = await owner.client.user.api.listRevisions(projectId, id);
    storedWriteIds.push(...revisions.map(({ record }) => record.writeId));
  }

  for (const { device, record } of saves) {
    const { outbox, photoFiles } = getProject(device);
    const rejectedWriteIds = outbox.getRejectedWrites().map((entry) => entry.record.writeId);
    const copyCount = [...storedWriteIds, ...rejectedWriteIds].filter(
      (writeId) => writeId === record.writeId,
    ).length;
    assert.equal(
      copyCount,
      1,
      `The save of ${record.collection} ${record.id} has ${copyCount} copies`,
    );

    const isImageUploaded =
      record.collection === 'photo' && !photoFiles.unsentIds.getState().has(record.id);
    if (isImageUploaded) await getProject(owner).photoFiles.loadImageUri(record);
  }
}

async function fetchServerRecords(project: ProjectSession): Promise<ProjectRecord[]> {
  const page = await project.context.api.pullChanges(project.id, 0, 5_000);
  const records = await Promise.all(
    page.records.map((envelope) => decryptEnvelope(project.getKeyring(), envelope)),
  );
  return records.map((record) => record ?? assert.fail('The server holds a corrupt record'));
}

/** The JSON round trip drops properties whose value is undefined. */
function normalizeRecords(records: ProjectRecord[]): unknown {
  return JSON.parse(JSON.stringify(sortBy(records, ['id'])));
}
