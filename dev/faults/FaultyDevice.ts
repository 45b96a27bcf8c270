import { AsyncLocalStorage } from 'node:async_hooks';

import { attemptAsync } from 'es-toolkit';

import type { ProjectSession } from '@/services/projects/ProjectSession';
import type { KeyValueStore } from '@/types/coreAdapters';
import type { Backend } from '@dev/fakes/network';
import { restartClient, type TestClient } from '@dev/testing/clients';

const clockOffsetStorage = new AsyncLocalStorage<number>();
const getRealTime = Date.now;
Date.now = () => getRealTime() + (clockOffsetStorage.getStore() ?? 0);

/** A device whose link loses and repeats requests, whose clock is wrong, and whose app gets killed. */
export class FaultyDevice {
  client: TestClient;
  clockOffsetMs = 0;
  /** The probability of each of: a lost request, a repeated request and a lost response. */
  linkFaultRate = 0;
  /** The app is killed just before the storage write that would take this below 0. */
  remainingWriteCount = Infinity;

  constructor(
    private readonly healthyClient: TestClient,
    private readonly projectId: string,
    private readonly getRandom: () => number,
  ) {
    this.client = healthyClient;
  }

  get isKilled(): boolean {
    return this.remainingWriteCount < 0;
  }

  findProject(): ProjectSession | undefined {
    return this.client.user.projects.findProject(this.projectId);
  }

  runWithClock(task: () => Promise<void>): Promise<void> {
    return clockOffsetStorage.run(this.clockOffsetMs, task);
  }

  /** Failures are expected, and leave the work queued. */
  async attemptSync({ refreshesAccess }: { refreshesAccess: boolean }): Promise<void> {
    if (refreshesAccess) await attemptAsync(this.client.user.projects.refreshProjects);
    await this.findProject()?.sync.syncNow();
    await this.findProject()?.photoUploader.uploadPending();
  }

  async restartApp(): Promise<void> {
    const { backend, disk } = this.healthyClient;
    await this.client.user.projects.stop();
    this.remainingWriteCount = Infinity;

    this.client = await restartClient({
      ...this.client,
      backend: this.addLinkFaults(backend),
      disk: {
        ...disk,
        values: this.addKillSwitch(disk.values),
        files: this.addKillSwitch(disk.files),
      },
    });
    await this.findProject()?.replica.loadRecords();
  }

  async removeFaults(): Promise<void> {
    this.linkFaultRate = 0;
    this.client.device.setState({ isAirplaneMode: false, isStorageFull: false });
    await this.restartApp();
  }

  private addLinkFaults(backend: Backend): Backend {
    return {
      ...backend,
      sendRequest: (config) => this.sendUnreliably(() => backend.sendRequest(config)),
      uploadFile: (request) => this.sendUnreliably(() => backend.uploadFile(request)),
    };
  }

  private async sendUnreliably<Response>(send: () => Promise<Response>): Promise<Response> {
    const isFault = () => this.getRandom() < this.linkFaultRate;
    if (this.isKilled || isFault()) throw new Error('Injected fault: the request is lost');
    if (isFault()) await send();

    const response = await send();
    if (isFault()) throw new Error('Injected fault: the response is lost');
    return response;
  }

  private addKillSwitch(store: KeyValueStore): KeyValueStore {
    const writeUnlessKilled = async (write: () => Promise<void>) => {
      this.remainingWriteCount -= 1;
      if (this.isKilled) throw new Error('Injected fault: the app is killed');
      await write();
    };

    return {
      ...store,
      setMany: (entries) => writeUnlessKilled(() => store.setMany(entries)),
      removeMany: (keys) => writeUnlessKilled(() => store.removeMany(keys)),
    };
  }
}
