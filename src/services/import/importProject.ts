import { group } from 'd3-array';

import { normalizeCode } from '@/services/records/codes';
import type { RecordIndex } from '@/services/records/RecordIndex';
import type { Asset, Sample, SampleField } from '@/types/records';

export interface ImportProjectRecords {
  assets: readonly Asset[];
  samples: readonly Sample[];
  /** The active fields. */
  fields: readonly SampleField[];
}

/** An immutable snapshot of the project that a file is checked against. */
export interface ImportProject extends ImportProjectRecords {
  findAssetByCode(code: string): Asset | undefined;
  /** Also matches the id that an imported asset had in its export. */
  findAssetById(id: string): Asset | undefined;
  listAssetsByName(name: string): Asset[];
}

export function snapshotProject(records: RecordIndex): ImportProject {
  return buildImportProject({
    assets: records.getAssets(),
    samples: records.getSamples(),
    fields: records.getActiveFields(),
  });
}

export function buildImportProject(data: ImportProjectRecords): ImportProject {
  const codeOwners = data.assets.filter(({ code, hasCodeConflict }) => code && !hasCodeConflict);
  const assetsByCode = new Map(codeOwners.map((asset) => [normalizeCode(asset.code ?? ''), asset]));
  const assetsById = new Map(data.assets.map((asset) => [asset.id, asset]));
  const assetsBySourceId = new Map(data.assets.map((asset) => [asset.sourceId, asset]));
  const assetsByName = group(data.assets, ({ name }) => name.toLowerCase());

  return {
    ...data,
    findAssetByCode: (code) => assetsByCode.get(normalizeCode(code)),
    findAssetById: (id) =>
      assetsById.get(id) ?? assetsById.get(id.toLowerCase()) ?? assetsBySourceId.get(id),
    listAssetsByName: (name) => assetsByName.get(name.toLowerCase()) ?? [],
  };
}
