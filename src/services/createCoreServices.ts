import { Authenticator } from '@/services/auth/Authenticator';
import { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { watchConnectivity, type ConnectivityStore } from '@/services/sync/connectivity';
import type { ServiceAdapters } from '@/types/coreAdapters';

export interface CoreServices {
  /** Device scope: shared by every user of this device. */
  storage: EncryptedStorage;
  connectivity: ConnectivityStore;
  auth: Authenticator;
}

/** Opens storage and resumes the stored session. Makes no request and starts no timer. */
export async function createCoreServices(
  adapters: ServiceAdapters,
  apiUrl: string,
): Promise<CoreServices> {
  const storage = await EncryptedStorage.open(adapters);
  const connectivity = watchConnectivity(adapters);
  const auth = new Authenticator({ adapters, apiUrl, storage, connectivity });
  await auth.restoreSession();
  return { storage, connectivity, auth };
}
