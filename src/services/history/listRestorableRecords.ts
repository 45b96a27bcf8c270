import type { DeletableRecord } from '@/services/history/describeRecord';
import type { RecordIndex } from '@/services/records/RecordIndex';
import { getAssetId, getSampleId } from '@/services/records/recordParts';
import type { ProjectRecord } from '@/types/records';

/** Omits a record whose asset or sample is deleted too, because restoring it would show nothing. */
export function listRestorableRecords(
  deletedRecords: readonly ProjectRecord[],
  records: RecordIndex,
): DeletableRecord[] {
  return deletedRecords
    .filter((record) => record.collection !== 'project' && record.collection !== 'sample_field')
    .filter((record) =>
      [getAssetId(record), getSampleId(record)].every(
        (id) => id === null || id === record.id || records.findById(id)?.deleted === false,
      ),
    );
}
