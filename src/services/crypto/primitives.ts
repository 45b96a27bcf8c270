import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { v4 as createUuid } from 'uuid';

import type { Cipher, CipherKey } from '@/types/coreAdapters';
import { decodeJson, encodeJson, fromBase64, toBase64 } from '@/utils/bytes';

export const KEY_BYTE_COUNT = 32;
/** The AES-GCM nonce and tag. */
export const ENCRYPTION_OVERHEAD_BYTES = 28;
const UUID_BYTE_COUNT = 16;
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

export async function decryptJson(
  key: CipherKey,
  ciphertext: string,
  context: CipherContext,
): Promise<unknown> {
  return decodeJson(await key.decrypt(fromBase64(ciphertext), encodeContext(context)));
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
