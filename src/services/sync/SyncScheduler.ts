import { attemptAsync } from 'es-toolkit';

import type { UserSession } from '@/services/auth/Authenticator';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import { LiveConnection } from '@/services/sync/LiveConnection';
import type { Unsubscribe } from '@/types/coreAdapters';
import { runInBackground } from '@/utils/errors';

const POLL_INTERVAL_MS = 10_000;

/** Decides when to sync: on reconnect, on resume, on a live notice, and every 10 s otherwise. */
export class SyncScheduler {
  private watched: { project: ProjectSession; connection: LiveConnection } | null = null;

  constructor(private readonly user: UserSession) {}

  start(): Unsubscribe {
    const interval = setInterval(() => runInBackground(this.pollServer()), POLL_INTERVAL_MS);
    const unsubscribe = this.user.connectivity.subscribe(() => {
      this.updateConnection();
      runInBackground(this.pollServer());
    });
    runInBackground(this.pollServer());
    // The profile changes rarely, so a failure here is left until the next launch.
    void attemptAsync(() => this.user.account.refreshProfile());

    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }

  /** Keeps the open project live until the returned function is called. */
  watchProject(project: ProjectSession): Unsubscribe {
    const connection = new LiveConnection(this.user.api, project.id, {
      onRecordsChanged: (cursor) => void project.sync.syncToCursor(cursor),
      onAccessChanged: () => runInBackground(this.refreshAll()),
    });
    this.watched = { project, connection };
    this.updateConnection();
    project.sync.syncIfOnline();

    return () => {
      connection.disconnect();
      if (this.watched?.connection === connection) this.watched = null;
      runInBackground(project.updateSummary());
    };
  }

  /** Fetches the projects and the open project's members, then syncs whatever needs it. */
  async refreshAll(): Promise<void> {
    if (!this.isActive()) return;

    await this.user.projects.refreshIfOnline();
    this.syncProjects();

    const project = this.watched?.project;
    // On a failure the stored list stays, and the next refresh tries again.
    if (project && project.summary.value.status !== 'accessLost')
      await attemptAsync(project.refreshMembers);
  }

  private async pollServer(): Promise<void> {
    await this.user.projects.pruneProjects();
    if (this.watched?.connection.isConnected && !this.user.projects.state.getState().error) {
      this.syncProjects();
    } else {
      await this.refreshAll();
    }
  }

  private syncProjects(): void {
    for (const project of this.user.projects.listProjects()) {
      const isPolled = this.watched?.project === project && !this.watched.connection.isConnected;
      if (isPolled || needsSync(project)) project.sync.syncIfOnline();
    }
  }

  private updateConnection(): void {
    if (this.isActive()) this.watched?.connection.connect();
    else this.watched?.connection.disconnect();
  }

  private isActive(): boolean {
    const { isOnline, isForeground } = this.user.connectivity.getState();
    return isOnline && isForeground;
  }
}

function needsSync({ summary, replica, outbox, photoFiles, sync }: ProjectSession): boolean {
  if (summary.value.status !== 'ready') return false;

  return (
    !replica.checkpoint.isComplete ||
    replica.checkpoint.accessVersion !== summary.value.membership.accessVersion ||
    outbox.getPendingWrites().length > 0 ||
    photoFiles.unsentIds.getState().size > 0 ||
    sync.isBehind
  );
}
