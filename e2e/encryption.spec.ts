import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import { createOwner } from '@dev/testing/clients';
import { createTemporaryDatabase, startServer } from '@dev/testing/serverProcess';

let database, server;

test.beforeAll(async () => {
  database = await createTemporaryDatabase();
  server = await startServer({ databaseUrl: database.url });
});

test.afterAll(async () => {
  await server?.stop();
  await database?.drop();
});

test('a database dump holds no project name, asset name, code, coordinate or sample value', async () => {
  const field = buildField({ label: 'Fly count' });
  const asset = buildAsset({
    name: 'Packhouse east',
    code: 'TRAP-014',
    lat: -36.420317,
    lng: 145.350741,
  });
  const sample = buildSample({ assetId: asset.id, values: { [field.id]: 7351.625 } });
  await createOwner(server, { name: 'Alder Valley', fields: [field], records: [asset, sample] });

  const dump = execFileSync('pg_dump', ['--data-only', database.url], {
    encoding: 'utf8',
    stdio: 'pipe',
  });

  const decodedDump = dump.replace(/[\w+/]{24,}={0,2}/g, (base64) =>
    Buffer.from(base64, 'base64').toString(),
  );
  expect(dump).toContain(sample.id);
  expect(dump + decodedDump).not.toMatch(
    /Alder Valley|Fly count|Packhouse|TRAP-014|-36\.4203|145\.3507|7351\.625/i,
  );
});
