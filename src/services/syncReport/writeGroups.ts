import { groupBy, uniqBy } from 'es-toolkit';

import { getAssetId } from '@/services/records/recordParts';
import { getOwnerId } from '@/services/sync/countUnsynced';
import type { Photo, ProjectRecord } from '@/types/records';
import type { OutboxEntry } from '@/types/sync';

/** The writes to one asset, sample or shape and to its photos, or to the project settings. */
export interface WriteGroup {
  ownerId: string;
  entries: OutboxEntry[];
  /** The latest write to the owner itself or, without one, to one of its photos. */
  subject: OutboxEntry;
  /** True if the group creates the record of `subject`. */
  isNew: boolean;
}

/** Returns the groups newest first. `entries` must be in save order. */
export function groupWrites(entries: readonly OutboxEntry[]): WriteGroup[] {
  return Object.entries(groupBy(entries, ({ record }) => getOwnerId(record)))
    .map(([ownerId, ownerEntries]) => buildGroup(ownerId, ownerEntries))
    .sort((a, b) => b.subject.queuedAt - a.subject.queuedAt);
}

export function listLatestVersions({ entries }: WriteGroup): ProjectRecord[] {
  return [...new Map(entries.map(({ record }) => [record.id, record])).values()];
}

export function listGroupPhotos(group: WriteGroup): Photo[] {
  return listLatestVersions(group).filter(
    (record): record is Photo => record.collection === 'photo' && !record.deleted,
  );
}

/** The server accepts a sample only after its asset, so a rejected new asset is retried with it. */
export function listEntriesToRetry(
  group: WriteGroup,
  rejectedEntries: readonly OutboxEntry[],
): OutboxEntry[] {
  const assetId = getAssetId(group.subject.record);
  const assetEntries = rejectedEntries.filter(({ record }) => getOwnerId(record) === assetId);
  const isAssetNew = assetEntries.some(({ record, op }) => record.id === assetId && op === 'set');
  return isAssetNew
    ? uniqBy([...assetEntries, ...group.entries], ({ record }) => record.writeId)
    : group.entries;
}

/** Discarding a new asset discards its samples too, as the server could never accept them. */
export function listEntriesToDiscard(
  group: WriteGroup,
  rejectedEntries: readonly OutboxEntry[],
): OutboxEntry[] {
  const isNewAsset = group.isNew && group.subject.record.collection === 'asset';
  return isNewAsset
    ? rejectedEntries.filter(({ record }) => getAssetId(record) === group.ownerId)
    : group.entries;
}

function buildGroup(ownerId: string, entries: OutboxEntry[]): WriteGroup {
  const subject = entries.reduce((latest, entry) =>
    isPhoto(entry) && !isPhoto(latest) ? latest : entry,
  );
  const isNew = entries.some(({ record, op }) => record.id === subject.record.id && op === 'set');
  return { ownerId, entries, subject, isNew };
}

function isPhoto({ record }: OutboxEntry): boolean {
  return record.collection === 'photo';
}
