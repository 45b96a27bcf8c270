/** Converts between records and the encrypted envelopes that the server stores. */
import type { Keyring } from '@/services/crypto/Keyring';
import { decryptJson, encryptJson, type CipherContext } from '@/services/crypto/primitives';
import { getAssetId, getContent, getSampleId } from '@/services/records/recordParts';
import { isRecordContent } from '@/services/records/recordStructure';
import type { Envelope, WriteOperation, WriteRequest } from '@/types/api';
import type { ProjectRecord } from '@/types/records';
import { ignoreCorruption } from '@/utils/errors';

type BoundFields = Pick<
  Envelope,
  'collection' | 'id' | 'assetId' | 'updatedAt' | 'deleted' | 'keyVersion'
>;

export async function encryptRecord(
  keyring: Keyring,
  record: ProjectRecord,
  op: WriteOperation,
): Promise<WriteRequest> {
  const { id, collection, updatedAt, deleted, writeId } = record;
  const assetId = getAssetId(record);
  const keyVersion = keyring.version;
  const context = buildContext(keyring, {
    collection,
    id,
    assetId,
    updatedAt,
    deleted,
    keyVersion,
  });
  const code = record.collection === 'asset' && !deleted ? record.code : null;

  return {
    writeId,
    op,
    collection,
    recordId: id,
    assetId,
    sampleId: getSampleId(record),
    updatedAt,
    keyVersion,
    codeHash: code ? keyring.hashCode(code) : null,
    ciphertext: await encryptJson(keyring.getKey(keyVersion), getContent(record), context),
  };
}

/** Returns null for a corrupt or forged envelope. Throws if its key is not in `keyring`. */
export async function decryptEnvelope(
  keyring: Keyring,
  envelope: Envelope,
): Promise<ProjectRecord | null> {
  const key = keyring.getKey(envelope.keyVersion);
  const content = await ignoreCorruption(
    decryptJson(key, envelope.ciphertext, buildContext(keyring, envelope)),
  );
  if (!isRecordContent(content, envelope.collection)) return null;

  const { id, createdBy, updatedBy, updatedAt, deleted, writeId } = envelope;
  const record: ProjectRecord = Object.assign(content, {
    id,
    createdBy,
    updatedBy,
    updatedAt,
    deleted,
    writeId,
  });
  // The server applies scopes to the envelope's ids, so the content must not name other parents.
  if (getAssetId(record) !== envelope.assetId || getSampleId(record) !== envelope.sampleId)
    return null;

  if (record.collection === 'asset' && record.code && !deleted && !envelope.hasCodeHash) {
    record.hasCodeConflict = true;
  }
  return record;
}

function buildContext(keyring: Keyring, fields: BoundFields): CipherContext {
  const { collection, id, assetId, updatedAt, deleted, keyVersion } = fields;
  return [keyring.projectId, collection, id, assetId, updatedAt, deleted, keyVersion];
}
