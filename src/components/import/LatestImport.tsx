import type { ReactNode } from 'react';

import { useUndoImport } from '@/components/import/useUndoImport';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { TextButton } from '@/components/shared/TextButton';
import { useRecords } from '@/hooks/useRecords';
import {
  formatRecordCount,
  listImportedRecords,
  type CompletedImport,
} from '@/services/import/commitImport';
import { formatDateTime } from '@/utils/formatDate';

export function LatestImport({ completedImport }: { completedImport: CompletedImport }): ReactNode {
  const { kind, fileName, importedAt } = completedImport;
  const recordCount = useRecords((records) => listImportedRecords(records, completedImport).length);
  const undo = useUndoImport(completedImport);
  if (recordCount === 0) return null;

  return (
    <>
      <SectionTitle title="Your last import" />
      <ListGroup>
        <ListRow
          icon="history"
          title={fileName}
          subtitle={`${formatRecordCount(recordCount, kind)} · ${formatDateTime(importedAt)}`}
          trailing={<TextButton label="Undo" aria-label="Undo import" onPress={undo.run} />}
        />
      </ListGroup>
    </>
  );
}
