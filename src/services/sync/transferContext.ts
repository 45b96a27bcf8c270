import type { Api } from '@/api/createApi';
import type { Keyring } from '@/services/crypto/Keyring';
import type { Replica } from '@/services/sync/Replica';
import type { TransferLimit } from '@/services/sync/TransferLimit';

export interface TransferContext {
  api: Api;
  keyring: Keyring;
  replica: Replica;
  limit: TransferLimit;
}
