import { concatBytes } from '@noble/hashes/utils.js';

import type { Cipher } from '@/types/coreAdapters';

const NONCE_BYTE_COUNT = 12;

export const webCryptoCipher: Cipher = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),

  async importKey(keyBytes) {
    const key = await crypto.subtle.importKey('raw', keyBytes as BufferSource, 'AES-GCM', false, [
      'encrypt',
      'decrypt',
    ]);
    return {
      async encrypt(plaintext, additionalData) {
        const parameters = {
          name: 'AES-GCM',
          iv: webCryptoCipher.getRandomBytes(NONCE_BYTE_COUNT),
          additionalData,
        };
        const ciphertext = await crypto.subtle.encrypt(parameters, key, plaintext as BufferSource);
        return concatBytes(parameters.iv, new Uint8Array(ciphertext));
      },
      async decrypt(ciphertext, additionalData) {
        const parameters = {
          name: 'AES-GCM',
          iv: ciphertext.subarray(0, NONCE_BYTE_COUNT),
          additionalData,
        };
        return new Uint8Array(
          await crypto.subtle.decrypt(
            parameters,
            key,
            ciphertext.subarray(NONCE_BYTE_COUNT) as BufferSource,
          ),
        );
      },
    };
  },
};
