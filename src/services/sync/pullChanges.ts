import { isEqual, pick } from 'es-toolkit';

import { decryptEnvelope } from '@/services/crypto/envelopes';
import type { Keyring } from '@/services/crypto/Keyring';
import { buildResendEntry } from '@/services/records/buildOutboxEntries';
import { isNewerVersion } from '@/services/records/recordParts';
import { EMPTY_CHECKPOINT, type Checkpoint } from '@/services/sync/Replica';
import type { TransferContext } from '@/services/sync/transferContext';
import type { Schemas } from '@/types/api';
import type { Collection, ProjectRecord } from '@/types/records';

const MAX_LISTED_CORRUPT_COUNT = 500;
const PARENTS_FIRST: Collection[] = [
  'project',
  'sample_field',
  'shape',
  'asset',
  'sample',
  'photo',
];

type Page = Schemas['ChangesResponse'];

/** The pages of a replacement cache. They outlive a failed request, so a rebuild can resume. */
interface CacheRebuild {
  checkpoint: Checkpoint;
  recordsById: Map<string, ProjectRecord>;
}

interface PullContext extends TransferContext {
  userId: string;
  rebuild: CacheRebuild;
  onProgress: (pulledFraction: number) => void;
}

export function createCacheRebuild(): CacheRebuild {
  return { checkpoint: EMPTY_CHECKPOINT, recordsById: new Map() };
}

/** Brings the cache up to date. Each page is stored with its cursor, so a pull can resume. */
export async function pullChanges(context: PullContext): Promise<void> {
  const { replica } = context;

  let page: Page | null = await fetchPage(context, replica.checkpoint.cursor);
  while (page) {
    if (!canContinueFrom(replica.checkpoint, page)) return rebuildCache(context);

    page = await storePageAndFetchNext(context, page);
  }
}

/** The download overlaps the decryption. Both settle first, so no write outlives the pull. */
async function storePageAndFetchNext(context: PullContext, page: Page): Promise<Page | null> {
  const nextPage = page.hasMore ? fetchPage(context, page.cursor) : Promise.resolve(null);
  const storing = storePage(context, page);
  await Promise.allSettled([storing, nextPage]);

  await storing;
  return nextPage;
}

async function storePage(context: PullContext, page: Page): Promise<void> {
  const { keyring, replica, onProgress } = context;
  const { records, checkpoint } = await decryptPage(keyring, page, replica.checkpoint);
  if (!isEqual(checkpoint, replica.checkpoint)) await replica.addConfirmed(records, checkpoint);
  onProgress(page.cursor / page.latestCursor);
}

/** Pulls everything again after an access change or a server restore, then swaps the cache. */
async function rebuildCache(context: PullContext): Promise<void> {
  const { keyring, replica, rebuild, onProgress } = context;

  let hasMore = true;
  while (hasMore) {
    const page = await fetchPage(context, rebuild.checkpoint.cursor);
    if (!canContinueFrom(rebuild.checkpoint, page)) {
      Object.assign(rebuild, createCacheRebuild());
      continue;
    }

    const { records, checkpoint } = await decryptPage(keyring, page, rebuild.checkpoint);
    records.forEach((record) => rebuild.recordsById.set(record.id, record));
    rebuild.checkpoint = checkpoint;
    hasMore = page.hasMore;
    onProgress(page.cursor / page.latestCursor);
  }

  const { checkpoint, recordsById } = rebuild;
  if (checkpoint.serverEpoch !== replica.checkpoint.serverEpoch) {
    await queueLostRecords(context, recordsById);
  }
  await replica.replaceConfirmed([...recordsById.values()], checkpoint);
  Object.assign(rebuild, createCacheRebuild());
}

/** Queues the cached records that this user last wrote and that a restored server lacks. */
export async function queueLostRecords(
  { replica, userId }: Pick<PullContext, 'replica' | 'userId'>,
  serverRecords: ReadonlyMap<string, ProjectRecord>,
): Promise<void> {
  const lostRecords = replica.records
    .listConfirmed()
    .filter((record) => {
      const serverRecord = serverRecords.get(record.id);
      return record.updatedBy === userId && (!serverRecord || isNewerVersion(record, serverRecord));
    })
    .sort((a, b) => PARENTS_FIRST.indexOf(a.collection) - PARENTS_FIRST.indexOf(b.collection));

  await replica.outbox.prependEntries(
    lostRecords.map((record) => buildResendEntry(record, replica.records)),
  );
}

function fetchPage({ api, keyring, limit }: PullContext, since: number): Promise<Page> {
  return limit.trackRequest(api.pullChanges(keyring.projectId, since, limit.value));
}

function canContinueFrom({ accessVersion, serverEpoch }: Checkpoint, page: Page): boolean {
  if (serverEpoch === null) return true;
  return serverEpoch === page.serverEpoch && accessVersion === page.accessVersion;
}

async function decryptPage(
  keyring: Keyring,
  page: Page,
  previous: Checkpoint,
): Promise<{ records: ProjectRecord[]; checkpoint: Checkpoint }> {
  const records = await Promise.all(
    page.records.map((envelope) => decryptEnvelope(keyring, envelope)),
  );
  const corruptRecords = [
    ...previous.corruptRecords.filter(
      ({ id }) => !page.records.some((envelope) => envelope.id === id),
    ),
    ...page.records
      .filter((_envelope, index) => records[index] === null)
      .map((envelope) => pick(envelope, ['id', 'collection', 'updatedBy', 'updatedAt'])),
  ];

  return {
    records: records.filter((record) => record !== null),
    checkpoint: {
      ...pick(page, ['cursor', 'accessVersion', 'serverEpoch']),
      isComplete: previous.isComplete || !page.hasMore,
      corruptRecords: corruptRecords.slice(-MAX_LISTED_CORRUPT_COUNT),
    },
  };
}
