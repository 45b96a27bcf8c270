import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/api/errors';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import type { UserContext } from '@/services/auth/userContext';
import {
  generateAccountKey,
  recoverAccountKey,
  type AccountKey,
} from '@/services/crypto/accountKey';
import { parseRecoveryKey } from '@/services/crypto/recoveryKey';
import { PersistedValue } from '@/services/storage/PersistedValue';
import type { Account, MemberKey } from '@/types/api';
import { UserError } from '@/utils/errors';

type AccountContext = Pick<UserContext, 'adapters' | 'api' | 'storage' | 'accountKeys'>;

/** The user's profile and the life cycle of their account key. */
export class AccountManager {
  /** Null while this device is locked: it lacks the private half of the account's current key. */
  readonly currentKey: StoreApi<AccountKey | null> = createStore<AccountKey | null>(() => null);
  private readonly profileMutex = new Mutex();

  private constructor(
    private readonly context: AccountContext,
    readonly profile: PersistedValue<Account>,
    readonly isRecoveryKeySaved: PersistedValue<boolean>,
  ) {
    this.publishCurrentKey();
    profile.store.subscribe(() => this.publishCurrentKey());
  }

  static async load(context: AccountContext, account: Account): Promise<AccountManager> {
    const [profile, isRecoveryKeySaved] = await Promise.all([
      PersistedValue.load(context.storage, STORAGE_KEYS.account, account),
      PersistedValue.load(context.storage, STORAGE_KEYS.isRecoveryKeySaved, false),
    ]);
    await profile.setValue(account);
    return new AccountManager(context, profile, isRecoveryKeySaved);
  }

  getOwnMemberKey(): MemberKey {
    const key = this.currentKey.getState();
    if (!key) throw new Error('currentKey is null: the device is locked');
    return { userId: this.profile.value.id, publicKey: key.publicKey };
  }

  /** Both steps are asked for when the user first creates or joins a project. */
  isSetUp(): boolean {
    return this.profile.value.displayName !== null && this.isRecoveryKeySaved.value;
  }

  async refreshProfile(): Promise<void> {
    await this.updateProfile(() => this.context.api.getAccount());
  }

  async setDisplayName(displayName: string): Promise<void> {
    await this.updateProfile(() => this.context.api.setDisplayName(displayName));
  }

  async setPassword(password: string): Promise<void> {
    await this.updateProfile(() => this.context.api.setPassword(password));
  }

  async createKeyIfMissing(): Promise<void> {
    if (this.profile.value.keys.length > 0) return;

    try {
      await this.publishKey(await this.prepareNewKey(), { isReset: false });
    } catch (error) {
      // Another device created the key first, so this one stays locked.
      if (!hasErrorCode(error, 'account_key_exists')) throw error;
      await this.refreshProfile();
    }
  }

  /**
   * Returns the key that the next reset publishes. It is stored first, so a lost response cannot
   * lock the user out, and reused until published, so failed attempts cannot evict a key in use.
   */
  async prepareNewKey(): Promise<AccountKey> {
    const { adapters, accountKeys } = this.context;
    const key =
      accountKeys.findUnpublishedKey(this.profile.value.keys) ??
      (await generateAccountKey(adapters.cipher));
    await accountKeys.addKey(key);
    return key;
  }

  /**
   * Publishes `savedKey`, the result of `prepareNewKey` whose recovery key the user has saved. It signs
   * out their other devices, and the new key needs approval in every project.
   */
  async resetKey(savedKey: AccountKey): Promise<void> {
    // The key is already current if an earlier attempt succeeded and its response was lost.
    if (this.currentKey.getState()?.publicKey !== savedKey.publicKey) {
      await this.publishKey(savedKey, { isReset: true });
    }
    await this.isRecoveryKeySaved.setValue(true);
  }

  /** An earlier key's recovery key opens the projects granted to it, but does not unlock the device. */
  async addRecoveryKey(text: string): Promise<{ isCurrentKey: boolean }> {
    const recoveryKeyBytes = parseRecoveryKey(text);
    if (!recoveryKeyBytes) {
      throw new UserError('That is not a whole recovery key. It has 26 letters and digits.');
    }

    for (const publishedKey of this.profile.value.keys) {
      const key = await recoverAccountKey(
        this.context.adapters.cipher,
        publishedKey,
        recoveryKeyBytes,
      );
      if (!key) continue;

      await this.context.accountKeys.addKey(key);
      if (publishedKey.isCurrent) await this.isRecoveryKeySaved.setValue(true);
      this.publishCurrentKey();
      return { isCurrentKey: publishedKey.isCurrent };
    }
    throw new UserError('That recovery key does not match this account. Check it and try again.');
  }

  private async publishKey(
    { publicKey, encryptedPrivateKey }: AccountKey,
    { isReset }: { isReset: boolean },
  ): Promise<void> {
    await this.updateProfile(() =>
      this.context.api.setAccountKey({ publicKey, encryptedPrivateKey, isReset }),
    );
  }

  /** Requests run one at a time, so a slow refresh cannot overwrite the result of a later reset. */
  private updateProfile(sendRequest: () => Promise<Account>): Promise<void> {
    return this.profileMutex.runExclusive(async () => this.profile.setValue(await sendRequest()));
  }

  private publishCurrentKey(): void {
    const publishedKey = this.profile.value.keys.find((key) => key.isCurrent);
    const key = publishedKey && this.context.accountKeys.findKey(publishedKey.publicKey);
    this.currentKey.setState(key ?? null, true);
  }
}
