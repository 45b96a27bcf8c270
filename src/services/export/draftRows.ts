import type { Column } from '@/services/csv/writeCsv';
import { getDraftTitle, getDrawingTitle, listDraftValues } from '@/services/drafts/describeDraft';
import { listSavableDrawings } from '@/services/drafts/drawingDraft';
import { listUnsavedDrafts } from '@/services/drafts/formDraft';
import { getPhotoPath } from '@/services/export/fileName';
import { formatTimestamp } from '@/services/export/formatTimestamp';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import type { Drawing } from '@/services/shapes/drawing';
import type { LabelledValue } from '@/services/syncReport/listWriteValues';

/** One input or photo of a draft. A draft is not validated, so it cannot use a record's columns. */
interface DraftValue extends LabelledValue {
  photoId?: string;
}

interface DraftRow extends DraftValue {
  title: string;
  startedAt: number;
}

export const DRAFT_COLUMNS: Column<DraftRow>[] = [
  { header: 'draft', getValue: ({ title }) => title },
  { header: 'startedAt', getValue: ({ startedAt }) => formatTimestamp(startedAt) },
  { header: 'field', getValue: ({ label }) => label },
  { header: 'value', getValue: ({ value }) => value },
];

export function listDraftRows({ formDrafts, drawingDrafts, records }: ProjectSession): DraftRow[] {
  const formRows = listUnsavedDrafts(formDrafts.listDrafts(), records).flatMap((draft) => {
    const values = [
      ...listDraftValues(draft, records.getFields()),
      ...draft.photos.map(({ id }) => ({ label: 'Photo', value: getPhotoPath(id), photoId: id })),
    ];
    return buildRows(getDraftTitle(draft), draft.startedAt, values);
  });
  const drawingRows = listSavableDrawings(drawingDrafts.listDrafts()).flatMap((draft) =>
    buildRows(getDrawingTitle(draft, records), draft.startedAt, listDrawingValues(draft.drawing)),
  );
  return [...formRows, ...drawingRows];
}

/** A draft that only clears a value still gets one row. */
function buildRows(title: string, startedAt: number, values: DraftValue[]): DraftRow[] {
  const rowValues = values.length > 0 ? values : [{ label: '', value: '' }];
  return rowValues.map((value) => ({ ...value, title, startedAt }));
}

function listDrawingValues({ vertices, circle }: Drawing): DraftValue[] {
  return [
    { label: 'lngLatPairs', value: vertices.length > 0 ? JSON.stringify(vertices) : '' },
    { label: 'centerLngLat', value: circle ? JSON.stringify(circle.center) : '' },
    { label: 'radiusM', value: circle ? String(circle.radiusM) : '' },
  ].filter(({ value }) => value !== '');
}
