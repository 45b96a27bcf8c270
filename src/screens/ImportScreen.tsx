import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ColumnStep } from '@/components/import/ColumnStep';
import { FileStep } from '@/components/import/FileStep';
import { ImportResult } from '@/components/import/ImportResult';
import { PreviewStep } from '@/components/import/PreviewStep';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { usePermission } from '@/hooks/useProjectSummary';
import type { CompletedImport } from '@/services/import/commitImport';
import type { ImportDraft } from '@/services/import/importDraft';
import { snapshotProject } from '@/services/import/importProject';
import type { ImportKind } from '@/services/import/targets';

type ImportState =
  | { step: 'file' }
  | { step: 'columns' | 'preview'; draft: ImportDraft }
  | { step: 'result'; completedImport: CompletedImport; invalidRowCount: number };

export function ImportScreen(): ReactNode {
  const { records } = useOpenProject();
  const canImport = usePermission('create');
  const [kind, setKind] = useState<ImportKind>('assets');
  const [state, setState] = useState<ImportState>({ step: 'file' });

  const showFileStep = () => setState({ step: 'file' });
  const showColumnStep = (draft: ImportDraft) => setState({ step: 'columns', draft });
  // A new snapshot includes the records that synced while the columns were being matched.
  const showPreviewStep = (draft: ImportDraft) =>
    setState({ step: 'preview', draft: { ...draft, project: snapshotProject(records) } });

  // The header's arrow, the Android back button and the iOS swipe each go back one step.
  usePreventRemove(canImport && 'draft' in state, () =>
    state.step === 'preview' ? showColumnStep(state.draft) : showFileStep(),
  );

  if (!canImport) {
    return (
      <Screen title="Import">
        <EmptyState
          icon="lock"
          title="You can only view this project"
          message="To import files, ask an Owner or Admin to make you an Editor."
        />
      </Screen>
    );
  }

  switch (state.step) {
    case 'file':
      return <FileStep kind={kind} onKindChange={setKind} onRead={showColumnStep} />;
    case 'columns':
      return (
        <ColumnStep
          draft={state.draft}
          onChange={showColumnStep}
          onContinue={() => showPreviewStep(state.draft)}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          draft={state.draft}
          onChange={showPreviewStep}
          onRestart={showFileStep}
          onImported={(completedImport, invalidRowCount) =>
            setState({ step: 'result', completedImport, invalidRowCount })
          }
        />
      );
    case 'result':
      return (
        <ImportResult
          completedImport={state.completedImport}
          invalidRowCount={state.invalidRowCount}
          onRestart={showFileStep}
        />
      );
  }
}
