import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';
import { retry } from 'es-toolkit';

import { DEV_API_PORT, DEV_API_URL, DEV_APP_PORT } from '@dev/demo/addresses';
import { seedDemo } from '@dev/demo/seedDemo';
import { TEST_LOGINS, TEST_PASSWORD } from '@dev/demo/testLogins';
import { createHttpBackend } from '@dev/testing/httpBackend';

const STARTUP_POLLING = { retries: 240, delay: 500 };

function hasServerPackages(): boolean {
  return (
    spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import quadrat, uvicorn'])
      .status === 0
  );
}

function printLogins(appUrl: string, apiUrl: string): void {
  console.log(
    `\nQuadrat: ${appUrl}\nServer:  ${apiUrl}\n\nTest logins, with the password ${TEST_PASSWORD}:`,
  );
  console.table(TEST_LOGINS, ['email', 'recoveryKey']);
}

/** Starts the dev server and Metro, and seeds the demo. `--host` serves the API to a phone. */
async function main(): Promise<void> {
  if (!hasServerPackages()) {
    console.error(
      "The server's packages are missing. Install Poetry 2, then run: poetry -C server install",
    );
    process.exit(1);
  }

  const { host } = parseArgs({
    options: { host: { type: 'string', default: '127.0.0.1' } },
  }).values;
  const apiUrl = `http://${host}:${DEV_API_PORT}`;
  const { commands, result } = concurrently(
    [
      {
        name: 'server',
        command: `poetry -C server run python -m dev --host ${new URL(apiUrl).hostname} --port ${DEV_API_PORT}`,
      },
      {
        name: 'app',
        command: `expo start ./dev --web --localhost --port ${DEV_APP_PORT}`,
        env: {
          BROWSER: 'none',
          EXPO_NO_DEPENDENCY_VALIDATION: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
        },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  try {
    await retry(() => fetch(`${apiUrl}/health`), STARTUP_POLLING);
    await seedDemo(createHttpBackend(apiUrl));
    printLogins(
      `http://localhost:${DEV_APP_PORT}${apiUrl === DEV_API_URL ? '' : `/?api=${apiUrl}`}`,
      apiUrl,
    );
  } catch (error) {
    console.error('Seeding the demo failed', error);
    commands.forEach((command) => command.kill());
  }
}

void main();
