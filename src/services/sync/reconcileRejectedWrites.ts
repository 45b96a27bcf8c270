import { isNewerVersion } from '@/services/records/recordParts';
import type { TransferContext } from '@/services/sync/transferContext';
import type { OutboxEntry, OutboxStatus } from '@/types/sync';

/**
 * If a response is lost and access then ends, the repeated write is rejected although the server
 * stored it. This clears such writes once their record is readable again.
 */
export async function reconcileRejectedWrites(
  { api, keyring, replica }: Omit<TransferContext, 'limit'>,
  checkedEntries: WeakSet<OutboxEntry>,
): Promise<void> {
  const statusByWriteId = new Map<string, OutboxStatus | null>();

  for (const entry of replica.outbox.getRejectedWrites()) {
    const { record } = entry;
    const confirmed = replica.records.findConfirmed(record.id);
    if (!confirmed || isNewerVersion(record, confirmed)) continue;

    if (confirmed.writeId === record.writeId) {
      statusByWriteId.set(record.writeId, null);
    } else if (!checkedEntries.has(entry)) {
      const revisions = await api.listRevisions(keyring.projectId, record.id);
      const revision = revisions.find((candidate) => candidate.record.writeId === record.writeId);
      if (revision)
        statusByWriteId.set(record.writeId, revision.isSuperseded ? 'superseded' : null);
      else checkedEntries.add(entry);
    }
  }

  if (statusByWriteId.size > 0) await replica.outbox.setStatuses(statusByWriteId);
}
