import type { AssetValues } from '@/services/assets/assetSchema';
import type { CellValue, Column } from '@/services/csv/writeCsv';
import { getDraftTitle, getDrawingTitle } from '@/services/drafts/describeDraft';
import { listSavableDrawings, type DrawingDraft } from '@/services/drafts/drawingDraft';
import { listUnsavedDrafts, type FormDraft } from '@/services/drafts/formDraft';
import { getPhotoPath } from '@/services/export/fileName';
import { formatTimestamp } from '@/services/export/formatTimestamp';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import type { RecordIndex } from '@/services/records/RecordIndex';
import type { SampleInputs } from '@/services/samples/sampleSchema';

type Input = [field: string, value: CellValue];

/** One input or photo of a draft. A draft is not validated, so it cannot use a record's columns. */
interface DraftRow {
  title: string;
  recordId: string;
  assetId?: string;
  startedAt: number;
  input: Input;
  photoId?: string;
}

export const DRAFT_COLUMNS: Column<DraftRow>[] = [
  { header: 'draft', getValue: ({ title }) => title },
  { header: 'id', getValue: ({ recordId }) => recordId },
  { header: 'assetId', getValue: ({ assetId }) => assetId },
  { header: 'startedAt', getValue: ({ startedAt }) => formatTimestamp(startedAt) },
  { header: 'field', getValue: ({ input: [field] }) => field },
  { header: 'value', getValue: ({ input: [, value] }) => value },
];

export function listDraftRows({ formDrafts, drawingDrafts, records }: ProjectSession): DraftRow[] {
  const forms = listUnsavedDrafts(formDrafts.listDrafts(), records);
  return [
    ...forms.flatMap((draft) => listFormRows(draft, records)),
    ...listSavableDrawings(drawingDrafts.listDrafts()).flatMap(listDrawingRows),
  ];
}

function listFormRows(draft: FormDraft, records: RecordIndex): DraftRow[] {
  const { collection, recordId, assetId, startedAt, changes, photos } = draft;
  const row = { title: getDraftTitle(draft), recordId, assetId, startedAt };
  const inputs =
    collection === 'sample'
      ? listSampleInputs(changes as SampleInputs, records)
      : listAssetInputs(changes);

  return [
    ...inputs.map((input) => ({ ...row, input })),
    ...photos.map(({ id }): DraftRow => ({
      ...row,
      input: ['photo', getPhotoPath(id)],
      photoId: id,
    })),
  ];
}

function listSampleInputs(inputs: SampleInputs, records: RecordIndex): Input[] {
  return Object.entries(inputs).map(([fieldId, value]) => [
    records.findRecord('sample_field', fieldId)?.label ?? fieldId,
    value,
  ]);
}

function listAssetInputs({ position, ...values }: Partial<AssetValues>): Input[] {
  return Object.entries({ ...values, ...(position && { lat: position.lat, lng: position.lng }) });
}

function listDrawingRows(draft: DrawingDraft): DraftRow[] {
  const { tool, vertices, circle } = draft.drawing;
  const values = {
    kind: tool,
    ...(vertices.length > 0 && { lngLatPairs: JSON.stringify(vertices) }),
    ...(circle && { lng: circle.center[0], lat: circle.center[1], radiusM: circle.radiusM }),
  };

  const row = {
    title: getDrawingTitle(draft),
    recordId: draft.recordId,
    startedAt: draft.startedAt,
  };
  return Object.entries(values).map((input) => ({ ...row, input }));
}
