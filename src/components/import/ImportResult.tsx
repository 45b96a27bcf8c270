import type { ReactNode } from 'react';

import { useUndoImport } from '@/components/import/useUndoImport';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatRecordCount, type CompletedImport } from '@/services/import/commitImport';
import { formatCount } from '@/utils/formatNumber';

interface ImportResultProps {
  completedImport: CompletedImport;
  invalidRowCount: number;
  onRestart: () => void;
}

export function ImportResult({
  completedImport,
  invalidRowCount,
  onRestart,
}: ImportResultProps): ReactNode {
  const { kind, fileName, recordIds } = completedImport;
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const undo = useUndoImport(completedImport, onRestart);

  function openRecords(): void {
    if (kind === 'assets') navigation.popTo('Tabs', { screen: 'Map' });
    else navigation.popTo('Tabs', { screen: 'Tables', params: { kind } });
  }

  return (
    <Screen
      title={`Import ${kind}`}
      subtitle={fileName}
      footer={
        <Button
          label={kind === 'assets' ? 'Open the map' : 'Open the tables'}
          onPress={openRecords}
        />
      }
    >
      {invalidRowCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(invalidRowCount, 'invalid row was', 'invalid rows were')} skipped.`}
        />
      )}
      <EmptyState
        icon="check"
        tone="success"
        title={`${formatRecordCount(recordIds.length, kind)} imported`}
        message={
          isOnline
            ? 'Saved on this phone and on the way to your team.'
            : 'Saved on this phone. Your team gets them when you are back online.'
        }
      >
        <ButtonRow>
          <Button
            variant="secondary"
            label="Undo import"
            isLoading={undo.isRunning}
            onPress={undo.run}
          />
          <Button variant="secondary" label="Import more" onPress={onRestart} />
        </ButtonRow>
      </EmptyState>
    </Screen>
  );
}
