import { chunk, escape } from 'es-toolkit';

import { encodeDataMatrix } from '@/services/labels/dataMatrix';
import type { Asset } from '@/types/records';
import { mapInChunks, type ProgressOptions } from '@/utils/mapInChunks';

/** 3 by 6 labels of 60 by 40 mm fit inside the margins of both A4 and US Letter. */
export const LABELS_PER_PAGE = 18;

const STYLE_SHEET = `
  @page { margin: 12mm; }
  * { box-sizing: border-box; margin: 0; }
  body { font-family: -apple-system, Roboto, sans-serif; color: black; }
  section { display: grid; grid-template-columns: repeat(3, 60mm); justify-content: center; }
  section + section { break-before: page; }
  article { display: flex; align-items: center; gap: 2mm; height: 40mm; padding: 2mm;
    border: 0.2mm dashed darkgray; overflow: hidden; overflow-wrap: anywhere; }
  svg { flex: none; width: 26mm; height: 26mm; }
  h1, p, small { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; }
  h1 { font-size: 13pt; -webkit-line-clamp: 2; }
  p { margin: 1mm 0; font-size: 9pt; -webkit-line-clamp: 4; }
  small { font-size: 6.5pt; -webkit-line-clamp: 2; }`;

export type LabelledAsset = Asset & { code: string };

/** A code that is in conflict would open another asset when scanned. */
export function canLabelAsset(asset: Asset): asset is LabelledAsset {
  return Boolean(asset.code) && !asset.hasCodeConflict;
}

/** Resolves to a printable HTML document, or to null if it is aborted. */
export async function buildLabelSheet(
  assets: readonly LabelledAsset[],
  projectName: string,
  progress: ProgressOptions = {},
): Promise<string | null> {
  const renderAsset = (asset: LabelledAsset) => renderLabel(asset, projectName);
  const labels = await mapInChunks(assets, LABELS_PER_PAGE, renderAsset, progress);
  if (!labels) return null;

  const pages = chunk(labels, LABELS_PER_PAGE).map((page) => `<section>${page.join('')}</section>`);
  return `<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <title>${escape(projectName)} tag labels</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body>${pages.join('')}</body>
    </html>`;
}

function renderLabel({ code, name }: LabelledAsset, projectName: string): string {
  const { size, path } = encodeDataMatrix(code);
  return `<article>
    <svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}"/></svg>
    <div><h1>${escape(code)}</h1><p>${name === code ? '' : escape(name)}</p><small>${escape(projectName)}</small></div>
  </article>`;
}
