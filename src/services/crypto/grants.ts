/** A grant is a keyring encrypted to one account key: `ephemeral public key ‖ ciphertext`. */
import { x25519 } from '@noble/curves/ed25519.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { attempt } from 'es-toolkit';

import type { AccountKey } from '@/services/crypto/accountKey';
import { Keyring } from '@/services/crypto/Keyring';
import {
  decryptJson,
  deriveKey,
  encodeContext,
  KEY_BYTE_COUNT,
} from '@/services/crypto/primitives';
import type { MemberKey, Schemas } from '@/types/api';
import type { Cipher, CipherKey } from '@/types/coreAdapters';
import { encodeJson, fromBase64, toBase64 } from '@/utils/bytes';
import { ignoreCorruption } from '@/utils/errors';

export async function createGrant(
  cipher: Cipher,
  keyring: Keyring,
  { userId, publicKey }: MemberKey,
): Promise<Schemas['GrantRequest']> {
  const ephemeralPrivateKey = cipher.getRandomBytes(KEY_BYTE_COUNT);
  const ephemeralPublicKey = x25519.getPublicKey(ephemeralPrivateKey);
  const sharedSecret = x25519.getSharedSecret(ephemeralPrivateKey, fromBase64(publicKey));

  const key = await importGrantKey(cipher, sharedSecret, ephemeralPublicKey, publicKey);
  const ciphertext = await key.encrypt(
    encodeJson(keyring.dataKeys),
    encodeContext([keyring.projectId]),
  );
  return { userId, publicKey, ciphertext: toBase64(concatBytes(ephemeralPublicKey, ciphertext)) };
}

/** Returns null for a corrupt or forged grant. Throws only if the cipher fails. */
export async function openGrant(
  cipher: Cipher,
  projectId: string,
  ciphertext: string,
  accountKey: AccountKey,
): Promise<Keyring | null> {
  const [, parts] = attempt(() => splitGrant(ciphertext, accountKey));
  if (!parts) return null;

  const { sharedSecret, ephemeralPublicKey, encryptedKeys } = parts;
  const key = await importGrantKey(cipher, sharedSecret, ephemeralPublicKey, accountKey.publicKey);
  const dataKeys = await ignoreCorruption(decryptJson(key, encryptedKeys, [projectId]));
  if (!Array.isArray(dataKeys) || dataKeys.length === 0 || !dataKeys.every(isDataKey)) return null;

  const keyring = await Keyring.importKeys(cipher, dataKeys);
  return keyring.projectId === projectId ? keyring : null;
}

function splitGrant(
  ciphertext: string,
  { privateKey }: AccountKey,
): { sharedSecret: Uint8Array; ephemeralPublicKey: Uint8Array; encryptedKeys: string } {
  const bytes = fromBase64(ciphertext);
  const ephemeralPublicKey = bytes.slice(0, KEY_BYTE_COUNT);
  return {
    sharedSecret: x25519.getSharedSecret(fromBase64(privateKey), ephemeralPublicKey),
    ephemeralPublicKey,
    encryptedKeys: toBase64(bytes.slice(KEY_BYTE_COUNT)),
  };
}

function isDataKey(value: unknown): value is string {
  return (
    typeof value === 'string' && attempt(() => fromBase64(value))[1]?.length === KEY_BYTE_COUNT
  );
}

function importGrantKey(
  cipher: Cipher,
  sharedSecret: Uint8Array,
  ephemeralPublicKey: Uint8Array,
  recipientPublicKey: string,
): Promise<CipherKey> {
  return cipher.importKey(
    deriveKey(sharedSecret, ['grant', toBase64(ephemeralPublicKey), recipientPublicKey]),
  );
}
