import { uniqBy } from 'es-toolkit';

import {
  listChanges,
  type FormatContext,
  type PropertyChange,
} from '@/services/history/listChanges';
import type { RecordVersion, VersionedRecord } from '@/services/history/loadVersions';
import { isNewerVersion } from '@/services/records/recordParts';

/** The server returns the current version and up to 200 earlier ones. */
const MAX_SERVER_VERSION_COUNT = 201;

/** `saved` is the oldest known version of a history that may continue beyond it. */
export type HistoryEvent = 'created' | 'saved' | 'edited' | 'deleted' | 'restored';

export interface HistoryEntry extends RecordVersion {
  event: HistoryEvent;
  changes: PropertyChange[];
}

interface VersionSources {
  /** Null until the server has answered. */
  serverVersions: readonly RecordVersion[] | null;
  localVersions: readonly RecordVersion[];
}

/** Returns one entry per version, newest first, each compared with the version that it replaced. */
export function buildHistory(
  { serverVersions, localVersions }: VersionSources,
  context: FormatContext,
): HistoryEntry[] {
  const isComplete = serverVersions !== null && serverVersions.length < MAX_SERVER_VERSION_COUNT;
  const versions = uniqBy(
    [...(serverVersions ?? []), ...localVersions],
    ({ record }) => record.writeId,
  ).sort((a, b) => (isNewerVersion(a.record, b.record) ? -1 : 1));

  return versions.map((version, index) => {
    const previous = versions.slice(index + 1).find(({ isSuperseded }) => !isSuperseded)?.record;
    return {
      ...version,
      event: getEvent(previous, version.record, isComplete),
      changes: listChanges(previous, version.record, context),
    };
  });
}

function getEvent(
  previous: VersionedRecord | undefined,
  record: VersionedRecord,
  isComplete: boolean,
): HistoryEvent {
  if (record.deleted) return 'deleted';
  if (previous) return previous.deleted ? 'restored' : 'edited';
  return isComplete ? 'created' : 'saved';
}
