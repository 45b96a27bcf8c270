import { x25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { range } from 'es-toolkit';

import { decryptJson, deriveKey, encryptJson, KEY_BYTE_COUNT } from '@/services/crypto/primitives';
import { formatRecoveryKey, RECOVERY_KEY_BYTE_COUNT } from '@/services/crypto/recoveryKey';
import type { Cipher, CipherKey } from '@/types/coreAdapters';
import { fromBase64, toBase64 } from '@/utils/bytes';
import { ignoreCorruption } from '@/utils/errors';

const FINGERPRINT_GROUP_COUNT = 6;
const FINGERPRINT_GROUP_DIGITS = 5;

/** The part of an account key that the server stores. */
export interface PublishedAccountKey {
  publicKey: string;
  encryptedPrivateKey: string;
}

export interface AccountKey extends PublishedAccountKey {
  privateKey: string;
  recoveryKey: string;
}

export async function generateAccountKey(
  cipher: Cipher,
  recoveryKeyBytes = cipher.getRandomBytes(RECOVERY_KEY_BYTE_COUNT),
): Promise<AccountKey> {
  const privateKey = toBase64(cipher.getRandomBytes(KEY_BYTE_COUNT));
  const publicKey = toBase64(x25519.getPublicKey(fromBase64(privateKey)));
  const wrappingKey = await importWrappingKey(cipher, recoveryKeyBytes);

  return {
    publicKey,
    privateKey,
    encryptedPrivateKey: await encryptJson(wrappingKey, privateKey, [publicKey]),
    recoveryKey: formatRecoveryKey(recoveryKeyBytes),
  };
}

/** Returns null if `recoveryKeyBytes` belongs to a different key. */
export async function recoverAccountKey(
  cipher: Cipher,
  { publicKey, encryptedPrivateKey }: PublishedAccountKey,
  recoveryKeyBytes: Uint8Array,
): Promise<AccountKey | null> {
  const wrappingKey = await importWrappingKey(cipher, recoveryKeyBytes);
  const privateKey = await ignoreCorruption(
    decryptJson(wrappingKey, encryptedPrivateKey, [publicKey]),
  );
  if (typeof privateKey !== 'string') return null;

  return {
    publicKey,
    privateKey,
    encryptedPrivateKey,
    recoveryKey: formatRecoveryKey(recoveryKeyBytes),
  };
}

/** Returns the safety number: 30 decimal digits (about 100 bits) of the public key's hash. */
export function getKeyFingerprint(publicKey: string): string {
  const digest = sha256(fromBase64(publicKey));
  const view = new DataView(digest.buffer, digest.byteOffset);
  return range(FINGERPRINT_GROUP_COUNT)
    .map((index) => view.getUint32(index * 4) % 10 ** FINGERPRINT_GROUP_DIGITS)
    .map((group) => String(group).padStart(FINGERPRINT_GROUP_DIGITS, '0'))
    .join(' ');
}

function importWrappingKey(cipher: Cipher, recoveryKeyBytes: Uint8Array): Promise<CipherKey> {
  return cipher.importKey(deriveKey(recoveryKeyBytes, ['recovery']));
}
