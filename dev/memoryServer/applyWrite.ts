import { hasPermission } from '@/services/access/permissions';
import { isNewerVersion } from '@/services/records/recordParts';
import type { Envelope, WriteRequest, WriteResult } from '@/types/api';
import { isVisible, toOwnMembership, type ProjectCaller } from '@dev/memoryServer/access';

export function applyWrite(caller: ProjectCaller, write: WriteRequest): WriteResult {
  const status = storeWrite(caller, write);
  const isLiveSample =
    status === 'applied' && write.collection === 'sample' && write.op !== 'delete';
  const isAssetDeleted =
    isLiveSample && Boolean(caller.project.records.get(write.assetId ?? '')?.envelope.deleted);
  return { writeId: write.writeId, status, isAssetDeleted };
}

function storeWrite(caller: ProjectCaller, write: WriteRequest): WriteResult['status'] {
  const { project, account, membership } = caller;
  const { recordId: id, op, codeHash, ...fields } = write;
  const current = project.records.get(id);

  const replayed = current?.revisions.find(({ record }) => record.writeId === write.writeId);
  if (replayed)
    return replayed.isSuperseded ? 'superseded' : getStoredStatus(write, replayed.record);
  if (!isPermitted(caller, write)) return 'forbidden';

  const hasCodeHash =
    codeHash !== null &&
    [...project.records.values()].every(
      (other) => other === current || other.codeHash !== codeHash,
    );
  const envelope = {
    ...fields,
    id,
    hasCodeHash,
    deleted: op === 'delete',
    createdBy: current?.envelope.createdBy ?? account.id,
    updatedBy: account.id,
  };
  const isSuperseded = current !== undefined && isNewerVersion(current.envelope, envelope);
  const revisions = current?.revisions ?? [];
  revisions.push({ record: envelope, receivedAt: new Date().toISOString(), isSuperseded });
  if (isSuperseded) return 'superseded';

  project.records.set(id, {
    envelope,
    revisions,
    codeHash: hasCodeHash ? codeHash : null,
    changeSeq: ++project.changeSeq,
  });
  if (!current && write.collection === 'asset' && membership.assetScope === 'assigned')
    membership.assetIds.push(id);
  return getStoredStatus(write, envelope);
}

function getStoredStatus(write: WriteRequest, envelope: Envelope): WriteResult['status'] {
  return write.codeHash && !envelope.hasCodeHash ? 'duplicate_code' : 'applied';
}

function isPermitted(caller: ProjectCaller, write: WriteRequest): boolean {
  const { records } = caller.project;
  const membership = toOwnMembership(caller);
  if (write.collection === 'project' || write.collection === 'sample_field')
    return hasPermission(membership, 'manageProject');

  const referencedRecords = [write.recordId, write.assetId, write.sampleId].flatMap(
    (id) => records.get(id ?? '') ?? [],
  );
  if (!referencedRecords.every(({ envelope }) => isVisible(caller, envelope))) return false;

  const current = records.get(write.recordId)?.envelope;
  if (!current) return true;

  const samples = [...records.values()]
    .map(({ envelope }) => envelope)
    .filter(
      (other) => other.collection === 'sample' && other.assetId === current.id && !other.deleted,
    );
  return hasPermission(membership, write.op === 'delete' ? 'delete' : 'edit', {
    ...current,
    samples,
  });
}
