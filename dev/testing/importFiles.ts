import { utf8fromString } from '@exodus/bytes/utf8.js';

import { createImportDraft, type ImportDraft } from '@/services/import/importDraft';
import { buildImportProject, type ImportProjectRecords } from '@/services/import/importProject';
import type { ImportKind } from '@/services/import/targets';
import type { PickedFile } from '@/types/documentAdapters';

/** Ten assets in the demo valley. Rows 4 and 9 have no latitude. */
export const NEW_TRAPS_CSV = `name,code,lat,lng
Mill Road 1,T-101,-36.4192,145.3495
Mill Road 2,T-102,-36.4209,145.3468
Mill Road 3,T-103,,145.3481
Mill Road 4,T-104,-36.4212,145.3518
Mill Road 5,T-105,-36.4236,145.3447
Weir east,T-106,-36.4198,145.3571
Weir west,T-107,-36.4229,145.3542
Weir south,T-108,,145.3560
Pump shed,T-109,-36.4241,145.3589
Top block,T-110,-36.4221,145.3622
`;

export function buildPickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? utf8fromString(content) : content;
  return { name: 'import.csv', sizeBytes: bytes.length, readBytes: async () => bytes };
}

/** Reads `content` with the suggested mapping, against a project that holds `data`. */
export function readDraft(
  kind: ImportKind,
  content: string | Uint8Array,
  data: Partial<ImportProjectRecords> = {},
): Promise<ImportDraft> {
  const project = buildImportProject({ assets: [], samples: [], fields: [], ...data });
  return createImportDraft(buildPickedFile(content), kind, project);
}
