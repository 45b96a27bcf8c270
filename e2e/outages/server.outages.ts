import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';

import { LiveConnection } from '@/services/sync/LiveConnection';
import { SyncScheduler } from '@/services/sync/SyncScheduler';
import { PostgresCluster } from '@dev/faults/PostgresCluster';
import { buildAsset, buildSample } from '@dev/testing/builders';
import {
  addMember,
  createOwner,
  createUser,
  removeMember,
  saveAndSync,
  syncMember,
} from '@dev/testing/clients';
import { startServer } from '@dev/testing/serverProcess';

const BACKLOG_COUNT = 6_000;
const RECOVERY_TIMEOUT = { timeout: 60_000 };

const asset = buildAsset();
let cluster, workers, owner, editor, cleanups;

const buildSamples = (count) => range(count).map(() => buildSample({ assetId: asset.id }));
const countSamples = ({ project }) => project.records.getSamples().length;
const startWorker = (port) => startServer({ databaseUrl: cluster.databaseUrl, port });

// The two devices use different workers, so every notice crosses PostgreSQL.
test.beforeEach(async () => {
  cluster = await PostgresCluster.create();
  workers = [await startWorker(), await startWorker()];
  owner = await createOwner(workers[0], { records: [asset] });
  editor = await addMember(owner, {}, await createUser(workers[1]));
  cleanups = [owner, editor].flatMap(({ user, project }) => {
    const scheduler = new SyncScheduler(user);
    return [scheduler.start(), scheduler.watchProject(project)];
  });
});

test.afterEach(async () => {
  cleanups.forEach((cleanup) => cleanup());
  await Promise.all(workers.map((worker) => worker.stop()));
  await cluster.destroy();
});

/** Resolves when the first of several batches has been acknowledged. */
async function startUpload() {
  await editor.project.saveRecords(buildSamples(BACKLOG_COUNT));
  await expect
    .poll(() => editor.project.outbox.getPendingWrites().length, { intervals: [20] })
    .toBeLessThan(BACKLOG_COUNT);
}

async function restoreBackup() {
  await Promise.all(workers.map((worker) => worker.stop()));
  await cluster.restoreBackup();
  const env = { ...process.env, DATABASE_URL: cluster.databaseUrl };
  execFileSync('poetry', ['-C', 'server', 'run', 'python', '-m', 'quadrat.renew_epoch'], { env });
  workers = [await startWorker(workers[0].port), await startWorker(workers[1].port)];
}

async function countServerSamples() {
  const { records } = await owner.user.api.pullChanges(owner.project.id, 0, 1000);
  return records.filter(({ collection }) => collection === 'sample').length;
}

test('killing a worker during an upload loses no write', async () => {
  await startUpload();

  await workers[1].stop('SIGKILL');
  expect(editor.project.outbox.getPendingWrites()).not.toHaveLength(0);
  workers[1] = await startWorker(workers[1].port);

  await expect.poll(() => countSamples(owner), RECOVERY_TIMEOUT).toBe(BACKLOG_COUNT);
});

test('crashing PostgreSQL during an upload loses no write', async () => {
  await startUpload();

  await cluster.crash();
  expect(editor.project.outbox.getPendingWrites()).not.toHaveLength(0);
  await cluster.start();

  await expect.poll(() => countSamples(owner), RECOVERY_TIMEOUT).toBe(BACKLOG_COUNT);
});

test('live notices resume after PostgreSQL restarts', async () => {
  const handlers = { onRecordsChanged: () => noticeCount++, onAccessChanged: () => undefined };
  const connection = new LiveConnection(owner.user.api, owner.project.id, handlers);
  let noticeCount = 0;
  cleanups.push(() => connection.disconnect());
  connection.connect();
  await expect.poll(() => connection.isConnected).toBe(true);

  await cluster.crash();
  await expect.poll(() => connection.isConnected).toBe(false);
  await cluster.start();

  await expect(async () => {
    expect(connection.isConnected).toBe(true);
    noticeCount = 0;
    await saveAndSync(editor, buildSamples(1));
    expect(noticeCount).toBe(1);
  }).toPass(RECOVERY_TIMEOUT);
});

test('devices send back what a restore lost', async () => {
  await cluster.createBackup();
  await saveAndSync(editor, buildSamples(30));
  await saveAndSync(owner, buildSamples(20));

  await restoreBackup();

  await expect.poll(countServerSamples, RECOVERY_TIMEOUT).toBe(50);
  await expect.poll(() => [owner, editor].map(countSamples), RECOVERY_TIMEOUT).toEqual([50, 50]);
});

test('devices converge after a restore that lost a key rotation', async () => {
  const formerMember = await addMember(owner);
  await cluster.createBackup();
  await removeMember(owner, formerMember);
  await syncMember(owner);
  await saveAndSync(editor, buildSamples(30));

  await restoreBackup();

  await expect.poll(countServerSamples, RECOVERY_TIMEOUT).toBe(30);
  await expect.poll(() => [owner, editor].map(countSamples), RECOVERY_TIMEOUT).toEqual([30, 30]);
});
