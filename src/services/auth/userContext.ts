import type { Api } from '@/api/createApi';
import type { AccountKeyStore } from '@/services/keys/AccountKeyStore';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import type { ConnectivityStore } from '@/services/sync/connectivity';
import type { MemberKey } from '@/types/api';
import type { ServiceAdapters } from '@/types/coreAdapters';

/** The dependencies that every service of one signed-in user shares. */
export interface UserContext {
  userId: string;
  adapters: ServiceAdapters;
  api: Api;
  connectivity: ConnectivityStore;
  /** Scoped to this user, so another user of the device sees none of it. */
  storage: EncryptedStorage;
  accountKeys: AccountKeyStore;
  /** Throws unless this device holds the private half of the account's current key. */
  getOwnMemberKey: () => MemberKey;
}
