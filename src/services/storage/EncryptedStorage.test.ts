import { createMemoryDisk } from '@dev/fakes/storage';
import { openTestStorage } from '@dev/testing/openTestStorage';

it('reads a value after a restart', async () => {
  const disk = createMemoryDisk();
  await (await openTestStorage(disk)).setValues({ name: 'Packhouse' });

  expect(await (await openTestStorage(disk)).getValue('name')).toBe('Packhouse');
});

it('writes no plaintext', async () => {
  const disk = createMemoryDisk();

  await (await openTestStorage(disk)).setValues({ name: 'Packhouse' });

  const { name: storedValue } = await disk.values.getMany(['name']);
  expect(atob(storedValue)).not.toContain('Packhouse');
});

it('clears only its own scope', async () => {
  const storage = await openTestStorage();
  await storage.createScope('a').setValues({ key: 1 });
  await storage.createScope('ab').setValues({ key: 2 });

  await storage.createScope('a').clear();

  expect(await storage.listKeys()).toEqual(['ab/key']);
});

it('starts empty when a backup restores the values without the device key', async () => {
  const disk = createMemoryDisk();
  await (await openTestStorage(disk)).setValues({ name: 'Packhouse' });

  const restoredStorage = await openTestStorage({ ...createMemoryDisk(), values: disk.values });

  expect(await restoredStorage.getValue('name')).toBeNull();
});
