import { Mutex } from 'async-mutex';
import { attemptAsync, isEqual, union } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode, ignoreErrorCode } from '@/api/errors';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { isExpired } from '@/services/access/permissions';
import type { UserContext } from '@/services/auth/userContext';
import { Keyring } from '@/services/crypto/Keyring';
import {
  applyAccess,
  hasUnsentWork,
  maintainKeyring,
  revokeAccess,
} from '@/services/projects/projectAccess';
import { ProjectSession } from '@/services/projects/ProjectSession';
import { buildInitialSummary, buildLostSummary } from '@/services/projects/projectSummary';
import { sendNewProject, type NewProject } from '@/services/projects/sendNewProject';
import { PersistedValue } from '@/services/storage/PersistedValue';
import type { Membership, ReceivedInvite, Schemas } from '@/types/api';
import type { ProjectSummary } from '@/types/projects';
import { coalesceCalls } from '@/utils/coalesceCalls';
import { ignoreCorruption, toError, UserError } from '@/utils/errors';

interface DirectoryState {
  projects: readonly ProjectSession[];
  invites: readonly ReceivedInvite[];
  /** False until the list has been fetched once on this device. */
  isLoaded: boolean;
  /** The failure of the latest refresh. */
  error: Error | null;
}

interface StoredListing {
  projectIds: string[];
  invites: readonly ReceivedInvite[];
}

/** The user's projects and invites, stored for offline use. */
export class ProjectDirectory {
  readonly state: StoreApi<DirectoryState>;
  readonly refreshProjects = coalesceCalls(() => this.mutex.runExclusive(() => this.runRefresh()));

  private readonly mutex = new Mutex();
  /** Stored projects whose summary is corrupt, or was deleted by an interrupted removal. */
  private readonly unreadableIds = new Set<string>();
  private pendingCreation: { values: NewProject; keyring: Keyring } | null = null;
  private isStopped = false;

  private constructor(
    private readonly context: UserContext,
    private readonly listing: PersistedValue<StoredListing | null>,
  ) {
    this.state = createStore<DirectoryState>(() => ({
      projects: [],
      invites: listing.value?.invites ?? [],
      isLoaded: listing.value !== null,
      error: null,
    }));
  }

  static async load(context: UserContext): Promise<ProjectDirectory> {
    const listing = await PersistedValue.load<StoredListing | null>(
      context.storage,
      STORAGE_KEYS.projectListing,
      null,
    );
    const directory = new ProjectDirectory(context, listing);

    // The listing gives the order. The keys also reveal a project that a corrupt listing omits.
    const storedIds = await context.storage.createScope(STORAGE_KEYS.projects).listScopeNames();
    for (const id of union(listing.value?.projectIds ?? [], storedIds)) {
      const storage = context.storage.createScope(STORAGE_KEYS.getProjectScope(id));
      const summary = await ignoreCorruption(
        storage.getValue<ProjectSummary>(STORAGE_KEYS.summary),
      );
      if (summary) directory.addProject(await directory.loadProject(id, summary));
      else directory.unreadableIds.add(id);
    }
    return directory;
  }

  listProjects(): readonly ProjectSession[] {
    return this.state.getState().projects;
  }

  findProject(projectId: string): ProjectSession | undefined {
    return this.listProjects().find(({ id }) => id === projectId);
  }

  getProject(projectId: string): ProjectSession {
    const project = this.findProject(projectId);
    if (!project) throw new UserError('You do not have access to this project.');
    return project;
  }

  /** A retry with the same values uses the same id, so a lost response cannot create two projects. */
  async createProject(values: NewProject): Promise<ProjectSession> {
    if (!this.pendingCreation || !isEqual(this.pendingCreation.values, values)) {
      this.pendingCreation = {
        values,
        keyring: await Keyring.generate(this.context.adapters.cipher),
      };
    }

    const { keyring } = this.pendingCreation;
    await ignoreErrorCode('project_exists', sendNewProject(this.context, keyring, values));
    await this.refreshProjects();
    this.pendingCreation = null;

    const project = this.getProject(keyring.projectId);
    await project.sync.syncNow();
    return project;
  }

  async acceptInvite(invite: ReceivedInvite): Promise<void> {
    // After a lost response the invite is gone, but the project is listed.
    await ignoreErrorCode('not_found', this.context.api.acceptInvite(invite.id));
    await this.refreshProjects();
    if (!this.findProject(invite.projectId))
      throw new UserError('This invitation is no longer open.');
  }

  /** A failure is reported through `state.error`. */
  async refreshIfOnline(): Promise<void> {
    if (this.context.connectivity.getState().isOnline) await attemptAsync(this.refreshProjects);
  }

  /** Ends expired memberships without a request, and removes lost projects that hold no work. */
  async pruneProjects(): Promise<void> {
    const isEnded = ({ summary }: ProjectSession) =>
      summary.value.status === 'accessLost' || this.hasExpired(summary.value.membership);
    if (!this.listProjects().some(isEnded)) return;

    await this.mutex.runExclusive(async () => {
      for (const project of this.listProjects().filter(isEnded)) await this.endAccess(project);
    });
  }

  async removeAllProjects(): Promise<void> {
    for (const project of this.listProjects()) await this.removeProject(project);
  }

  /** Resolves when nothing is writing to storage any more. */
  async stop(): Promise<void> {
    this.isStopped = true;
    const stopping = this.listProjects().map((project) => project.stop());
    await Promise.all([...stopping, this.mutex.waitForUnlock()]);
  }

  private async runRefresh(): Promise<void> {
    if (this.isStopped) return;

    try {
      await this.maintainKeyrings(await this.fetchListing());
    } catch (error) {
      this.state.setState({ error: toError(error) });
      throw error;
    }
  }

  private async fetchListing(): Promise<Schemas['ProjectResponse'][]> {
    const { projects, invites, serverEpoch } = await this.context.api.listProjects();
    const responses = projects.filter(({ membership }) => !this.hasExpired(membership));
    const accessibleIds = new Set(responses.map(({ id }) => id));

    for (const id of this.unreadableIds) {
      if (!accessibleIds.has(id))
        this.addProject(await this.loadProject(id, buildLostSummary(this.context.userId)));
    }
    for (const project of this.listProjects()) {
      if (!accessibleIds.has(project.id)) await this.endAccess(project, serverEpoch);
    }
    for (const response of responses) {
      const knownProject = this.findProject(response.id);
      const project =
        knownProject ?? (await this.loadProject(response.id, buildInitialSummary(response)));
      await applyAccess(project, response);
      // A restored server needs this device's records even if the project is never opened.
      if (project.replica.checkpoint.serverEpoch !== serverEpoch) project.sync.isBehind = true;
      if (!knownProject) this.addProject(project);
    }

    await this.listing.setValue({ projectIds: this.listProjects().map(({ id }) => id), invites });
    this.state.setState({ invites: this.listing.value?.invites, isLoaded: true, error: null });
    return responses;
  }

  /** One project's failure does not fail the refresh. Setting `error` schedules another attempt. */
  private async maintainKeyrings(responses: Schemas['ProjectResponse'][]): Promise<void> {
    let hasChanged = false;
    let failure: Error | null = null;
    for (const response of responses) {
      try {
        if (await maintainKeyring(this.getProject(response.id), response)) hasChanged = true;
      } catch (error) {
        // These codes mean that another change came first.
        if (hasErrorCode(error, 'key_revision_conflict', 'forbidden')) hasChanged = true;
        else failure = toError(error);
      }
    }

    // A device trusts a new key only after the server has committed it and returns its grant.
    if (hasChanged) await this.fetchListing();
    if (failure) this.state.setState({ error: failure });
  }

  private async endAccess(project: ProjectSession, serverEpoch?: string): Promise<void> {
    await revokeAccess(project, serverEpoch);
    if (!hasUnsentWork(project)) await this.removeProject(project);
  }

  private hasExpired(membership: Membership): boolean {
    const { serverClockOffsetMs } = this.context.connectivity.getState();
    return isExpired(membership, Date.now() + serverClockOffsetMs);
  }

  private loadProject(id: string, summary: ProjectSummary): Promise<ProjectSession> {
    return ProjectSession.load(
      { id, context: this.context, refreshAccess: this.refreshProjects },
      summary,
    );
  }

  private addProject(project: ProjectSession): void {
    this.unreadableIds.delete(project.id);
    this.state.setState(({ projects }) => ({ projects: [...projects, project] }));
  }

  private async removeProject(project: ProjectSession): Promise<void> {
    await project.photoFiles.removeAllImages();
    await project.storage.clear();
    this.state.setState(({ projects }) => ({
      projects: projects.filter((other) => other !== project),
    }));
    await project.stop();
  }
}
