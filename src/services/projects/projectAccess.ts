/** Applies what the server says about the user's access to one project. */
import { hasPermission } from '@/services/access/permissions';
import { decryptEnvelope } from '@/services/crypto/envelopes';
import { restoreKeyring, rotateKeyring } from '@/services/keys/keyManagement';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import { queueLostRecords } from '@/services/sync/pullChanges';
import { EMPTY_CHECKPOINT } from '@/services/sync/Replica';
import type { Schemas } from '@/types/api';

type ProjectResponse = Schemas['ProjectResponse'];

export async function applyAccess(
  project: ProjectSession,
  response: ProjectResponse,
): Promise<void> {
  await project.keys.acceptGrants(response);
  const { keyring } = project.keys;
  const isReady = keyring !== null && keyring.version >= response.keyVersion;
  const record = isReady ? await decryptEnvelope(keyring, response.record) : null;
  const settings = record?.collection === 'project' ? record : null;

  await project.summary.updateValue((summary) => ({
    ...summary,
    status: isReady ? 'ready' : 'awaitingApproval',
    membership: response.membership,
    name: settings?.name ?? summary.name,
    markerColor: settings?.defaultMarkerColor ?? summary.markerColor,
    assetCount: response.assetCount,
    pendingApprovalCount: response.pendingApprovalCount,
  }));
}

/** Rotates or restores the keyring if this user must. Returns true if the server's state changed. */
export async function maintainKeyring(
  project: ProjectSession,
  response: ProjectResponse,
): Promise<boolean> {
  const { keyring } = project.keys;
  if (!keyring || !hasPermission(response.membership, 'manageMembers')) return false;

  if (keyring.version > response.keyVersion) {
    await restoreKeyring(project.context, keyring);
    return true;
  }
  if (keyring.version === response.keyVersion && response.isRotationRequired) {
    await rotateKeyring(project.context, keyring);
    return true;
  }
  return false;
}

/**
 * Deletes the keyring and the cache, and marks the queue as rejected. The field definitions stay,
 * to label the unsent work. Every step is idempotent, and the keyring goes last to mark completion.
 */
export async function revokeAccess(project: ProjectSession, serverEpoch?: string): Promise<void> {
  const { replica, outbox, keys, summary } = project;
  await summary.updateValue((value) => ({
    ...value,
    status: 'accessLost',
    assetCount: 0,
    pendingApprovalCount: 0,
    previewPositions: [],
  }));
  const isRevoked =
    !keys.keyring && replica.checkpoint.cursor === 0 && outbox.getPendingWrites().length === 0;
  if (isRevoked) return;

  await project.sync.runExclusive(async () => {
    await replica.loadRecords();

    // A restore can remove the membership, or the whole project, along with acknowledged writes.
    if (serverEpoch && serverEpoch !== replica.checkpoint.serverEpoch) {
      await queueLostRecords({ replica, userId: project.context.userId }, new Map());
    }
    await outbox.setStatus(outbox.getPendingWrites(), 'forbidden');

    const fields = replica.records
      .listConfirmed()
      .filter(({ collection }) => collection === 'sample_field');
    await replica.replaceConfirmed(fields, {
      ...EMPTY_CHECKPOINT,
      serverEpoch: serverEpoch ?? replica.checkpoint.serverEpoch,
    });
    await project.members.setValue(null);
    await keys.removeKeyring();
  });
}

export function hasUnsentWork(project: ProjectSession): boolean {
  return (
    project.outbox.getPendingWrites().length > 0 ||
    project.outbox.getRejectedWrites().length > 0 ||
    project.countDrafts() > 0
  );
}
