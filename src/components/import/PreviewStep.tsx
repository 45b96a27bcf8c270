import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountTile } from '@/components/import/CountTile';
import { ImportStepScreen } from '@/components/import/ImportStepScreen';
import { PositionProblemBanner } from '@/components/import/PositionProblemBanner';
import { PreviewMap } from '@/components/import/PreviewMap';
import { RowSection } from '@/components/import/RowSection';
import { ActionProgress } from '@/components/shared/ActionProgress';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAdapters } from '@/contexts/ServicesContext';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import { useToday } from '@/hooks/useToday';
import {
  commitImport,
  formatRecordCount,
  type CompletedImport,
} from '@/services/import/commitImport';
import type { ImportDraft } from '@/services/import/importDraft';
import { listImportWarnings } from '@/services/import/importWarnings';
import { previewImport } from '@/services/import/previewImport';
import { SPACING } from '@/theme/metrics';
import { formatCount } from '@/utils/formatNumber';

interface PreviewStepProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
  onRestart: () => void;
  onImported: (completedImport: CompletedImport, invalidRowCount: number) => void;
}

export function PreviewStep({
  draft,
  onChange,
  onRestart,
  onImported,
}: PreviewStepProps): ReactNode {
  const { kind, fileName } = draft;
  const project = useOpenProject();
  const { playHaptic } = useAdapters();
  const preview = useMemo(() => previewImport(draft), [draft]);
  const { validRows, invalidRows, duplicateRows } = preview;
  const todayMs = useToday();
  const warnings = useMemo(
    () => listImportWarnings(validRows, draft.project, todayMs),
    [validRows, draft.project, todayMs],
  );
  const recordCountText = formatRecordCount(validRows.length, kind);

  const commit = useCancellableAction(async (progress) => {
    const result = await commitImport(project, { kind, fileName, rows: validRows }, progress);
    if (!result) return;

    playHaptic('success');
    onImported(result, invalidRows.length);
  });

  function renderFooter(): ReactNode {
    if (commit.isRunning) {
      return <ActionProgress label={`Importing ${recordCountText}`} action={commit} />;
    }
    if (validRows.length === 0) return <Button label="Choose another file" onPress={onRestart} />;
    return <Button variant="accent" label={`Import ${recordCountText}`} onPress={commit.run} />;
  }

  return (
    <ImportStepScreen kind={kind} stepNumber={3} detail={fileName} footer={renderFooter()}>
      <View style={styles.tiles}>
        <CountTile
          count={validRows.length}
          label={duplicateRows.length > 0 ? 'new' : 'valid'}
          icon="check-circle"
          tone="success"
        />
        <CountTile count={invalidRows.length} label="invalid" icon="error" tone="danger" />
      </View>

      <PositionProblemBanner draft={draft} onChange={onChange} />
      {warnings.map((message) => (
        <Banner key={message} tone="warning" message={message} />
      ))}
      {duplicateRows.length > 0 && (
        <Banner
          tone="warning"
          icon="content-copy"
          title={validRows.length === 0 ? 'This file has been imported before.' : undefined}
          message={`${formatCount(duplicateRows.length, 'row is', 'rows are')} already in the project and will not be added or updated.`}
        />
      )}
      {preview.hasLocalTimes && (
        <Banner
          tone="info"
          icon="schedule"
          message="Times with no time zone are read as this phone’s local time."
        />
      )}

      {/* The key reframes the map after a swap. */}
      <PreviewMap key={draft.mapping.lat} rows={validRows} />
      <RowSection title="Will be skipped" rows={invalidRows} project={draft.project} />
      <RowSection title="Ready to import" rows={validRows} project={draft.project} />
      <RowSection title="Already in the project" rows={duplicateRows} project={draft.project} />
    </ImportStepScreen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
