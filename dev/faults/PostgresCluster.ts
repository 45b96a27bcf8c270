import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { findFreePort } from '@dev/testing/serverProcess';

// PostgreSQL refuses to run as root, so root runs it as nobody.
const NOBODY_ID = 65534;
const PROCESS_OWNER = process.getuid?.() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : undefined;

/** A private cluster in a temporary directory, which a test can crash and restore. */
export class PostgresCluster {
  private readonly directory = mkdtempSync(join(tmpdir(), 'quadrat-postgres-'));
  private readonly binaryDirectory = execFileSync('pg_config', ['--bindir'], {
    encoding: 'utf8',
  }).trim();

  private constructor(private readonly port: number) {}

  static async create(): Promise<PostgresCluster> {
    const cluster = new PostgresCluster(await findFreePort());
    if (PROCESS_OWNER) chownSync(cluster.directory, NOBODY_ID, NOBODY_ID);
    await cluster.runTool(
      'initdb',
      '--auth=trust',
      '--username=quadrat',
      '--encoding=UTF8',
      '--no-locale',
    );
    await cluster.start();
    return cluster;
  }

  get databaseUrl(): string {
    return `postgresql://quadrat@127.0.0.1:${this.port}/quadrat`;
  }

  start(): Promise<void> {
    return this.runTool('pg_ctl', 'start', '--log=log', "--options=-h 127.0.0.1 -k ''");
  }

  /** Stops without a checkpoint, so the next start runs crash recovery. */
  crash(): Promise<void> {
    return this.runTool('pg_ctl', 'stop', '--mode=immediate');
  }

  createBackup(): Promise<void> {
    return this.runTool('pg_dump', '--format=custom', '--file=backup', 'quadrat');
  }

  restoreBackup(): Promise<void> {
    return this.runTool('pg_restore', '--clean', '--create', '--dbname=postgres', 'backup');
  }

  async destroy(): Promise<void> {
    await this.crash();
    rmSync(this.directory, { recursive: true });
  }

  private async runTool(name: string, ...toolArguments: string[]): Promise<void> {
    const env = {
      ...process.env,
      PGDATA: 'data',
      PGHOST: '127.0.0.1',
      PGPORT: String(this.port),
      PGUSER: 'quadrat',
    };
    await promisify(execFile)(join(this.binaryDirectory, name), toolArguments, {
      ...PROCESS_OWNER,
      cwd: this.directory,
      env,
    });
  }
}
