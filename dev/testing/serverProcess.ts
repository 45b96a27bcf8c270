import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

import { retry } from 'es-toolkit';

import type { Backend } from '@dev/fakes/network';
import { createHttpBackend } from '@dev/testing/httpBackend';

const STARTUP_POLLING = { retries: 600, delay: 100 };

export interface ServerProcess extends Backend {
  port: number;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Starts one worker of the dev server on loopback. Without `databaseUrl`, its data is temporary. */
export async function startServer(
  options: { databaseUrl?: string; port?: number } = {},
): Promise<ServerProcess> {
  const { databaseUrl, port = await findFreePort() } = options;
  const moduleArguments = ['dev', '--port', String(port), ...(databaseUrl ? [] : ['--temporary'])];
  const child = spawnPython(moduleArguments, databaseUrl ? { DATABASE_URL: databaseUrl } : {});

  const apiUrl = `http://127.0.0.1:${port}`;
  await retry(() => fetch(`${apiUrl}/health`), STARTUP_POLLING);
  return {
    ...createHttpBackend(apiUrl),
    port,
    stop: (signal) => stopProcess(child, () => child.kill(signal)),
  };
}

export async function createTemporaryDatabase(): Promise<{
  url: string;
  drop: () => Promise<void>;
}> {
  const child = spawnPython(['dev.temporary_database']);
  for await (const url of createInterface(child.stdout)) {
    return { url, drop: () => stopProcess(child, () => child.stdin.end()) };
  }
  throw new Error('dev.temporary_database exited without printing a URL');
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function spawnPython(moduleArguments: string[], env: Record<string, string> = {}) {
  const python = execFileSync('poetry', ['-C', 'server', 'env', 'info', '--executable'], {
    encoding: 'utf8',
  }).trim();
  return spawn(python, ['-m', ...moduleArguments], {
    cwd: 'server',
    env: { ...process.env, ...env },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
}

async function stopProcess(child: ChildProcess, requestExit: () => void): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;

  requestExit();
  await once(child, 'exit');
}
