import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

import type { Cipher } from '@/types/coreAdapters';

/** expo-crypto's defaults are a random 12-byte nonce and a 16-byte tag. */
export const cipher: Cipher = {
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  async importKey(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      async encrypt(plaintext, additionalData) {
        const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
        return sealedData.combined();
      },
      async decrypt(ciphertext, additionalData) {
        return aesDecryptAsync(AESSealedData.fromCombined(ciphertext), key, { additionalData });
      },
    };
  },
};
