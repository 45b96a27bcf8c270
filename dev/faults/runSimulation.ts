import { parseArgs } from 'node:util';

import { range } from 'es-toolkit';

import { simulateSeed } from '@dev/faults/simulateSeed';
import { startServer } from '@dev/testing/serverProcess';

const CONCURRENT_SEED_COUNT = 3;

/** Usage: npm run test:faults -- [--seeds COUNT] [--first SEED] */
async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { seeds: { type: 'string', default: '20' }, first: { type: 'string', default: '1' } },
  });
  if (!/^[1-9]\d*$/.test(values.seeds) || !/^\d+$/.test(values.first)) {
    throw new Error(
      `--seeds (${values.seeds}) and --first (${values.first}) must be positive integers`,
    );
  }

  const remainingSeeds = range(
    Number(values.first),
    Number(values.first) + Number(values.seeds),
  ).values();
  const totals = { passedCount: 0, failedCount: 0, saveCount: 0 };
  const server = await startServer();

  async function runRemainingSeeds(): Promise<void> {
    for (const seed of remainingSeeds) {
      try {
        const { saveCount } = await simulateSeed(server, seed);
        totals.saveCount += saveCount;
        totals.passedCount += 1;
      } catch (error) {
        totals.failedCount += 1;
        console.error(`Seed ${seed} failed:`, error);
      }
      if (seed % 100 === 0) console.log(`Reached seed ${seed}`);
    }
  }

  await Promise.all(range(CONCURRENT_SEED_COUNT).map(runRemainingSeeds));
  await server.stop();
  console.log(
    `Checked ${totals.saveCount} saves\n${totals.passedCount} passed, ${totals.failedCount} failed`,
  );
  process.exitCode = totals.failedCount > 0 ? 1 : 0;
}

void main();
