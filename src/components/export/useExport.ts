import { delay, memoize } from 'es-toolkit';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAdapters } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useFilteredRecords } from '@/hooks/useFilteredRecords';
import { useMemberName } from '@/hooks/useMemberName';
import { useProjectName } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import {
  planExport,
  type ExportKind,
  type ExportOptions,
  type ExportPlan,
} from '@/services/export/exportFile';
import type { RecordFilter } from '@/services/filters/recordFilter';

/** The file that the current choices describe, live, and the action that shares it. */
export function useExport(
  kind: ExportKind,
  filter: RecordFilter,
  options: ExportOptions,
): { plan: ExportPlan; share: { run: () => void; isRunning: boolean } } {
  const { shareFile } = useAdapters();
  const source = {
    ...useFilteredRecords(filter),
    shapes: useRecords((records) => records.getShapes()),
    records: useOpenProject().records,
    projectName: useProjectName(),
    getMemberName: memoize(useMemberName()),
  };
  const plan = planExport(kind, source, options);

  const share = useAction(async () => {
    // Yields, so the button shows its loading state before a large file is built.
    await delay(0);
    await shareFile({ name: plan.name, mimeType: plan.mimeType, bytes: plan.buildBytes() });
  });

  return { plan, share };
}
