import { format, isToday } from 'date-fns';
import { compact, upperFirst } from 'es-toolkit';

import {
  getDraftTitle,
  getDrawingTitle,
  listDraftValues,
  summarizeDrawing,
} from '@/services/drafts/describeDraft';
import type { FormDraft } from '@/services/drafts/formDraft';
import { getRecordTitle } from '@/services/history/describeRecord';
import { MAX_UPLOAD_RETRY_COUNT } from '@/services/photos/PhotoUploader';
import type { RecordIndex } from '@/services/records/RecordIndex';
import { describeSample } from '@/services/samples/describeSample';
import type { SyncItem } from '@/services/syncReport/syncItems';
import { listGroupPhotos, type WriteGroup } from '@/services/syncReport/writeGroups';
import type { Collection } from '@/types/records';
import type { OutboxStatus } from '@/types/sync';
import { formatDateTime, formatRelativeDay } from '@/utils/formatDate';
import { formatCount } from '@/utils/formatNumber';

export const REASON_BY_STATUS: Record<OutboxStatus, string> = {
  pending: '',
  forbidden: 'Refused: your access did not allow it.',
  invalid: 'Refused: the server could not accept it.',
  superseded: 'A newer change replaced yours.',
  asset_deleted: 'Saved, but its asset has been deleted.',
};

const NOUN_BY_COLLECTION: Record<Collection, string> = {
  project: 'project settings',
  sample_field: 'sample field',
  asset: 'asset',
  sample: 'sample',
  photo: 'photo',
  shape: 'shape',
};

export function describeSyncItem(
  item: SyncItem,
  records: RecordIndex,
  getMemberName: (userId: string) => string,
): { title: string; subtitle: string } {
  switch (item.kind) {
    case 'duplicateCode': {
      const ownerName = records.findAssetByCode(item.asset.code ?? '')?.name ?? 'another asset';
      return {
        title: item.asset.name,
        subtitle: `Code already used by ${ownerName}. Scanning ${item.asset.code} does not open this asset.`,
      };
    }
    case 'failedPhoto':
      return {
        title: getRecordTitle(item.photo, records),
        subtitle: `Upload failed after ${MAX_UPLOAD_RETRY_COUNT} retries`,
      };
    case 'rejectedImage':
      return { title: getRecordTitle(item.photo, records), subtitle: REASON_BY_STATUS.forbidden };
    case 'draft':
      return { title: getDraftTitle(item.draft), subtitle: summarizeDraft(item.draft, records) };
    case 'drawing':
      return {
        title: getDrawingTitle(item.draft),
        subtitle: formatSummary(summarizeDrawing(item.draft), 0, item.draft.startedAt),
      };
    case 'corruptRecord': {
      const { collection, updatedBy, updatedAt } = item.record;
      return {
        title: `Unreadable ${NOUN_BY_COLLECTION[collection]}`,
        subtitle: `${getMemberName(updatedBy)} saved it ${formatRelativeDay(updatedAt)}, and it arrived damaged. Ask them to save it again.`,
      };
    }
    default:
      return {
        title: getGroupTitle(item.group),
        subtitle: compact([
          summarizeGroup(item.group, records),
          REASON_BY_STATUS[item.group.subject.status],
        ]).join('\n'),
      };
  }
}

/** Examples: `Sample · Packhouse east`, `Edited asset · Weir north`, `2 photos · Weir north`. */
export function getGroupTitle(group: WriteGroup): string {
  const { record, asset } = group.subject;
  if (record.collection === 'project' || record.collection === 'sample_field')
    return 'Project settings';

  return joinParts([describeChange(group), 'name' in record ? record.name : asset?.name]);
}

function describeChange(group: WriteGroup): string {
  const { collection, deleted } = group.subject.record;
  const photoCount = listGroupPhotos(group).length;
  if (collection === 'photo' && photoCount > 0)
    return photoCount === 1 ? 'Photo' : formatCount(photoCount, 'photo');
  if (deleted) return `Deleted ${collection}`;
  if (!group.isNew) return `Edited ${collection}`;
  return collection === 'sample' ? 'Sample' : `New ${collection}`;
}

function summarizeGroup(group: WriteGroup, records: RecordIndex): string {
  const { record, queuedAt } = group.subject;
  const photoCount = record.collection === 'photo' ? 0 : listGroupPhotos(group).length;
  const values = record.collection === 'sample' ? describeSample(record, records.getFields()) : '';
  return formatSummary(values, photoCount, queuedAt);
}

function summarizeDraft(draft: FormDraft, records: RecordIndex): string {
  const values = draft.collection === 'sample' ? listDraftValues(draft, records.getFields()) : [];
  return formatSummary(values[0]?.value ?? '', draft.photos.length, draft.startedAt);
}

/** Examples: `7 flies · with 1 photo · 9:12`, `With 2 photos · 9:12`, `Today, 9:12`. */
function formatSummary(values: string, photoCount: number, instantMs: number): string {
  if (values === '' && photoCount === 0) return formatDateTime(instantMs);

  const photos = photoCount > 0 ? `with ${formatCount(photoCount, 'photo')}` : '';
  const time = isToday(instantMs) ? format(instantMs, 'H:mm') : formatDateTime(instantMs);
  return joinParts(values ? [values, photos, time] : [upperFirst(photos), time]);
}

function joinParts(parts: (string | undefined)[]): string {
  return compact(parts).join(' · ');
}
