import { startOfMinute } from 'date-fns';

import { hasErrorCode } from '@/api/errors';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { canWriteRecord } from '@/services/access/canWriteRecord';
import type { UserContext } from '@/services/auth/userContext';
import type { Keyring } from '@/services/crypto/Keyring';
import { generateId } from '@/services/crypto/primitives';
import { DraftStore } from '@/services/drafts/DraftStore';
import { listSavableDrawings, type DrawingDraft } from '@/services/drafts/drawingDraft';
import type { FormDraft } from '@/services/drafts/formDraft';
import { approveMemberKey } from '@/services/keys/keyManagement';
import { KeyringStore } from '@/services/keys/KeyringStore';
import { PhotoFiles } from '@/services/photos/PhotoFiles';
import { PhotoUploader } from '@/services/photos/PhotoUploader';
import { removeOrphanImages } from '@/services/photos/removeOrphanImages';
import { summarizeRecords } from '@/services/projects/projectSummary';
import { buildOutboxEntries } from '@/services/records/buildOutboxEntries';
import type { RecordStore } from '@/services/records/RecordStore';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { PersistedValue } from '@/services/storage/PersistedValue';
import type { Outbox } from '@/services/sync/Outbox';
import { Replica } from '@/services/sync/Replica';
import { SyncEngine } from '@/services/sync/SyncEngine';
import type { MemberKey, Schemas } from '@/types/api';
import type { ProjectSummary } from '@/types/projects';
import type { RecordInput } from '@/types/records';
import type { OutboxEntry } from '@/types/sync';
import { coalesceCalls } from '@/utils/coalesceCalls';
import { UserError } from '@/utils/errors';

interface ProjectParts {
  id: string;
  context: UserContext;
  refreshAccess: () => Promise<void>;
  storage: EncryptedStorage;
  summary: PersistedValue<ProjectSummary>;
  members: PersistedValue<Schemas['MemberListResponse'] | null>;
  keys: KeyringStore;
  photoFiles: PhotoFiles;
  replica: Replica;
  formDrafts: DraftStore<FormDraft>;
  drawingDrafts: DraftStore<DrawingDraft>;
}

/** One project on this device. Screens read from `records` and write through `saveRecords`. */
export class ProjectSession {
  readonly id: string;
  readonly context: UserContext;
  /** Fetches the user's projects, memberships and grants again. */
  readonly refreshAccess: () => Promise<void>;
  /** Scoped to this project, and deleted with it. */
  readonly storage: EncryptedStorage;
  readonly summary: PersistedValue<ProjectSummary>;
  /** Null until first fetched. */
  readonly members: ProjectParts['members'];
  readonly keys: KeyringStore;
  readonly photoFiles: PhotoFiles;
  readonly replica: Replica;
  readonly records: RecordStore;
  readonly outbox: Outbox;
  readonly formDrafts: DraftStore<FormDraft>;
  readonly drawingDrafts: DraftStore<DrawingDraft>;
  readonly photoUploader: PhotoUploader;
  readonly sync: SyncEngine;
  readonly refreshMembers = coalesceCalls(() => this.fetchMembers());
  private isStopped = false;

  private constructor(parts: ProjectParts) {
    const { context, replica, refreshAccess } = parts;
    this.id = parts.id;
    this.context = context;
    this.refreshAccess = refreshAccess;
    this.storage = parts.storage;
    this.summary = parts.summary;
    this.members = parts.members;
    this.keys = parts.keys;
    this.photoFiles = parts.photoFiles;
    this.replica = replica;
    this.records = replica.records;
    this.outbox = replica.outbox;
    this.formDrafts = parts.formDrafts;
    this.drawingDrafts = parts.drawingDrafts;
    this.photoUploader = new PhotoUploader(parts.photoFiles, replica.records, context.connectivity);
    this.sync = new SyncEngine({
      context,
      replica,
      refreshAccess,
      findKeyring: () => this.findKeyring(),
      onSynced: () => this.handleSynced(),
    });
  }

  static async load(
    { id, context, refreshAccess }: Pick<ProjectParts, 'id' | 'context' | 'refreshAccess'>,
    initialSummary: ProjectSummary,
  ): Promise<ProjectSession> {
    const storage = context.storage.createScope(STORAGE_KEYS.getProjectScope(id));
    const photoFiles = await PhotoFiles.open(context, id);
    const [summary, members, keys, replica, formDrafts, drawingDrafts] = await Promise.all([
      PersistedValue.load(storage, STORAGE_KEYS.summary, initialSummary),
      PersistedValue.load<Schemas['MemberListResponse'] | null>(
        storage,
        STORAGE_KEYS.members,
        null,
      ),
      KeyringStore.load(context, storage),
      Replica.open(storage, photoFiles),
      DraftStore.load<FormDraft>(storage.createScope(STORAGE_KEYS.formDrafts)),
      DraftStore.load<DrawingDraft>(storage.createScope(STORAGE_KEYS.drawingDrafts)),
    ]);
    return new ProjectSession({
      id,
      context,
      refreshAccess,
      storage,
      summary,
      members,
      keys,
      photoFiles,
      replica,
      formDrafts,
      drawingDrafts,
    });
  }

  generateId(): string {
    return generateId(this.context.adapters.cipher);
  }

  countDrafts(): number {
    const drawings = listSavableDrawings(this.drawingDrafts.listDrafts());
    return this.formDrafts.listDrafts().length + drawings.length;
  }

  getKeyring(): Keyring {
    const keyring = this.findKeyring();
    if (!keyring) throw new UserError('You do not have access to this project.');
    return keyring;
  }

  /** Queues one user action atomically. When this resolves, the records are durable and visible. */
  async saveRecords(inputs: readonly RecordInput[]): Promise<void> {
    await this.replica.loadRecords();
    const { membership, status } = this.summary.value;
    if (
      status !== 'ready' ||
      !inputs.every((input) => canWriteRecord(membership, input, this.records))
    ) {
      throw new UserError('Your access to this project does not allow that change.');
    }

    const { adapters, userId } = this.context;
    await this.outbox.appendEntries(
      buildOutboxEntries(inputs, { records: this.records, cipher: adapters.cipher, userId }),
    );
    this.sync.syncIfOnline();
  }

  async retryWrites(entries: readonly OutboxEntry[]): Promise<void> {
    await this.outbox.setStatus(entries, 'pending');
    this.sync.syncIfOnline();
  }

  /** Removes rejected writes, with their images, or notices that the user has read. */
  async discardWrites(entries: readonly OutboxEntry[]): Promise<void> {
    await this.outbox.setStatus(entries, null);
    for (const { record } of entries) {
      const isOrphanPhoto = record.collection === 'photo' && !this.records.findById(record.id);
      if (isOrphanPhoto) await this.photoFiles.removeUnsentImage(record.id);
    }
  }

  async approveMember(memberKey: MemberKey): Promise<void> {
    try {
      await approveMemberKey(this.context, this.getKeyring(), memberKey);
    } catch (error) {
      if (!hasErrorCode(error, 'key_revision_conflict')) throw error;

      await this.refreshAccess();
      await approveMemberKey(this.context, this.getKeyring(), memberKey);
    }
    await Promise.all([this.refreshAccess(), this.refreshMembers()]);
  }

  /** Copies the name, asset count and thumbnail from the records to the summary. */
  updateSummary(changes: Partial<ProjectSummary> = {}): Promise<void> {
    return this.summary.updateValue((summary) =>
      this.findKeyring() ? { ...summary, ...summarizeRecords(this.records), ...changes } : summary,
    );
  }

  /** Resolves when the sync in progress has ended. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.photoUploader.stop();
    return this.sync.runExclusive(() => Promise.resolve());
  }

  private async fetchMembers(): Promise<void> {
    const members = await this.context.api.listMembers(this.id);
    if (!this.isStopped && this.summary.value.status !== 'accessLost')
      await this.members.setValue(members);
  }

  private findKeyring(): Keyring | null {
    return !this.isStopped && this.summary.value.status === 'ready' ? this.keys.keyring : null;
  }

  private async handleSynced(): Promise<void> {
    void this.photoUploader.uploadPending();
    await this.updateSummary({ lastSyncedAt: startOfMinute(Date.now()).getTime() });
    await removeOrphanImages(this);
    if (!this.members.value) await this.refreshMembers();
  }
}
