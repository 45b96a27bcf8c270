import { delay, memoize, takeWhile } from 'es-toolkit';

import { hasErrorCode, NetworkError } from '@/api/errors';
import { encryptRecord } from '@/services/crypto/envelopes';
import type { Checkpoint, Replica } from '@/services/sync/Replica';
import type { TransferContext } from '@/services/sync/transferContext';
import type { Schemas, WriteRequest, WriteResult } from '@/types/api';
import type { ProjectRecord } from '@/types/records';
import type { OutboxEntry, OutboxStatus } from '@/types/sync';

/** With the limit of 1,000 writes, this keeps a request under the server's 8 MB. */
const BATCH_BYTES_PER_WRITE = 2048;
const REQUEST_DISPATCH_MS = 5;

type EncryptEntry = (entry: OutboxEntry) => Promise<WriteRequest>;
type BatchResponse = Schemas['WriteBatchResponse'];

interface PushOutcome {
  /** True if the last response shows that a pull would return nothing. */
  isCacheCurrent: boolean;
}

/** Sends the queue in order until it is empty. */
export async function pushWrites(context: TransferContext): Promise<PushOutcome> {
  const { keyring, replica } = context;
  const encryptEntry: EncryptEntry = memoize(({ record, op }: OutboxEntry) =>
    encryptRecord(keyring, record, op),
  );

  let lastResponse: BatchResponse | null = null;
  let queue = replica.outbox.getPendingWrites();
  while (queue.length > 0) {
    lastResponse = await pushFirstBatch(context, queue, encryptEntry);
    queue = replica.outbox.getPendingWrites();
  }
  return { isCacheCurrent: lastResponse !== null && isCurrent(replica.checkpoint, lastResponse) };
}

function isCurrent(checkpoint: Checkpoint, response: BatchResponse): boolean {
  return (
    checkpoint.isComplete &&
    checkpoint.cursor === response.cursorAfter &&
    checkpoint.accessVersion === response.accessVersion &&
    checkpoint.serverEpoch === response.serverEpoch
  );
}

async function pushFirstBatch(
  context: TransferContext,
  queue: OutboxEntry[],
  encryptEntry: EncryptEntry,
): Promise<BatchResponse | null> {
  const { api, keyring, replica, limit } = context;
  const encryptFrom = (index: number) =>
    Promise.all(queue.slice(index, index + limit.value).map(encryptEntry));
  const writes = takeWithinBytes(await encryptFrom(0), limit.value * BATCH_BYTES_PER_WRITE);
  const batch = queue.slice(0, writes.length);

  try {
    const [response] = await Promise.all([
      limit.trackRequest(api.pushWrites(keyring.projectId, writes), writes.length),
      // Once the request has left, the next batch is encrypted while the server stores this one.
      batch.length < queue.length &&
        delay(REQUEST_DISPATCH_MS).then(() => encryptFrom(batch.length)),
    ]);
    await storeResults(replica, batch, response);
    return response;
  } catch (error) {
    // Each failure shrinks the batch, until the write that the server cannot accept is alone.
    if (batch.length === 1 && hasErrorCode(error, 'invalid_request', 'request_too_large')) {
      await replica.outbox.setStatus(batch, 'invalid');
      return null;
    }
    if (hasErrorCode(error, 'forbidden')) await replica.outbox.setStatus(queue, 'forbidden');
    throw error;
  }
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
  response: BatchResponse,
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
