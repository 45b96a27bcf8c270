import { decryptEnvelope } from '@/services/crypto/envelopes';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import type { Asset, ProjectRecord, Sample, Shape } from '@/types/records';

export type VersionedRecord = Asset | Sample | Shape;

export interface RecordVersion {
  record: VersionedRecord;
  /** True for a write that lost a conflict and was never current. */
  isSuperseded: boolean;
  isPending: boolean;
}

export function isVersionedRecord(
  record: ProjectRecord | null | undefined,
): record is VersionedRecord {
  const collection = record?.collection;
  return collection === 'asset' || collection === 'sample' || collection === 'shape';
}

/** Returns the server's versions of a record, without any that fail decryption. */
export async function fetchVersions(
  project: ProjectSession,
  recordId: string,
): Promise<RecordVersion[]> {
  const revisions = await project.context.api.listRevisions(project.id, recordId);
  const keyring = project.getKeyring();

  const versions = await Promise.all(
    revisions.map(async ({ record: envelope, isSuperseded }) => {
      const record = await decryptEnvelope(keyring, envelope);
      return isVersionedRecord(record) ? [{ record, isSuperseded, isPending: false }] : [];
    }),
  );
  return versions.flat();
}

/** Returns the versions of one record that this device holds. */
export function listLocalVersions(
  confirmedRecord: ProjectRecord | undefined,
  pendingRecords: readonly ProjectRecord[],
): RecordVersion[] {
  return [confirmedRecord, ...pendingRecords]
    .filter(isVersionedRecord)
    .map((record) => ({ record, isSuperseded: false, isPending: record !== confirmedRecord }));
}
