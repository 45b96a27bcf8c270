/** A grant is a keyring encrypted to one account key: `ephemeral public key ‖ ciphertext`. */
import { x25519 } from '@noble/curves/ed25519.js';
import { concatBytes } from '@noble/hashes/utils.js';

import type { AccountKey } from '@/services/crypto/accountKey';
import { Keyring } from '@/services/crypto/Keyring';
import { deriveKey, encodeContext, KEY_BYTE_COUNT } from '@/services/crypto/primitives';
import type { MemberKey, Schemas } from '@/types/api';
import type { Cipher, CipherKey } from '@/types/coreAdapters';
import { decodeJson, encodeJson, fromBase64, toBase64 } from '@/utils/bytes';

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

export async function openGrant(
  cipher: Cipher,
  projectId: string,
  ciphertext: string,
  accountKey: AccountKey,
): Promise<Keyring> {
  const bytes = fromBase64(ciphertext);
  const ephemeralPublicKey = bytes.slice(0, KEY_BYTE_COUNT);
  const sharedSecret = x25519.getSharedSecret(
    fromBase64(accountKey.privateKey),
    ephemeralPublicKey,
  );

  const key = await importGrantKey(cipher, sharedSecret, ephemeralPublicKey, accountKey.publicKey);
  const plaintext = await key.decrypt(bytes.slice(KEY_BYTE_COUNT), encodeContext([projectId]));
  const keyring = await Keyring.importKeys(cipher, decodeJson(plaintext) as string[]);

  if (keyring.projectId !== projectId) {
    throw new Error(`Keyring derives project id ${keyring.projectId}; expected ${projectId}`);
  }
  return keyring;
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
