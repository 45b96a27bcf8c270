import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_LOGINS, TEST_PASSWORD } from '@dev/demo/testLogins';

const DEV_MODULE_PATTERN =
  /^\/?(dev|e2e|benchmarks)\/|node_modules\/(maplibre-gl|react-native-web)\//;
const TEST_CREDENTIALS = [
  TEST_PASSWORD,
  ...Object.values(TEST_LOGINS).flatMap(({ email, recoveryKey }) => [email, recoveryKey]),
];

/** Reads the bundle's source map, which lists every module with its source text. */
function listDevContent(platform: string): string[] {
  const directory = join('dist/_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`${directory} has no source map`);

  const mapText = readFileSync(join(directory, mapName), 'utf8');
  const { sources } = JSON.parse(mapText) as { sources: string[] };
  return [
    ...sources.filter((path) => DEV_MODULE_PATTERN.test(path)),
    ...TEST_CREDENTIALS.filter((text) => mapText.includes(text)),
  ];
}

execSync('expo export -p android -p ios --source-maps --clear', { stdio: 'inherit' });

const devContent = ['android', 'ios'].flatMap(listDevContent);
if (devContent.length > 0) throw new Error(`The release bundles contain: ${devContent.join(', ')}`);
console.log('The bundles hold nothing from dev/, no MapLibre and no test login.');
