import {
  DEFAULT_EXPORT_OPTIONS,
  planExport,
  type ExportKind,
  type ExportOptions,
} from '@/services/export/exportFile';
import { RecordStore } from '@/services/records/RecordStore';
import type { ProjectRecord } from '@/types/records';

/** Returns the unfiltered export of a project that holds `projectRecords`. */
export function exportRecords(
  kind: ExportKind,
  projectRecords: readonly ProjectRecord[],
  options: Partial<ExportOptions> = {},
): string {
  const records = new RecordStore();
  records.addConfirmed(projectRecords);
  const source = {
    records,
    projectName: 'Alder Valley',
    getMemberName: () => 'Maya Okafor',
    assets: records.getAssets(),
    samples: records.getSamples(),
    shapes: records.getShapes(),
  };
  const plan = planExport(kind, source, { ...DEFAULT_EXPORT_OPTIONS, ...options });
  return Buffer.from(plan.buildBytes()).toString();
}
