import { partition } from 'es-toolkit';

import { hasPermission } from '@/services/access/permissions';
import type { PhotoUpload } from '@/services/photos/PhotoUploader';
import { buildResendEntry } from '@/services/records/buildOutboxEntries';
import type { RecordIndex } from '@/services/records/RecordIndex';
import { isPending, isRejected } from '@/services/sync/Outbox';
import { groupWrites, type WriteGroup } from '@/services/syncReport/writeGroups';
import type { Membership } from '@/types/api';
import type { Asset, Photo } from '@/types/records';
import type { CorruptRecord, OutboxEntry } from '@/types/sync';

/** A `notice` is about a write that the server has: it was superseded, or its asset is deleted. */
interface WriteItem {
  key: string;
  kind: 'waiting' | 'rejected' | 'notice';
  group: WriteGroup;
}

/** One row of the Sync screen. */
export type SyncItem =
  | WriteItem
  | { key: string; kind: 'duplicateCode'; asset: Asset }
  | { key: string; kind: 'failedPhoto'; photo: Photo }
  | { key: string; kind: 'corruptRecord'; record: CorruptRecord };

export interface SyncReport {
  attentionItems: SyncItem[];
  waitingItems: SyncItem[];
  rejectedItemCount: number;
  /** True if a record or an image exists only on this device. */
  hasUnsentWork: boolean;
}

interface SyncSources {
  entries: readonly OutboxEntry[];
  uploads: readonly PhotoUpload[];
  conflictingAssets: readonly Asset[];
  corruptRecords: readonly CorruptRecord[];
  records: RecordIndex;
}

/** Builds no text: only the rows on screen are described, so a long queue stays cheap. */
export function buildSyncReport(sources: SyncSources): SyncReport {
  const { entries, uploads, conflictingAssets, corruptRecords, records } = sources;
  const [pendingEntries, settledEntries] = partition(entries, isPending);
  const [rejectedEntries, noticeEntries] = partition(settledEntries, isRejected);
  const [failedUploads, activeUploads] = partition(uploads, ({ state }) => state === 'failed');
  const uploadEntries = activeUploads.map(({ photo }) => buildResendEntry(photo, records));
  const rejectedItems = buildWriteItems('rejected', rejectedEntries);

  return {
    attentionItems: [
      ...conflictingAssets.map((asset): SyncItem => ({
        key: asset.id,
        kind: 'duplicateCode',
        asset,
      })),
      ...failedUploads.map(({ photo }): SyncItem => ({
        key: photo.id,
        kind: 'failedPhoto',
        photo,
      })),
      ...rejectedItems,
      ...buildWriteItems('notice', noticeEntries),
      ...corruptRecords.map((record): SyncItem => ({
        key: `corrupt/${record.id}`,
        kind: 'corruptRecord',
        record,
      })),
    ],
    waitingItems: buildWriteItems('waiting', [...pendingEntries, ...uploadEntries]),
    rejectedItemCount: rejectedItems.length,
    hasUnsentWork: pendingEntries.length + rejectedEntries.length + uploads.length > 0,
  };
}

/** Returns the assets with a duplicate code that this member can correct. */
export function listConflictingAssets(assets: readonly Asset[], membership: Membership): Asset[] {
  return assets.filter(
    (asset) => asset.hasCodeConflict && hasPermission(membership, 'edit', asset),
  );
}

function buildWriteItems(kind: WriteItem['kind'], entries: readonly OutboxEntry[]): WriteItem[] {
  return groupWrites(entries).map((group) => ({ key: `${kind}/${group.ownerId}`, kind, group }));
}
