import { readFileSync } from 'node:fs';

import { range } from 'es-toolkit';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { buildLabelSheet } from '@/services/labels/labelSheet';
import { buildAsset } from '@dev/testing/builders';

const MODULE_SIZE_PX = 6;
const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];

beforeAll(() => {
  // Without `wasmBinary`, the library downloads its WebAssembly file.
  const wasmBytes = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });
});

/** Draws the first symbol of `html`, whose path has one unit square for each dark module. */
function rasterizeSymbol(html: string): ImageData {
  const [, moduleCount, path = ''] = /viewBox="0 0 (\d+).*? d="(.*?)"/.exec(html) ?? [];
  const sizePx = Number(moduleCount) * MODULE_SIZE_PX;
  const moduleIndexes = range(sizePx).map((pixel) => Math.floor(pixel / MODULE_SIZE_PX));
  const pixels = moduleIndexes.flatMap((y) =>
    moduleIndexes.flatMap((x) => (path.includes(`M${x} ${y}h1v1h-1z`) ? BLACK : WHITE)),
  );
  return { data: new Uint8ClampedArray(pixels), width: sizePx, height: sizePx, colorSpace: 'srgb' };
}

it.each(['T-014', '007', 'Forêt 虫', 'A^FNC1<&>'])(
  'prints a label that decodes to %j',
  async (code) => {
    const html = await buildLabelSheet([{ ...buildAsset(), code }], 'Alder Valley');

    const results = await readBarcodes(rasterizeSymbol(html ?? ''), { formats: ['DataMatrix'] });

    expect(results.map(({ text }) => text)).toEqual([code]);
  },
);

it('escapes the code, the name and the project name', async () => {
  const asset = { ...buildAsset(), code: '<b>1', name: '<b>Mill & weir' };

  const html = await buildLabelSheet([asset], '<b>Valley');

  expect(html).toContain('&lt;b&gt;Mill &amp; weir');
  expect(html).not.toContain('<b>');
});

it('starts a new page after 18 labels', async () => {
  const assets = range(19).map((index) => ({ ...buildAsset(), code: `T-${index}` }));

  const html = await buildLabelSheet(assets, 'Alder Valley');

  expect(html?.match(/<section>/g)).toHaveLength(2);
});
