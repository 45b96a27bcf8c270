import type { ReactNode } from 'react';

import { useUndoImport } from '@/components/import/useUndoImport';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatRecordCount, type CompletedImport } from '@/services/import/commitImport';

const DESTINATIONS = {
  assets: { screen: 'Map', label: 'Open the map' },
  samples: { screen: 'Tables', label: 'Open the tables' },
} as const;

interface ImportResultProps {
  completedImport: CompletedImport;
  onRestart: () => void;
}

export function ImportResult({ completedImport, onRestart }: ImportResultProps): ReactNode {
  const { kind, fileName, recordIds } = completedImport;
  const { screen, label } = DESTINATIONS[kind];
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const undo = useUndoImport(completedImport, onRestart);

  return (
    <Screen
      title={`Import ${kind}`}
      subtitle={fileName}
      footer={<Button label={label} onPress={() => navigation.popTo('Tabs', { screen })} />}
    >
      <EmptyState
        icon="check"
        tone="success"
        title={`${formatRecordCount(recordIds.length, kind)} imported`}
        message={
          isOnline
            ? 'Everything is saved on this phone and is on its way to your team.'
            : 'Everything is saved on this phone. Your team gets it when you are back online.'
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
