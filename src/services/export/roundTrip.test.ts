import { omit } from 'es-toolkit';
import fc from 'fast-check';

import type { ImportProjectRecords } from '@/services/import/importProject';
import { previewImport } from '@/services/import/previewImport';
import type { ImportKind } from '@/services/import/targets';
import { normalizeCode } from '@/services/records/codes';
import { getContent } from '@/services/records/recordParts';
import type { Asset } from '@/types/records';
import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import { exportRecords } from '@dev/testing/exportRecords';
import { readDraft } from '@dev/testing/importFiles';

const RUN_OPTIONS = { seed: 20270109, numRuns: 150 };
const FRAGMENTS = [...`=+-@'",;#\t\n é虫🪰`, 'NA', 'n/a', '007', '1,234', '="0"', 'SUM(A1)', 'lat'];
const CHOICES = ['Good', 'NA', '-ve', 'Wet, torn'];
const FIELDS = [
  buildField({ id: 'count', label: 'Count', sortIndex: 0 }),
  buildField({ id: 'time', label: 'Time', type: 'text', sortIndex: 1 }),
  buildField({ id: 'result', label: '+/-', type: 'choice', options: CHOICES, sortIndex: 2 }),
  buildField({ id: 'lure', label: 'Lure; "new"', type: 'boolean', sortIndex: 3 }),
  buildField({ id: 'vial', label: 'id', type: 'text', sortIndex: 4 }),
  buildField({ id: 'lateral', label: 'Lat', sortIndex: 5 }),
];

const text = fc
  .oneof(fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 5 }), fc.string())
  .map((value) => value.trim());
const filledText = text.filter((value) => value !== '');
const timestamp = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const position = {
  lat: generateNumber(90),
  lng: generateNumber(180),
  accuracyM: fc.constantFrom(-1, 3, 4.125),
};
const asset = fc
  .record({
    ...position,
    name: fc.oneof(filledText, fc.constantFrom('Shed', 'shed')),
    code: fc.option(filledText, { freq: 2 }),
    color: fc.constantFrom(null, '#1F5FD6'),
    notes: text,
    createdAt: timestamp,
  })
  .map(buildAsset);
const assetList = fc.uniqueArray(asset, {
  minLength: 1,
  selector: ({ id, code }) => normalizeCode(code ?? id),
});
const values = fc.record(
  {
    count: generateNumber(1e12),
    time: filledText,
    result: fc.constantFrom(...CHOICES),
    lure: fc.boolean(),
    vial: filledText,
    lateral: generateNumber(90),
  },
  { requiredKeys: [] },
);
const sample = fc
  .record({
    ...position,
    values,
    takenAt: timestamp,
    utcOffsetMinutes: fc.constantFrom(-720, -210, 0, 345, 840),
  })
  .map(buildSample);

/** Includes values such as 1.234, which look like thousands. Excludes −0, which JSON cannot store. */
function generateNumber(maxMagnitude: number) {
  return fc
    .oneof(
      fc.double({ min: -maxMagnitude, max: maxMagnitude, noNaN: true }),
      fc.integer({ min: -90_000, max: 90_000 }).map((value) => value / 1000),
    )
    .map((value) => value + 0);
}

async function importContents(kind: ImportKind, csv: string, data?: Partial<ImportProjectRecords>) {
  const { validRows } = previewImport(await readDraft(kind, csv, data));
  return validRows.map(({ content }) => omit(content, ['importKey']));
}

/** Returns the assets of a new project that imported an export of `assets`. */
async function transferAssets(assets: Asset[], hasBom = false): Promise<Asset[]> {
  const contents = await importContents('assets', exportRecords('assets', assets, { hasBom }));
  return contents.map((content) => buildAsset({ ...content, collection: 'asset' }));
}

it('imports exported assets into a new project unchanged', async () => {
  const property = fc.asyncProperty(assetList, fc.boolean(), async (assets, hasBom) => {
    const newAssets = await transferAssets(assets, hasBom);

    const expected = assets.map((record) => getContent({ ...record, sourceId: record.id }));
    expect(new Set(newAssets.map(getContent))).toEqual(new Set(expected));
  });

  await fc.assert(property, RUN_OPTIONS);
});

it('imports exported samples into a new project unchanged, each at its own asset', async () => {
  const sampleList = fc.array(sample, { minLength: 1, maxLength: 3 });

  const property = fc.asyncProperty(assetList, sampleList, async (assets, samples) => {
    const buildSamplesAt = ({ id }: Asset) =>
      samples.map((record) => ({ ...record, id: crypto.randomUUID(), assetId: id }));
    const records = [...assets, ...FIELDS, ...assets.flatMap(buildSamplesAt)];
    const csv = exportRecords('samples', records, { hasExtraColumns: true });
    const newAssets = await transferAssets(assets);

    const contents = await importContents('samples', csv, { assets: newAssets, fields: FIELDS });

    expect(new Set(contents)).toEqual(new Set(newAssets.flatMap(buildSamplesAt).map(getContent)));
  });

  await fc.assert(property, RUN_OPTIONS);
});

describe('with two assets that share a code', () => {
  const owner = buildAsset({ name: 'Weir', code: 'T-1' });
  const conflictingAsset = buildAsset({ name: 'Mill', code: 't-1', hasCodeConflict: true });

  it('imports the code’s owner', async () => {
    expect(await transferAssets([conflictingAsset, owner])).toMatchObject([{ name: 'Weir' }]);
  });

  it('does not move a sample to the code’s owner', async () => {
    const assets = [owner, conflictingAsset];
    const csv = exportRecords('samples', [
      ...assets,
      buildSample({ assetId: conflictingAsset.id }),
    ]);

    const contents = await importContents('samples', csv, { assets });

    expect(contents).toMatchObject([{ assetId: conflictingAsset.id }]);
  });
});
