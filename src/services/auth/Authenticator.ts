import { attemptAsync } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApi, type Api } from '@/api/createApi';
import { SECURE_KEYS, STORAGE_KEYS } from '@/constants/storageKeys';
import { AccountManager } from '@/services/auth/AccountManager';
import type { UserContext } from '@/services/auth/userContext';
import { AccountKeyStore } from '@/services/keys/AccountKeyStore';
import { ProjectDirectory } from '@/services/projects/ProjectDirectory';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { recordServerTime, type ConnectivityStore } from '@/services/sync/connectivity';
import type { Account, Schemas } from '@/types/api';
import type { ServiceAdapters } from '@/types/coreAdapters';
import { ignoreCorruption, runInBackground } from '@/utils/errors';

export interface UserSession extends UserContext {
  account: AccountManager;
  projects: ProjectDirectory;
}

interface AuthState {
  user: UserSession | null;
  /** The email of the user whose session the server ended, until the next sign-in. */
  revokedEmail: string | null;
}

interface AuthenticatorOptions {
  adapters: ServiceAdapters;
  apiUrl: string;
  storage: EncryptedStorage;
  connectivity: ConnectivityStore;
}

/** Signs in and out. Ending a session never deletes the user's queue, cache or account key. */
export class Authenticator {
  readonly state: StoreApi<AuthState> = createStore<AuthState>(() => ({
    user: null,
    revokedEmail: null,
  }));
  private readonly anonymousApi: Api;
  private previousSessionStopped: Promise<void> = Promise.resolve();

  constructor(private readonly options: AuthenticatorOptions) {
    this.anonymousApi = createApi(options);
  }

  /** Resumes the stored session without a request. */
  async restoreSession(): Promise<void> {
    const json = await this.options.adapters.secureStore.getItem(SECURE_KEYS.signIn);
    if (!json) return;

    const { userId, token } = JSON.parse(json) as { userId: string; token: string };
    // The iOS keychain outlives an uninstall, so a token can exist without its account.
    const account = await ignoreCorruption(
      this.getUserStorage(userId).getValue<Account>(STORAGE_KEYS.account),
    );
    if (account) this.state.setState({ user: await this.loadUser({ account, token }) });
  }

  requestCode(email: string): Promise<void> {
    return this.anonymousApi.requestCode(email);
  }

  async signInWithCode(email: string, code: string): Promise<UserSession> {
    const { deviceName } = this.options.adapters;
    return this.startSession(await this.anonymousApi.verifyCode({ email, code, deviceName }));
  }

  async signInWithPassword(email: string, password: string): Promise<UserSession> {
    const { deviceName } = this.options.adapters;
    return this.startSession(
      await this.anonymousApi.verifyPassword({ email, password, deviceName }),
    );
  }

  async signOut(user: UserSession): Promise<void> {
    await this.endSession(user, { revokedEmail: null });
    // Offline, the token is only deleted; its session row expires, or another device revokes it.
    await attemptAsync(() => user.api.signOut());
  }

  async deleteAccount(user: UserSession): Promise<void> {
    await user.api.deleteAccount();
    await this.endSession(user, { revokedEmail: null });
    // A sync in progress would otherwise write to storage after it is cleared.
    await this.previousSessionStopped;
    await user.projects.removeAllProjects();
    await user.storage.clear();
    await user.accountKeys.removeAllKeys();
  }

  private async startSession(response: Schemas['SignInResponse']): Promise<UserSession> {
    // Two sessions of one user must never write to the same storage.
    await this.previousSessionStopped;
    const user = await this.loadUser(response);
    await user.account.createKeyIfMissing();

    const json = JSON.stringify({ userId: user.userId, token: response.token });
    await this.options.adapters.secureStore.setItem(SECURE_KEYS.signIn, json);
    this.state.setState({ user, revokedEmail: null });
    return user;
  }

  private async endSession(
    user: UserSession,
    { revokedEmail }: Pick<AuthState, 'revokedEmail'>,
  ): Promise<void> {
    this.previousSessionStopped = user.projects.stop();
    this.state.setState({ user: null, revokedEmail });
    await this.options.adapters.secureStore.removeItem(SECURE_KEYS.signIn);
  }

  private handleUnauthenticated(api: Api): void {
    const { user } = this.state.getState();
    if (user?.api !== api) return;

    runInBackground(this.endSession(user, { revokedEmail: user.account.profile.value.email }));
  }

  private async loadUser({
    account: profile,
    token,
  }: Schemas['SignInResponse']): Promise<UserSession> {
    const { adapters, apiUrl, connectivity } = this.options;
    const userId = profile.id;
    const storage = this.getUserStorage(userId);
    const api: Api = createApi({
      adapters,
      apiUrl,
      token,
      onUnauthenticated: () => this.handleUnauthenticated(api),
      onServerTime: (serverTimeMs) => recordServerTime(connectivity, serverTimeMs),
    });

    const accountKeys = await AccountKeyStore.load(adapters.secureStore, userId);
    const account = await AccountManager.load({ adapters, api, storage, accountKeys }, profile);
    const getOwnMemberKey = () => account.getOwnMemberKey();
    const context = { userId, adapters, api, connectivity, storage, accountKeys, getOwnMemberKey };
    return { ...context, account, projects: await ProjectDirectory.load(context) };
  }

  private getUserStorage(userId: string): EncryptedStorage {
    return this.options.storage.createScope(STORAGE_KEYS.getUserScope(userId));
  }
}
