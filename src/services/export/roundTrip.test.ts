import { omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import type { ImportProjectRecords } from '@/services/import/importProject';
import { previewImport } from '@/services/import/previewImport';
import type { ImportKind } from '@/services/import/targets';
import { normalizeCode } from '@/services/records/codes';
import { getContent } from '@/services/records/recordParts';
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
    name: filledText,
    code: fc.option(filledText),
    color: fc.constantFrom(null, '#1F5FD6'),
    notes: text,
    createdAt: timestamp,
  })
  .map(buildAsset);
const values = fc
  .record(
    {
      count: generateNumber(1e12),
      time: filledText,
      result: fc.constantFrom(...CHOICES),
      lure: fc.boolean(),
    },
    { requiredKeys: [] },
  )
  .filter((value) => Object.keys(value).length > 0);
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

it('imports exported assets into a new project unchanged', async () => {
  const assetList = fc.uniqueArray(asset, {
    minLength: 1,
    selector: ({ id, code }) => normalizeCode(code ?? id),
  });

  const property = fc.asyncProperty(assetList, fc.boolean(), async (assets, hasBom) => {
    const contents = await importContents('assets', exportRecords('assets', assets, { hasBom }));

    expect(new Set(contents)).toEqual(new Set(assets.map(getContent)));
  });

  await fc.assert(property, RUN_OPTIONS);
});

it('imports exported samples into a new project unchanged', async () => {
  const sampleList = fc.array(sample, { minLength: 1 });

  const property = fc.asyncProperty(asset, sampleList, async (oldAsset, samples) => {
    const oldSamples = samples.map((record) => ({ ...record, assetId: oldAsset.id }));
    const csv = exportRecords('samples', [oldAsset, ...FIELDS, ...oldSamples], {
      hasExtraColumns: true,
    });
    const newProject = { assets: [{ ...oldAsset, id: 'new-id' }], fields: FIELDS };

    const contents = await importContents('samples', csv, newProject);

    expect(contents).toEqual(
      sortBy(samples, ['takenAt']).map((record) => getContent({ ...record, assetId: 'new-id' })),
    );
  });

  await fc.assert(property, RUN_OPTIONS);
});
