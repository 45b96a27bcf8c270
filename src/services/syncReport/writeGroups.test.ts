import { getGroupTitle } from '@/services/syncReport/describeSyncItem';
import {
  groupWrites,
  listEntriesToDiscard,
  listEntriesToRetry,
} from '@/services/syncReport/writeGroups';
import type { WriteOperation } from '@/types/api';
import type { ProjectRecord } from '@/types/records';
import type { OutboxEntry } from '@/types/sync';
import { buildAsset, buildField, buildPhoto, buildSample, buildShape } from '@dev/testing/builders';

const asset = buildAsset({ name: 'Weir north' });
const newAsset = buildEntry(asset);
const editedAsset = buildEntry({ ...asset, writeId: 'second-write' }, 'update');
const newSample = buildEntry(buildSample({ assetId: asset.id }));
const newPhoto = buildEntry(buildPhoto({ assetId: asset.id }));

function buildEntry(record: ProjectRecord, op: WriteOperation = 'set'): OutboxEntry {
  return {
    record,
    op,
    status: 'forbidden',
    queuedAt: 0,
    asset: { name: 'Weir north', code: null },
  };
}

function buildGroup(...entries: OutboxEntry[]) {
  const [group, ...otherGroups] = groupWrites(entries);
  if (!group || otherGroups.length > 0) throw new Error('entries must form exactly one group');
  return group;
}

it('orders groups newest first', () => {
  const groups = groupWrites([newAsset, { ...newSample, queuedAt: 1 }]);

  expect(groups.map(({ ownerId }) => ownerId)).toEqual([newSample.record.id, asset.id]);
});

it.each([
  ['New asset · Weir north', [newAsset, editedAsset, newPhoto]],
  ['Edited asset · Weir north', [editedAsset]],
  ['Deleted asset · Weir north', [buildEntry({ ...asset, deleted: true }, 'delete')]],
  ['Sample · Weir north', [newSample]],
  ['Photo · Weir north', [newPhoto, newPhoto]],
  ['2 photos · Weir north', [newPhoto, buildEntry(buildPhoto({ assetId: asset.id }))]],
  ['New shape · Block A', [buildEntry(buildShape({ name: 'Block A' }))]],
  ['Project settings', [buildEntry(buildField()), buildEntry(buildField())]],
])('titles a group %j', (expectedTitle, entries) => {
  expect(getGroupTitle(buildGroup(...entries))).toBe(expectedTitle);
});

it('retries a rejected new asset with its sample', () => {
  expect(listEntriesToRetry(buildGroup(newSample), [newAsset, newSample])).toEqual([
    newAsset,
    newSample,
  ]);
});

it('does not retry a rejected asset edit with a sample', () => {
  expect(listEntriesToRetry(buildGroup(newSample), [editedAsset, newSample])).toEqual([newSample]);
});

it('discards the samples of a new asset with it', () => {
  expect(listEntriesToDiscard(buildGroup(newAsset), [newAsset, newSample])).toEqual([
    newAsset,
    newSample,
  ]);
});

it('keeps the samples when an asset edit is discarded', () => {
  expect(listEntriesToDiscard(buildGroup(editedAsset), [editedAsset, newSample])).toEqual([
    editedAsset,
  ]);
});
