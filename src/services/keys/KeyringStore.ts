import { STORAGE_KEYS } from '@/constants/storageKeys';
import type { UserContext } from '@/services/auth/userContext';
import { openGrant } from '@/services/crypto/grants';
import { Keyring } from '@/services/crypto/Keyring';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import type { Schemas } from '@/types/api';
import { ignoreCorruption } from '@/utils/errors';

/** The keyring that this device trusts for one project. */
export class KeyringStore {
  private constructor(
    private readonly context: UserContext,
    private readonly storage: EncryptedStorage,
    private trustedKeyring: Keyring | null,
  ) {}

  static async load(context: UserContext, storage: EncryptedStorage): Promise<KeyringStore> {
    // The next refresh restores a corrupt keyring from its grant.
    const dataKeys = await ignoreCorruption(storage.getValue<string[]>(STORAGE_KEYS.keyring));
    const keyring = dataKeys && (await Keyring.importKeys(context.adapters.cipher, dataKeys));
    return new KeyringStore(context, storage, keyring);
  }

  get keyring(): Keyring | null {
    return this.trustedKeyring;
  }

  /** Ignores a keyring that is forged, is not committed or does not extend the trusted one. */
  async acceptGrants(project: Schemas['ProjectResponse']): Promise<void> {
    const { id: projectId, keyVersion: committedVersion, grants } = project;
    const { adapters, accountKeys } = this.context;

    for (const { publicKey, keyVersion, ciphertext } of grants) {
      const accountKey = accountKeys.findKey(publicKey);
      if (!accountKey || keyVersion <= (this.trustedKeyring?.version ?? 0)) continue;

      const keyring = await openGrant(adapters.cipher, projectId, ciphertext, accountKey);
      if (!keyring || keyring.version > committedVersion) continue;
      if (this.trustedKeyring && !keyring.isExtensionOf(this.trustedKeyring)) continue;

      await this.storage.setValues({ [STORAGE_KEYS.keyring]: keyring.dataKeys });
      this.trustedKeyring = keyring;
    }
  }

  async removeKeyring(): Promise<void> {
    await this.storage.removeValues([STORAGE_KEYS.keyring]);
    this.trustedKeyring = null;
  }
}
