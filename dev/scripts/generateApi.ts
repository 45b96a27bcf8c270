/** Writes server/openapi.json and the app's API types. With --check, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

async function generateFiles(): Promise<Record<string, string>> {
  const command = ['-C', 'server', 'run', 'python', '-m', 'dev.print_openapi'];
  const openApiJson = execFileSync('poetry', command, { encoding: 'utf8' });
  return {
    'server/openapi.json': openApiJson,
    'src/api/schema.d.ts': COMMENT_HEADER + astToString(await openapiTS(openApiJson)),
  };
}

async function main(): Promise<void> {
  for (const [path, content] of Object.entries(await generateFiles())) {
    if (!process.argv.includes('--check')) {
      writeFileSync(path, content);
    } else if (readFileSync(path, 'utf8') !== content) {
      console.error(`${path} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

void main();
