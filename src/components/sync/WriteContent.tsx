import type { ReactNode } from 'react';

import { EnteredValues } from '@/components/sync/EnteredValues';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecords } from '@/hooks/useRecords';
import { listWriteValues } from '@/services/syncReport/listWriteValues';
import { listGroupPhotos, type WriteGroup } from '@/services/syncReport/writeGroups';

/** The values and photos of a write. They come from the outbox, so they need no project access. */
export function WriteContent({ group }: { group: WriteGroup }): ReactNode {
  const { units } = usePreferences();
  const fields = useRecords((records) => records.getFields());

  return (
    <EnteredValues
      values={listWriteValues(group, { fields, units })}
      photos={listGroupPhotos(group)}
    />
  );
}
