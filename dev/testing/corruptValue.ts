import type { FakeDisk } from '@dev/fakes/storage';

/** Overwrites the stored value whose key ends with `name`, so that it no longer decrypts. */
export async function corruptValue({ values }: FakeDisk, name: string): Promise<void> {
  const key = (await values.getAllKeys()).find((candidate) => candidate.endsWith(`/${name}`));
  if (!key) throw new Error(`No key ends with ${name}`);

  await values.setMany({ [key]: 'AAAA' });
}
