import { aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

import { cipher } from '@/adapters/cipher';

// The library's own mock returns nothing.
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
  AESEncryptionKey: { import: async (keyBytes: Uint8Array) => ({ keyBytes }) },
  AESSealedData: { fromCombined: (combinedBytes: Uint8Array) => ({ combinedBytes }) },
  aesEncryptAsync: jest.fn(),
  aesDecryptAsync: jest.fn(),
}));

const KEY_BYTES = new Uint8Array(32).fill(1);
const PLAINTEXT = Uint8Array.of(1, 2, 3);
const CIPHERTEXT = new Uint8Array(12 + 3 + 16).fill(9);
const ASSOCIATED_DATA = Uint8Array.of(4, 5);

it('fills the requested number of random bytes', () => {
  expect(cipher.getRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

it('encrypts with the key and the associated data', async () => {
  jest.mocked(aesEncryptAsync).mockResolvedValue({ combined: async () => CIPHERTEXT } as never);
  const key = await cipher.importKey(KEY_BYTES);

  const ciphertext = await key.encrypt(PLAINTEXT, ASSOCIATED_DATA);

  expect(ciphertext).toEqual(CIPHERTEXT);
  expect(aesEncryptAsync).toHaveBeenLastCalledWith(
    PLAINTEXT,
    { keyBytes: KEY_BYTES },
    { additionalData: ASSOCIATED_DATA },
  );
});

it('decrypts with the key and the associated data', async () => {
  jest.mocked(aesDecryptAsync).mockResolvedValue(PLAINTEXT);
  const key = await cipher.importKey(KEY_BYTES);

  const plaintext = await key.decrypt(CIPHERTEXT, ASSOCIATED_DATA);

  expect(plaintext).toEqual(PLAINTEXT);
  expect(aesDecryptAsync).toHaveBeenLastCalledWith(
    { combinedBytes: CIPHERTEXT },
    { keyBytes: KEY_BYTES },
    { additionalData: ASSOCIATED_DATA },
  );
});

it("drops the unused end of Android's output buffer", async () => {
  jest.mocked(aesDecryptAsync).mockResolvedValue(Uint8Array.of(...PLAINTEXT, 0, 0));
  const key = await cipher.importKey(KEY_BYTES);

  expect(await key.decrypt(CIPHERTEXT, ASSOCIATED_DATA)).toEqual(PLAINTEXT);
});
