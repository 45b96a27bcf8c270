import type { WriteOperation } from '@/types/api';
import type { Collection, ProjectRecord } from '@/types/records';

/**
 * `pending` is queued. `forbidden` and `invalid` were rejected and exist only on this device.
 * `superseded` and `asset_deleted` are on the server and stay listed until their author reads them.
 */
export type OutboxStatus = 'pending' | 'forbidden' | 'invalid' | 'superseded' | 'asset_deleted';

export interface OutboxEntry {
  record: ProjectRecord;
  op: WriteOperation;
  status: OutboxStatus;
  queuedAt: number;
  /** Copied at save time, so the entry can be listed and exported after access to the asset ends. */
  asset: { name: string; code: string | null } | null;
}

/** A pulled record that failed decryption or the structure check. */
export interface CorruptRecord {
  id: string;
  collection: Collection;
  updatedBy: string;
  updatedAt: number;
}

export interface SyncProgress {
  isSyncing: boolean;
  /** False until the first pull has completed on this device. */
  hasInitialData: boolean;
  /** The share of the project's changes that an unfinished pull has reached, from 0 to 1. */
  pulledFraction: number;
  corruptRecords: readonly CorruptRecord[];
  error: Error | null;
}
