import { listImportWarnings } from '@/services/import/importWarnings';
import { previewImport } from '@/services/import/previewImport';
import type { ImportKind } from '@/services/import/targets';
import { buildAsset } from '@dev/testing/builders';
import { NEW_TRAPS_CSV, readDraft } from '@dev/testing/importFiles';

const TODAY_MS = new Date(2024, 4, 14).getTime();
const PROJECT = { assets: [buildAsset({ code: 'T-1', lat: -36, lng: 145 })] };

async function listWarnings(kind: ImportKind, text: string): Promise<string[]> {
  const draft = await readDraft(kind, text, PROJECT);
  return listImportWarnings(previewImport(draft).validRows, draft.project, TODAY_MS);
}

it.each([
  ['Row 12 is far from the rest', 'assets', `${NEW_TRAPS_CSV}Shed,,36.42,145.35`],
  ['Row 12 and 1 other are far from the rest', 'assets', `${NEW_TRAPS_CSV}Shed,,0,0\nDam,,0,0`],
  ['Row 2 is far from the asset', 'samples', 'code,date,lat,lng\nT-1,2024-05-14,36,145'],
  ['Row 2 is dated in the future', 'samples', 'code,date\nT-1,14/05/65'],
] as const)('warns "%s"', async (expected, kind, text) => {
  expect(await listWarnings(kind, text)).toEqual([expect.stringContaining(expected)]);
});

it.each([
  ['assets across a continent', 'assets', 'name,lat,lng\nA,-32,116\nB,-34,151\nC,-12,131'],
  ['a sample taken at its asset today', 'samples', 'code,date\nT-1,2024-05-14 23:00'],
] as const)('gives no warning for %s', async (_case, kind, text) => {
  expect(await listWarnings(kind, text)).toEqual([]);
});
