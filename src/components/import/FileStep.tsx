import { useCallback, useState, type ReactNode } from 'react';

import { ExampleTable } from '@/components/import/ExampleTable';
import { ImportStepScreen } from '@/components/import/ImportStepScreen';
import { LatestImport } from '@/components/import/LatestImport';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAdapters } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useRecords } from '@/hooks/useRecords';
import { getErrorMessage } from '@/services/getErrorMessage';
import { loadLatestImport } from '@/services/import/commitImport';
import { createImportDraft, type ImportDraft } from '@/services/import/importDraft';
import { snapshotProject } from '@/services/import/importProject';
import type { ImportKind } from '@/services/import/targets';

const KIND_OPTIONS = [
  { value: 'assets', label: 'Assets', icon: 'place' },
  { value: 'samples', label: 'Samples', icon: 'science' },
] as const;

const GUIDANCE: Record<ImportKind, { title: string; message: string }> = {
  assets: {
    title: 'One row for each asset',
    message: 'Each needs a name, a latitude and a longitude. A code and notes are optional.',
  },
  samples: {
    title: 'One row for each sample',
    message: 'Each needs its asset’s code, a date and its values. A position is optional.',
  },
};

interface FileStepProps {
  kind: ImportKind;
  onKindChange: (kind: ImportKind) => void;
  onRead: (draft: ImportDraft) => void;
}

export function FileStep({ kind, onKindChange, onRead }: FileStepProps): ReactNode {
  const project = useOpenProject();
  const { pickFile } = useAdapters();
  const hasAssets = useRecords((records) => records.getAssets().length > 0);
  const hasFields = useRecords((records) => records.getActiveFields().length > 0);
  const latestImport = useAsyncResult(useCallback(() => loadLatestImport(project), [project]));
  const [failure, setFailure] = useState<{ title: string; message: string } | null>(null);

  const chooseFile = useAction(async () => {
    const file = await pickFile();
    if (!file) return;

    try {
      onRead(await createImportDraft(file, kind, snapshotProject(project.records)));
    } catch (error) {
      setFailure({ title: `Cannot import ${file.name}.`, message: getErrorMessage(error) });
    }
  });

  return (
    <ImportStepScreen
      kind={kind}
      stepNumber={1}
      detail="Choose a file"
      footer={
        <Button
          icon="upload-file"
          label="Choose a CSV file"
          isLoading={chooseFile.isRunning}
          onPress={chooseFile.run}
        />
      }
    >
      <SegmentedControl
        label="What to import"
        options={KIND_OPTIONS}
        value={kind}
        onChange={onKindChange}
      />
      {failure && <Banner tone="danger" {...failure} />}
      {kind === 'samples' && !hasAssets && (
        <Banner
          tone="warning"
          title="No assets yet."
          message="Every sample belongs to an asset, so import or add those first."
        />
      )}
      {kind === 'samples' && !hasFields && (
        <Banner
          tone="warning"
          title="No sample fields yet."
          message="A column’s values are imported only into a field. The Owner or an Admin can add fields in Project settings."
        />
      )}

      <Card>
        <AppText variant="heading" role="heading">
          {GUIDANCE[kind].title}
        </AppText>
        <ExampleTable kind={kind} />
        <AppText variant="note">{GUIDANCE[kind].message}</AppText>
        <AppText variant="caption" color="textMuted">
          Your columns can have any names, in any order. You check every row before anything is
          saved. Up to 5,000 rows and 10 MB.
        </AppText>
      </Card>

      {latestImport.status === 'success' && latestImport.value && (
        <LatestImport completedImport={latestImport.value} />
      )}
    </ImportStepScreen>
  );
}
