import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, hasErrorCode } from '@/api/errors';
import { MAX_BATCH_WRITE_COUNT } from '@/constants/limits';
import type { UserContext } from '@/services/auth/userContext';
import { UnknownKeyVersionError, type Keyring } from '@/services/crypto/Keyring';
import { createCacheRebuild, pullChanges } from '@/services/sync/pullChanges';
import { pushWrites } from '@/services/sync/pushWrites';
import { reconcileRejectedWrites } from '@/services/sync/reconcileRejectedWrites';
import type { Replica } from '@/services/sync/Replica';
import { TransferLimit } from '@/services/sync/TransferLimit';
import type { OutboxEntry, SyncProgress } from '@/types/sync';
import { coalesceCalls } from '@/utils/coalesceCalls';
import { toError } from '@/utils/errors';

const MAX_PAGE_RECORD_COUNT = 5_000;

interface SyncEngineOptions {
  context: UserContext;
  replica: Replica;
  /** Returns null while the user has no access, or no approved key. */
  findKeyring: () => Keyring | null;
  /** Fetches the membership and the grant again. */
  refreshAccess: () => Promise<void>;
  onSynced: () => Promise<void>;
}

export class SyncEngine {
  readonly progress: StoreApi<SyncProgress>;
  /** Pushes, then pulls. Never rejects: a failure is in `progress.error`. */
  readonly syncNow = coalesceCalls(() => this.runPass());
  /** True if the last pass failed or was skipped, so the server may have unseen changes. */
  isBehind = false;

  private readonly mutex = new Mutex();
  private readonly reconciledEntries = new WeakSet<OutboxEntry>();
  private readonly rebuild = createCacheRebuild();
  private readonly pushLimit = new TransferLimit(MAX_BATCH_WRITE_COUNT);
  private readonly pullLimit = new TransferLimit(MAX_PAGE_RECORD_COUNT);

  constructor(private readonly options: SyncEngineOptions) {
    this.progress = createStore<SyncProgress>(() => ({
      ...this.readCheckpoint(),
      isSyncing: false,
      pulledFraction: 0,
      error: null,
    }));
    // Loading a corrupt cache resets the checkpoint.
    options.replica.loadStage.subscribe(() => this.progress.setState(this.readCheckpoint()));
  }

  syncIfOnline(): void {
    if (this.options.context.connectivity.getState().isOnline) void this.syncNow();
  }

  /**
   * Makes no request if the pass in progress ends exactly at `cursor`, as after this device's own
   * push. A lower `cursor` does pull, because it can come from a restored server.
   */
  async syncToCursor(cursor: number | undefined): Promise<void> {
    await this.mutex.waitForUnlock();
    if (cursor !== this.options.replica.checkpoint.cursor) this.syncIfOnline();
  }

  /** Runs `task` while no push or pull is in progress. */
  runExclusive(task: () => Promise<void>): Promise<void> {
    return this.mutex
      .runExclusive(task)
      .finally(() => this.progress.setState(this.readCheckpoint()));
  }

  private async runPass(): Promise<void> {
    this.progress.setState({ isSyncing: true });
    try {
      await this.transferWithCurrentAccess();
      this.progress.setState({ isSyncing: false, pulledFraction: 0, error: null });
    } catch (error) {
      this.progress.setState({ isSyncing: false, error: toError(error) });
    }
  }

  private async transferWithCurrentAccess(): Promise<void> {
    try {
      await this.runExclusive(() => this.transferRecords());
    } catch (error) {
      if (!isStaleAccessError(error)) throw error;

      // Outside the mutex, which a loss of access takes in order to delete the cache.
      await this.options.refreshAccess();
      await this.runExclusive(() => this.transferRecords());
    }
  }

  private async transferRecords(): Promise<void> {
    const { context, replica, findKeyring, onSynced } = this.options;
    this.isBehind = true;
    const keyring = findKeyring();
    if (!keyring) return;

    const transfer = { api: context.api, keyring, replica };
    const pull = () =>
      pullChanges({
        ...transfer,
        limit: this.pullLimit,
        userId: context.userId,
        rebuild: this.rebuild,
        onProgress: (pulledFraction) => this.progress.setState({ pulledFraction }),
      });

    await replica.loadRecords();
    // A pull can queue writes, after a server restore.
    do {
      const { isCacheCurrent } = await pushWrites({ ...transfer, limit: this.pushLimit }).catch(
        async (error: unknown) => {
          // A queue that the server defers must not hold back teammates' changes.
          if (error instanceof ApiError) await pull();
          throw error;
        },
      );
      if (!isCacheCurrent) await pull();
    } while (replica.outbox.getPendingWrites().length > 0);
    await reconcileRejectedWrites(transfer, this.reconciledEntries);
    await onSynced();
    this.isBehind = false;
  }

  private readCheckpoint(): Pick<SyncProgress, 'hasInitialData' | 'corruptRecords'> {
    const { isComplete, corruptRecords } = this.options.replica.checkpoint;
    return { hasInitialData: isComplete, corruptRecords };
  }
}

function isStaleAccessError(error: unknown): boolean {
  return (
    error instanceof UnknownKeyVersionError ||
    hasErrorCode(error, 'forbidden', 'project_not_found', 'key_version_mismatch')
  );
}
