import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { deriveKey, formatUuid, KEY_BYTE_COUNT } from '@/services/crypto/primitives';
import { normalizeCode } from '@/services/records/codes';
import type { Cipher, CipherKey } from '@/types/coreAdapters';
import { encodeJson, fromBase64, toBase64 } from '@/utils/bytes';

export class UnknownKeyVersionError extends Error {}

/** A project's data keys, oldest first. Key version n is `dataKeys[n - 1]`. */
export class Keyring {
  /** Derived from the first key, so only a holder of that key can produce this project's keyring. */
  readonly projectId: string;
  private readonly codeHasher: ReturnType<typeof hmac.create>;

  private constructor(
    readonly dataKeys: readonly string[],
    private readonly cipherKeys: readonly CipherKey[],
    firstKey: Uint8Array,
  ) {
    this.projectId = formatUuid(deriveKey(firstKey, ['project-id']));
    this.codeHasher = hmac.create(sha256, deriveKey(firstKey, ['code-hash']));
  }

  static async importKeys(cipher: Cipher, dataKeys: readonly string[]): Promise<Keyring> {
    const keyBytes = dataKeys.map((key) => fromBase64(key));
    const [firstKey] = keyBytes;
    if (!firstKey) throw new Error('dataKeys is empty');

    const cipherKeys = await Promise.all(keyBytes.map((key) => cipher.importKey(key)));
    return new Keyring(dataKeys, cipherKeys, firstKey);
  }

  /** Returns `previous` with one more key, or the keyring of a new project. */
  static generate(cipher: Cipher, previous?: Keyring): Promise<Keyring> {
    const newKey = toBase64(cipher.getRandomBytes(KEY_BYTE_COUNT));
    return Keyring.importKeys(cipher, [...(previous?.dataKeys ?? []), newKey]);
  }

  get version(): number {
    return this.dataKeys.length;
  }

  getKey(version: number): CipherKey {
    const key = this.cipherKeys[version - 1];
    if (!key) throw new UnknownKeyVersionError(`version is ${version}; newest is ${this.version}`);
    return key;
  }

  isExtensionOf(other: Keyring): boolean {
    return other.dataKeys.every((key, index) => key === this.dataKeys[index]);
  }

  hashCode(code: string): string {
    return toBase64(
      this.codeHasher
        .clone()
        .update(encodeJson(normalizeCode(code)))
        .digest(),
    );
  }
}
