import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

import { callSharedObject } from '@/adapters/callSharedObject';
import type { Cipher } from '@/types/coreAdapters';

/** expo-crypto's defaults. */
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export const cipher: Cipher = {
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  async importKey(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      async encrypt(plaintext, additionalData) {
        const sealedData = await callSharedObject(() =>
          aesEncryptAsync(plaintext, key, { additionalData }),
        );
        return callSharedObject(() => sealedData.combined());
      },

      async decrypt(ciphertext, additionalData) {
        const sealedData = AESSealedData.fromCombined(ciphertext);
        const outputBuffer = await callSharedObject(() =>
          aesDecryptAsync(sealedData, key, { additionalData }),
        );
        // Android sizes the buffer with Cipher.getOutputSize, which may exceed the plaintext's length.
        return outputBuffer.subarray(0, ciphertext.length - NONCE_BYTE_COUNT - TAG_BYTE_COUNT);
      },
    };
  },
};
