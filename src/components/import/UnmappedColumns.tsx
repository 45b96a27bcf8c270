import type { ReactNode } from 'react';

import { FieldMessage } from '@/components/shared/FieldMessage';
import { ListGroup } from '@/components/shared/ListGroup';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { listUnmappedColumns } from '@/services/import/describeColumn';
import type { ImportDraft } from '@/services/import/importDraft';
import { shortenText } from '@/services/import/parseResult';

interface UnmappedColumnsProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
}

export function UnmappedColumns({ draft, onChange }: UnmappedColumnsProps): ReactNode {
  const { kind, table, mapping, keepsUnmappedColumns = false } = draft;
  const headers = listUnmappedColumns(table, mapping).map(({ header }) => shortenText(header));
  if (headers.length === 0) return null;

  const summary = `${keepsUnmappedColumns ? 'Added' : 'Not imported'}: ${headers.join(', ')}`;
  if (kind === 'samples') return <FieldMessage hint={summary} />;

  return (
    <ListGroup>
      <SwitchRow
        title="Add other columns to Notes"
        subtitle={summary}
        isOn={keepsUnmappedColumns}
        onChange={(isOn) => onChange({ ...draft, keepsUnmappedColumns: isOn })}
      />
    </ListGroup>
  );
}
