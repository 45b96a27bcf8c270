import { range } from 'es-toolkit';

import { SegmentedList } from '@/services/storage/SegmentedList';
import { StorageError } from '@/utils/errors';
import { createFakeDevice } from '@dev/fakes/device';
import { createMemoryDisk } from '@dev/fakes/storage';
import { openTestStorage } from '@dev/testing/openTestStorage';

const buildLargeItems = (count) => range(count).map((index) => String(index).padEnd(140_000));

async function openList(disk, device) {
  const list = await SegmentedList.open(await openTestStorage(disk, device), { cursor: 0 });
  await list.loadItems();
  return list;
}

it('restores the items in order, with the metadata of the last append', async () => {
  const disk = createMemoryDisk();
  const list = await openList(disk);

  await Promise.all([
    list.appendItems(['a', 'b'], { cursor: 2 }),
    list.appendItems(['c'], { cursor: 3 }),
  ]);

  const reopenedList = await openList(disk);
  expect([reopenedList.getItems(), reopenedList.metadata]).toEqual([
    ['a', 'b', 'c'],
    { cursor: 3 },
  ]);
});

it('replaces and removes items in place', async () => {
  const disk = createMemoryDisk();
  const list = await openList(disk);
  await list.appendItems([1, 2, 3]);

  await list.updateItems((item) => (item === 3 ? null : item * 10));

  expect((await openList(disk)).getItems()).toEqual([10, 20]);
});

it('keeps every stored value under 1 MB', async () => {
  const disk = createMemoryDisk();

  await (await openList(disk)).appendItems(buildLargeItems(10));

  const values = Object.values(await disk.values.getMany(await disk.values.getAllKeys()));
  expect(Math.max(...values.map(({ length }) => length))).toBeLessThan(1_000_000);
});

it('stores none of a large append that is interrupted between writes', async () => {
  const disk = createMemoryDisk();
  const list = await openList(disk);
  await list.appendItems(['existing']);
  const { setMany } = disk.values;
  jest
    .spyOn(disk.values, 'setMany')
    .mockImplementationOnce(setMany)
    .mockRejectedValueOnce(new Error('killed'));

  await expect(list.appendItems(buildLargeItems(20))).rejects.toThrow(StorageError);

  expect((await openList(disk)).getItems()).toEqual(['existing']);
});

it('does not show an item whose write failed', async () => {
  const list = await openList(createMemoryDisk(), createFakeDevice({ isStorageFull: true }));

  await expect(list.appendItems(['a'])).rejects.toThrow(StorageError);

  expect(list.getItems()).toEqual([]);
});

it('deletes the segments that it no longer needs', async () => {
  const disk = createMemoryDisk();
  const list = await openList(disk);
  await list.appendItems(buildLargeItems(3));

  await list.updateItems(() => null);

  expect(await disk.values.getAllKeys()).toEqual(['manifest']);
});

describe('with groups', () => {
  const openGroupedList = async (disk) =>
    SegmentedList.open(await openTestStorage(disk), null, (item) => typeof item);

  async function createMixedDisk() {
    const disk = createMemoryDisk();
    const list = await openGroupedList(disk);
    await list.appendItems([1, 'a', 2]);
    await list.appendItems(['b', 3]);
    return disk;
  }

  it('loads only the items of one group, in order', async () => {
    const list = await openGroupedList(await createMixedDisk());
    const loadedItems = [];

    await list.loadItems('number', (items) => loadedItems.push(...items));

    expect(loadedItems).toEqual([1, 2, 3]);
  });

  it('extends the last segment of each group', async () => {
    const disk = await createMixedDisk();

    expect((await disk.values.getAllKeys()).sort()).toEqual(['0', '1', 'manifest']);
  });

  it('refuses to rewrite a segment that is not loaded', async () => {
    const list = await openGroupedList(await createMixedDisk());
    await list.loadItems('number');

    await expect(list.appendItems(['c'])).rejects.toThrow('is not loaded');
  });
});
