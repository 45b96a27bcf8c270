import { hasPermission } from '@/services/access/permissions';
import type { RecordIndex } from '@/services/records/RecordIndex';
import type { Membership } from '@/types/api';
import type { RecordInput } from '@/types/records';

export function canWriteRecord(
  membership: Membership,
  input: RecordInput,
  records: RecordIndex,
): boolean {
  if (input.collection === 'project' || input.collection === 'sample_field') {
    return hasPermission(membership, 'manageProject');
  }

  const previous = records.findById(input.id);
  if (!previous) return hasPermission(membership, 'create');
  if (!input.deleted) return hasPermission(membership, 'edit', previous);

  const samples = input.collection === 'asset' ? records.getAssetSamples(input.id) : [];
  return hasPermission(membership, 'delete', { createdBy: previous.createdBy, samples });
}
