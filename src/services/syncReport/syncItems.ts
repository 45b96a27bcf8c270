import { partition } from 'es-toolkit';

import { hasPermission } from '@/services/access/permissions';
import { listSavableDrawings, type DrawingDraft } from '@/services/drafts/drawingDraft';
import type { FormDraft } from '@/services/drafts/formDraft';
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

/** The record of a `rejectedImage` is on the server, but the user may no longer upload its file. */
interface PhotoItem {
  key: string;
  kind: 'failedPhoto' | 'rejectedImage';
  photo: Photo;
}

/** One row of the Sync screen. */
export type SyncItem =
  | WriteItem
  | { key: string; kind: 'duplicateCode'; asset: Asset }
  | PhotoItem
  | { key: string; kind: 'draft'; draft: FormDraft }
  | { key: string; kind: 'drawing'; draft: DrawingDraft }
  | { key: string; kind: 'corruptRecord'; record: CorruptRecord };

export interface SyncReport {
  draftItems: SyncItem[];
  attentionItems: SyncItem[];
  waitingItems: SyncItem[];
  rejectedItemCount: number;
  /** True if a record, an image or a draft exists only on this device. */
  hasUnsentWork: boolean;
}

interface SyncSources {
  drafts: readonly FormDraft[];
  drawings: readonly DrawingDraft[];
  entries: readonly OutboxEntry[];
  uploads: readonly PhotoUpload[];
  canUpload: boolean;
  conflictingAssets: readonly Asset[];
  corruptRecords: readonly CorruptRecord[];
  records: RecordIndex;
}

/** Builds no text: only the rows on screen are described, so a long queue stays cheap. */
export function buildSyncReport(sources: SyncSources): SyncReport {
  const { entries, uploads, canUpload, conflictingAssets, corruptRecords, records } = sources;
  const [pendingEntries, settledEntries] = partition(entries, isPending);
  const [rejectedEntries, noticeEntries] = partition(settledEntries, isRejected);
  const pendingIds = new Set(pendingEntries.map(({ record }) => record.id));
  const [stoppedUploads, activeUploads] = partition(uploads, ({ photo, state }) =>
    canUpload ? state === 'failed' : !pendingIds.has(photo.id),
  );
  const uploadEntries = activeUploads.map(({ photo }) => buildResendEntry(photo, records));
  const rejectedItems = buildWriteItems('rejected', rejectedEntries);
  const draftItems = buildDraftItems(sources);

  return {
    draftItems,
    attentionItems: [
      ...conflictingAssets.map((asset): SyncItem => ({
        key: asset.id,
        kind: 'duplicateCode',
        asset,
      })),
      ...stoppedUploads.map(({ photo }): SyncItem => ({
        key: photo.id,
        kind: canUpload ? 'failedPhoto' : 'rejectedImage',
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
    hasUnsentWork: [pendingEntries, rejectedEntries, uploads, draftItems].some(
      (items) => items.length > 0,
    ),
  };
}

/** Returns the assets with a duplicate code that this member can correct. */
export function listConflictingAssets(assets: readonly Asset[], membership: Membership): Asset[] {
  return assets.filter(
    (asset) => asset.hasCodeConflict && hasPermission(membership, 'edit', asset),
  );
}

function buildDraftItems({ drafts, drawings }: SyncSources): SyncItem[] {
  return [
    ...drafts.map((draft): SyncItem => ({ key: `draft/${draft.recordId}`, kind: 'draft', draft })),
    ...listSavableDrawings(drawings).map((draft): SyncItem => ({
      key: `drawing/${draft.recordId}`,
      kind: 'drawing',
      draft,
    })),
  ];
}

function buildWriteItems(kind: WriteItem['kind'], entries: readonly OutboxEntry[]): WriteItem[] {
  return groupWrites(entries).map((group) => ({ key: `${kind}/${group.ownerId}`, kind, group }));
}
