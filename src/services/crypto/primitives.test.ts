import { range } from 'es-toolkit';

import {
  createIdGenerator,
  decryptJson,
  encryptJson,
  KEY_BYTE_COUNT,
} from '@/services/crypto/primitives';
import { CorruptValueError } from '@/utils/errors';
import { webCryptoCipher } from '@dev/fakes/webCryptoCipher';

async function encryptName() {
  const key = await webCryptoCipher.importKey(webCryptoCipher.getRandomBytes(KEY_BYTE_COUNT));
  return { key, ciphertext: await encryptJson(key, 'Packhouse', ['name']) };
}

it('reports a ciphertext of another context as corrupt', async () => {
  const { key, ciphertext } = await encryptName();

  await expect(decryptJson(key, ciphertext, ['notes'])).rejects.toThrow(CorruptValueError);
});

it('does not report a ciphertext as corrupt while the cipher fails', async () => {
  const { key, ciphertext } = await encryptName();
  const cipherError = new Error('native call failed');
  jest.spyOn(key, 'decrypt').mockRejectedValue(cipherError);

  await expect(decryptJson(key, ciphertext, ['name'])).rejects.toBe(cipherError);
});

it('decrypts after a transient failure of the cipher', async () => {
  const { key, ciphertext } = await encryptName();
  jest.spyOn(key, 'decrypt').mockRejectedValueOnce(new Error('native call failed'));

  expect(await decryptJson(key, ciphertext, ['name'])).toBe('Packhouse');
});

it('generates distinct ids across several fetches of random bytes', () => {
  const generateNextId = createIdGenerator(webCryptoCipher, 5_000);

  const ids = range(5_000).map(generateNextId);

  expect(new Set(ids).size).toBe(5_000);
});
