import { useState } from 'react';

import { useRecords } from '@/hooks/useRecords';
import type { Collection, RecordOf } from '@/types/records';

/** A live record that stays available to an open form after the user loses access to it. */
export function useRetainedRecord<C extends Collection>(
  collection: C,
  id: string | undefined,
): RecordOf<C> | undefined {
  const record = useRecords((records) => (id ? records.findRecord(collection, id) : undefined));
  const [initialRecord] = useState(record);
  return record ?? (initialRecord?.id === id ? initialRecord : undefined);
}
