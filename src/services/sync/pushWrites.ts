import { takeWhile } from 'es-toolkit';

import { hasErrorCode, NetworkError } from '@/api/errors';
import { encryptRecord } from '@/services/crypto/envelopes';
import type { Replica } from '@/services/sync/Replica';
import type { TransferContext } from '@/services/sync/transferContext';
import type { Schemas, WriteRequest, WriteResult } from '@/types/api';
import type { ProjectRecord } from '@/types/records';
import type { OutboxEntry, OutboxStatus } from '@/types/sync';

/** With the limit of 1,000 writes, this keeps a request under the server's 8 MB. */
const BATCH_BYTES_PER_WRITE = 2048;

/** Sends the queue in order until it is empty. */
export async function pushWrites(context: TransferContext): Promise<void> {
  const { outbox } = context.replica;

  let entries = outbox.getPendingWrites();
  while (entries.length > 0) {
    try {
      await pushBatch(context, entries.slice(0, context.limit.value));
    } catch (error) {
      if (hasErrorCode(error, 'forbidden')) await outbox.setStatus(entries, 'forbidden');
      throw error;
    }
    entries = outbox.getPendingWrites();
  }
}

async function pushBatch(context: TransferContext, entries: OutboxEntry[]): Promise<void> {
  const { api, keyring, replica, limit } = context;
  const encryptedWrites = await Promise.all(
    entries.map(({ record, op }) => encryptRecord(keyring, record, op)),
  );
  const writes = takeWithinBytes(encryptedWrites, limit.value * BATCH_BYTES_PER_WRITE);

  const response = await limit.trackRequest(
    api.pushWrites(keyring.projectId, writes),
    writes.length,
  );
  await storeResults(replica, entries.slice(0, writes.length), response);
}

/** Always includes the first write. */
function takeWithinBytes(writes: WriteRequest[], maxBytes: number): WriteRequest[] {
  let byteCount = 0;
  return takeWhile(writes, (write) => {
    const hasRoom = byteCount < maxBytes;
    byteCount += write.ciphertext.length;
    return hasRoom;
  });
}

/** The cache is written before the outbox, so a crash between the two only repeats the batch. */
async function storeResults(
  replica: Replica,
  entries: OutboxEntry[],
  response: Schemas['WriteBatchResponse'],
): Promise<void> {
  const confirmedRecords: ProjectRecord[] = [];
  const statusByWriteId = new Map<string, OutboxStatus | null>();

  entries.forEach(({ record }, index) => {
    const result = response.results[index];
    if (result?.writeId !== record.writeId)
      throw new NetworkError(`Response has no result for write ${record.writeId}`);

    statusByWriteId.set(record.writeId, getOutboxStatus(result));
    if (result.status === 'applied' || result.status === 'duplicate_code') {
      confirmedRecords.push(setCodeConflict(record, result.status === 'duplicate_code'));
    }
  });

  // If nobody else wrote since the last pull, the next one can skip this batch.
  const { checkpoint } = replica;
  const isContiguous =
    checkpoint.cursor === response.cursorBefore && checkpoint.serverEpoch === response.serverEpoch;
  const cursor = isContiguous ? response.cursorAfter : checkpoint.cursor;

  await replica.addConfirmed(confirmedRecords, { ...checkpoint, cursor });
  await replica.outbox.setStatuses(statusByWriteId);
}

/** A duplicate code needs no entry, because the asset carries the flag. */
function getOutboxStatus({ status, isAssetDeleted }: WriteResult): OutboxStatus | null {
  if (isAssetDeleted) return 'asset_deleted';
  return status === 'applied' || status === 'duplicate_code' ? null : status;
}

function setCodeConflict(record: ProjectRecord, hasCodeConflict: boolean): ProjectRecord {
  if (record.collection !== 'asset' || Boolean(record.hasCodeConflict) === hasCodeConflict)
    return record;
  return { ...record, hasCodeConflict: hasCodeConflict || undefined };
}
