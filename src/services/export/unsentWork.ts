import { compact, uniqBy } from 'es-toolkit';
import { zipSync } from 'fflate';

import { writeCsv, type Column } from '@/services/csv/writeCsv';
import {
  ASSET_COLUMNS,
  buildAssetReferenceColumns,
  buildSampleColumns,
  deduplicateHeaders,
  type FindAsset,
} from '@/services/export/columns';
import { DRAFT_COLUMNS, listDraftRows } from '@/services/export/draftRows';
import { buildFileName, getPhotoPath } from '@/services/export/fileName';
import { formatTimestamp } from '@/services/export/formatTimestamp';
import { getProjectName } from '@/services/projects/describeProject';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import { getAssetId } from '@/services/records/recordParts';
import { isPending, isRejected } from '@/services/sync/Outbox';
import type { SharedFile } from '@/types/documentAdapters';
import type {
  Collection,
  Photo,
  ProjectRecord,
  ProjectSettings,
  RecordOf,
  SampleField,
  Shape,
} from '@/types/records';
import type { OutboxEntry } from '@/types/sync';
import { UserError } from '@/utils/errors';

const SHAPE_COLUMNS: Column<Shape>[] = [
  { header: 'name', getValue: ({ name }) => name },
  { header: 'kind', getValue: ({ kind }) => kind },
  { header: 'lngLatPairs', getValue: ({ coords }) => JSON.stringify(coords) },
  { header: 'radiusM', getValue: ({ radiusM }) => radiusM },
];

const FIELD_COLUMNS: Column<SampleField>[] = [
  { header: 'label', getValue: ({ label }) => label },
  { header: 'type', getValue: ({ type }) => type },
  { header: 'unit', getValue: ({ unit }) => unit },
  { header: 'options', getValue: ({ options }) => options.join('; ') },
  { header: 'required', getValue: ({ required }) => required },
];

const SETTINGS_COLUMNS: Column<ProjectSettings>[] = [
  { header: 'name', getValue: ({ name }) => name },
  { header: 'description', getValue: ({ description }) => description },
  { header: 'defaultMarkerColor', getValue: ({ defaultMarkerColor }) => defaultMarkerColor },
];

/** Returns the work that exists only on this device: one CSV, or a zip of several files. */
export async function buildUnsentWorkFile(project: ProjectSession): Promise<SharedFile> {
  const projectName = getProjectName(project.summary.value);
  const entries = project.outbox.store
    .getState()
    .filter((entry) => isPending(entry) || isRejected(entry));
  const records = listUnsentRecords(project, entries);

  const draftRows = listDraftRows(project);
  const files = compact([
    ...buildRecordFiles(project, records, entries),
    buildCsvFile(project, 'drafts', DRAFT_COLUMNS, draftRows),
  ]);

  const draftPhotoIds = draftRows.flatMap(({ photoId }) => photoId ?? []);
  for (const id of [...records.map((record) => record.id), ...draftPhotoIds]) {
    if (!project.photoFiles.unsentIds.getState().has(id)) continue;

    const bytes = await project.photoFiles.readUnsentImage(id);
    files.push({ name: getPhotoPath(id), mimeType: 'image/jpeg', bytes });
  }

  const [firstFile] = files;
  if (!firstFile) throw new UserError('There is nothing to share. Everything has been sent.');
  if (files.length === 1) return firstFile;

  return {
    name: buildFileName(projectName, 'unsent', 'zip'),
    mimeType: 'application/zip',
    // JPEG data does not compress further.
    bytes: zipSync(Object.fromEntries(files.map(({ name, bytes }) => [name, bytes])), { level: 0 }),
  };
}

/** The newest version of each record, and the photos whose record was sent without its image. */
function listUnsentRecords(project: ProjectSession, entries: OutboxEntry[]): ProjectRecord[] {
  const newestVersions = new Map(entries.map(({ record }) => [record.id, record]));
  const photos = project.photoUploader.uploads.getState().map(({ photo }) => photo);
  return uniqBy([...newestVersions.values(), ...photos], ({ id }) => id);
}

function buildRecordFiles(
  project: ProjectSession,
  records: ProjectRecord[],
  entries: OutboxEntry[],
): (SharedFile | null)[] {
  const copiedAssets = new Map(entries.map(({ record, asset }) => [getAssetId(record), asset]));
  const findAsset: FindAsset = (id) =>
    project.records.findRecord('asset', id) ?? copiedAssets.get(id);
  // A rejected field is not in the record store, but rejected samples can have values for it.
  const unsentFields = records.filter((record) => record.collection === 'sample_field');
  const fields = uniqBy([...project.records.getFields(), ...unsentFields], ({ id }) => id);
  const rejectedIds = new Set(entries.filter(isRejected).map(({ record }) => record.writeId));
  const statusColumns: Column<ProjectRecord>[] = [
    {
      header: 'syncStatus',
      getValue: ({ writeId }) => (rejectedIds.has(writeId) ? 'refused' : 'unsynced'),
    },
    { header: 'deleted', getValue: ({ deleted }) => deleted },
  ];

  function buildCollectionFile<C extends Collection>(
    collection: C,
    subject: string,
    columns: readonly Column<RecordOf<C>>[],
  ): SharedFile | null {
    const rows = records.filter((row): row is RecordOf<C> => row.collection === collection);
    const allColumns = deduplicateHeaders<RecordOf<C>>([...columns, ...statusColumns]);
    return buildCsvFile(project, subject, allColumns, rows);
  }

  return [
    buildCollectionFile('asset', 'assets', ASSET_COLUMNS),
    buildCollectionFile('sample', 'samples', buildSampleColumns(fields, findAsset)),
    buildCollectionFile('photo', 'photos', buildPhotoColumns(findAsset)),
    buildCollectionFile('shape', 'shapes', SHAPE_COLUMNS),
    buildCollectionFile('sample_field', 'fields', FIELD_COLUMNS),
    buildCollectionFile('project', 'settings', SETTINGS_COLUMNS),
  ];
}

/** Returns null if `rows` is empty. */
function buildCsvFile<Row>(
  project: ProjectSession,
  subject: string,
  columns: readonly Column<Row>[],
  rows: readonly Row[],
): SharedFile | null {
  if (rows.length === 0) return null;

  return {
    name: buildFileName(getProjectName(project.summary.value), `unsent-${subject}`, 'csv'),
    mimeType: 'text/csv',
    bytes: writeCsv(columns, rows),
  };
}

function buildPhotoColumns(findAsset: FindAsset): Column<Photo>[] {
  return [
    { header: 'file', getValue: ({ id }) => getPhotoPath(id) },
    ...buildAssetReferenceColumns(findAsset),
    { header: 'sampleId', getValue: ({ sampleId }) => sampleId },
    { header: 'takenAt', getValue: ({ takenAt }) => formatTimestamp(takenAt) },
  ];
}
