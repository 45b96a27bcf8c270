import { listChanges, type FormatContext } from '@/services/history/listChanges';
import { listLatestVersions, type WriteGroup } from '@/services/syncReport/writeGroups';
import type { ProjectRecord } from '@/types/records';
import { formatDateTime } from '@/utils/formatDate';

export interface LabelledValue {
  label: string;
  value: string;
}

/** Returns what the user entered, and when. Blank values are omitted. */
export function listWriteValues(group: WriteGroup, context: FormatContext): LabelledValue[] {
  return [
    ...listLatestVersions(group).flatMap((record) => listRecordValues(record, context)),
    { label: 'Saved', value: formatDateTime(group.subject.queuedAt) },
  ].filter(({ value }) => value !== '');
}

function listRecordValues(record: ProjectRecord, context: FormatContext): LabelledValue[] {
  switch (record.collection) {
    case 'project':
      return [
        { label: 'Name', value: record.name },
        { label: 'Description', value: record.description },
      ];
    case 'sample_field':
      return [{ label: record.isArchived ? 'Archived field' : 'Field', value: record.label }];
    case 'photo':
      return [];
    default:
      return listChanges(undefined, record, context).map(({ label, after }) => ({
        label,
        value: after,
      }));
  }
}
