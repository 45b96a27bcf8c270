import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { v4 as createUuid } from 'uuid';

import type { Cipher, CipherKey } from '@/types/coreAdapters';
import { decodeJson, encodeJson, fromBase64, toBase64 } from '@/utils/bytes';
import { CorruptValueError } from '@/utils/errors';

export const KEY_BYTE_COUNT = 32;
/** The AES-GCM nonce and tag. */
export const ENCRYPTION_OVERHEAD_BYTES = 28;
const UUID_BYTE_COUNT = 16;
/** The limit of one `getRandomValues` call. */
const MAX_RANDOM_BYTE_COUNT = 65_536;
const FORMAT_VERSION = 1;

/** Values that a ciphertext or derived key is bound to. Decryption fails if any differs. */
export type CipherContext = readonly (string | number | boolean | null)[];

export function encodeContext(context: CipherContext): Uint8Array {
  return encodeJson([FORMAT_VERSION, ...context]);
}

export async function encryptJson(
  key: CipherKey,
  value: unknown,
  context: CipherContext,
): Promise<string> {
  return toBase64(await key.encrypt(encodeJson(value), encodeContext(context)));
}

/** Throws `CorruptValueError` for a bad ciphertext, and the cipher's own error if the cipher fails. */
export async function decryptJson(
  key: CipherKey,
  ciphertext: string,
  context: CipherContext,
): Promise<unknown> {
  const associatedData = encodeContext(context);
  const readValue = async () =>
    decodeJson(await key.decrypt(fromBase64(ciphertext), associatedData));

  try {
    return await readValue();
  } catch {
    // The platform's errors do not distinguish the two cases, so a round trip tests the cipher.
    // It has the same size, in case the failure was a lack of memory.
    const probe = await key.encrypt(new Uint8Array(ciphertext.length), associatedData);
    await key.decrypt(probe, associatedData);
    return readValue().catch((cause: unknown) => {
      throw new CorruptValueError(`ciphertext of ${context.join()} does not decrypt`, { cause });
    });
  }
}

export function deriveKey(secret: Uint8Array, context: CipherContext): Uint8Array {
  return hkdf(sha256, secret, undefined, encodeContext(context), KEY_BYTE_COUNT);
}

export function formatUuid(randomBytes: Uint8Array): string {
  return createUuid({ random: randomBytes.slice(0, UUID_BYTE_COUNT) });
}

export function generateId(cipher: Cipher): string {
  return formatUuid(cipher.getRandomBytes(UUID_BYTE_COUNT));
}

/** For about `idCount` ids. It fetches their random bytes in bulk, as each fetch is a native call. */
export function createIdGenerator(cipher: Cipher, idCount: number): () => string {
  let randomBytes: Uint8Array = new Uint8Array();

  return () => {
    if (randomBytes.length === 0) {
      randomBytes = cipher.getRandomBytes(
        Math.min(idCount * UUID_BYTE_COUNT, MAX_RANDOM_BYTE_COUNT),
      );
    }
    const id = formatUuid(randomBytes);
    randomBytes = randomBytes.subarray(UUID_BYTE_COUNT);
    return id;
  };
}
