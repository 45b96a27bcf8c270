import { DraftStore } from '@/services/drafts/DraftStore';
import { StorageError } from '@/utils/errors';
import { createFakeDevice } from '@dev/fakes/device';
import { createMemoryDisk } from '@dev/fakes/storage';
import { openTestStorage } from '@dev/testing/openTestStorage';

const EARLIER_DRAFT = { recordId: 'a' };
const LATER_DRAFT = { recordId: 'b' };

const loadStore = async (disk, device) => DraftStore.load(await openTestStorage(disk, device));

async function createDiskWithDrafts() {
  const disk = createMemoryDisk();
  const store = await loadStore(disk);
  await store.saveDraft(EARLIER_DRAFT);
  await store.saveDraft(LATER_DRAFT);
  return disk;
}

it('restores the most recently changed draft first', async () => {
  const disk = await createDiskWithDrafts();

  await (await loadStore(disk)).saveDraft({ recordId: 'c' });

  expect((await loadStore(disk)).listDrafts()).toEqual([
    { recordId: 'c' },
    LATER_DRAFT,
    EARLIER_DRAFT,
  ]);
});

it('skips only the draft that is corrupt', async () => {
  const disk = await createDiskWithDrafts();
  await disk.values.setMany({ [LATER_DRAFT.recordId]: 'AAAA' });

  const store = await loadStore(disk);

  expect(store.listDrafts()).toEqual([EARLIER_DRAFT]);
});

it('fails to load on a read error, rather than starting empty', async () => {
  const disk = await createDiskWithDrafts();
  jest.spyOn(disk.values, 'getMany').mockRejectedValueOnce(new Error('database is locked'));

  await expect(loadStore(disk)).rejects.toThrow('database is locked');
});

it('does not restore a draft that was removed while its write was in progress', async () => {
  const disk = createMemoryDisk();
  const { setMany } = disk.values;
  jest.spyOn(disk.values, 'setMany').mockImplementationOnce((entries) => {
    void store.removeDraft(EARLIER_DRAFT.recordId);
    return setMany(entries);
  });
  const store = await loadStore(disk);

  await store.saveDraft(EARLIER_DRAFT);
  await store.flushChanges();

  expect((await loadStore(disk)).listDrafts()).toEqual([]);
});

it('stores a draft that a full disk refused with the next change', async () => {
  const [disk, device] = [createMemoryDisk(), createFakeDevice({ isStorageFull: true })];
  const store = await loadStore(disk, device);
  await expect(store.saveDraft(EARLIER_DRAFT)).rejects.toThrow(StorageError);
  device.setState({ isStorageFull: false });

  await store.saveDraft(LATER_DRAFT);

  expect((await loadStore(disk)).listDrafts()).toEqual([LATER_DRAFT, EARLIER_DRAFT]);
});

it('removes a draft on the second attempt after a write error', async () => {
  const disk = await createDiskWithDrafts();
  jest.spyOn(disk.values, 'removeMany').mockRejectedValueOnce(new Error('database is locked'));
  const store = await loadStore(disk);
  await expect(store.removeDraft(LATER_DRAFT.recordId)).rejects.toThrow(StorageError);

  await store.removeDraft(LATER_DRAFT.recordId);

  expect((await loadStore(disk)).listDrafts()).toEqual([EARLIER_DRAFT]);
});
