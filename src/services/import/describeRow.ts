import { format } from 'date-fns';

import { describeAsset } from '@/services/assets/describeAsset';
import { formatCoordinates } from '@/services/geo/formatPosition';
import type { ImportProject } from '@/services/import/importProject';
import type { InvalidRow, ValidRow } from '@/services/import/previewImport';
import { describeSample } from '@/services/samples/describeSample';
import { isDateOnly } from '@/utils/isDateOnly';

export function describeRow(
  row: ValidRow | InvalidRow,
  project: ImportProject,
): { title: string; subtitle: string } {
  if ('reasons' in row) return { title: row.title || 'Unnamed', subtitle: row.reasons.join('\n') };

  const { content } = row;
  const asset = content.collection === 'asset' ? content : project.findAssetById(content.assetId);
  return {
    title: asset ? describeAsset(asset) : '',
    subtitle:
      content.collection === 'asset'
        ? formatCoordinates(content)
        : `${formatFullDate(content.takenAt)} · ${describeSample(content, project.fields)}`,
  };
}

function formatFullDate(timeMs: number): string {
  return format(timeMs, isDateOnly(timeMs) ? 'd MMM yyyy' : 'd MMM yyyy, H:mm');
}
