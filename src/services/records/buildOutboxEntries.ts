import { MAX_RECORD_BYTES, MAX_SAMPLE_FIELD_COUNT } from '@/constants/limits';
import { createIdGenerator, ENCRYPTION_OVERHEAD_BYTES } from '@/services/crypto/primitives';
import type { RecordIndex } from '@/services/records/RecordIndex';
import { getAssetId, getContent } from '@/services/records/recordParts';
import { isRecordContent } from '@/services/records/recordStructure';
import type { WriteOperation } from '@/types/api';
import type { Cipher } from '@/types/coreAdapters';
import type { ProjectRecord, RecordContent, RecordInput } from '@/types/records';
import type { OutboxEntry } from '@/types/sync';
import { exceedsJsonBytes } from '@/utils/bytes';
import { UserError } from '@/utils/errors';

interface WriteContext {
  records: RecordIndex;
  cipher: Cipher;
  userId: string;
}

/** Stamps `inputs` as new versions. Throws on anything that the server could never accept. */
export function buildOutboxEntries(
  inputs: readonly RecordInput[],
  context: WriteContext,
): OutboxEntry[] {
  const { records, cipher, userId } = context;
  const nowMs = Date.now();
  const generateWriteId = createIdGenerator(cipher, inputs.length);
  const batchRecords = new Map<string, ProjectRecord>();
  const findRecord = (id: string) => batchRecords.get(id) ?? records.findById(id);
  checkFieldCount(inputs, records);

  return inputs.map((input) => {
    const previous = findRecord(input.id);
    const record: ProjectRecord = Object.assign(getCheckedContent(input), {
      id: input.id,
      createdBy: previous?.createdBy ?? userId,
      updatedBy: userId,
      // An edit is always newer than the version it edits, so a wrong clock cannot freeze a record.
      updatedAt: Math.max(nowMs, (previous?.updatedAt ?? 0) + 1),
      deleted: input.deleted ?? false,
      writeId: generateWriteId(),
    });
    batchRecords.set(record.id, record);

    if (record.collection === 'asset' && record.code && !record.deleted) {
      const codeOwner = records.findAssetByCode(record.code);
      if (codeOwner && codeOwner.id !== record.id) record.hasCodeConflict = true;
    }

    const asset = findRecord(getAssetId(record) ?? '');
    return {
      record,
      op: getOperation(record, previous),
      status: 'pending',
      queuedAt: nowMs,
      asset: asset?.collection === 'asset' ? { name: asset.name, code: asset.code } : null,
    };
  });
}

/** Returns an entry that sends a confirmed record again, with its original write id. */
export function buildResendEntry(record: ProjectRecord, records: RecordIndex): OutboxEntry {
  const asset = records.findRecord('asset', getAssetId(record) ?? '');
  return {
    record,
    op: getOperation(record),
    status: 'pending',
    queuedAt: record.updatedAt,
    asset: asset ? { name: asset.name, code: asset.code } : null,
  };
}

function getOperation(record: ProjectRecord, previous?: ProjectRecord): WriteOperation {
  if (record.deleted) return 'delete';
  return previous ? 'update' : 'set';
}

function getCheckedContent(input: RecordInput): RecordContent {
  const content = getContent(input);
  if (exceedsJsonBytes(content, MAX_RECORD_BYTES - ENCRYPTION_OVERHEAD_BYTES)) {
    throw new UserError('This is too large to save. Shorten the text or use fewer points.');
  }
  if (!isRecordContent(content, input.collection)) {
    throw new Error(`Record ${input.id} does not have the structure of a ${input.collection}`);
  }
  return content;
}

function checkFieldCount(inputs: readonly RecordInput[], records: RecordIndex): void {
  const newFields = inputs.filter(
    (input) => input.collection === 'sample_field' && !records.findById(input.id),
  );
  if (
    newFields.length > 0 &&
    records.getFields().length + newFields.length > MAX_SAMPLE_FIELD_COUNT
  ) {
    throw new UserError(
      `A project can have up to ${MAX_SAMPLE_FIELD_COUNT} sample fields, archived ones included.`,
    );
  }
}
