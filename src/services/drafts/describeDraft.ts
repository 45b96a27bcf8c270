import { compact } from 'es-toolkit';

import type { AssetValues } from '@/services/assets/assetSchema';
import type { DrawingDraft } from '@/services/drafts/drawingDraft';
import type { FormDraft } from '@/services/drafts/formDraft';
import { formatCoordinates } from '@/services/geo/formatPosition';
import { formatSampleValue } from '@/services/samples/describeSample';
import type { SampleInputs } from '@/services/samples/sampleSchema';
import { describeDraft } from '@/services/shapes/describeDrawing';
import type { LabelledValue } from '@/services/syncReport/listWriteValues';
import type { SampleField } from '@/types/records';

/** Returns an empty string for a new asset that has no name yet. */
export function getDraftAssetName({ assetName, changes }: FormDraft): string {
  return assetName || String(changes.name ?? '');
}

/** Examples: `New sample · Packhouse east`, `Edited asset · Weir north`. */
export function getDraftTitle(draft: FormDraft): string {
  const change = `${draft.isNewRecord ? 'New' : 'Edited'} ${draft.collection}`;
  return compact([change, getDraftAssetName(draft)]).join(' · ');
}

/** Examples: `Drawing`, `Drawing · Outbreak zone`. */
export function getDrawingTitle({ subject }: DrawingDraft): string {
  return compact(['Drawing', subject?.name]).join(' · ');
}

export function summarizeDrawing({ subject, drawing }: DrawingDraft): string {
  return subject?.collection === 'shape' ? 'Unsaved changes' : describeDraft(drawing);
}

/** Returns the inputs as they were typed, because a draft is not validated. Blanks are omitted. */
export function listDraftValues(draft: FormDraft, fields: readonly SampleField[]): LabelledValue[] {
  const values =
    draft.collection === 'sample'
      ? listSampleInputs(draft.changes as SampleInputs, fields)
      : listAssetInputs(draft.changes);
  return values.filter(({ value }) => value !== '');
}

function listSampleInputs(inputs: SampleInputs, fields: readonly SampleField[]): LabelledValue[] {
  return fields.map((field) => {
    const text = formatSampleValue(field, inputs[field.id]);
    return { label: field.label, value: text && field.unit ? `${text} ${field.unit}` : text };
  });
}

function listAssetInputs({ name, code, position, notes }: Partial<AssetValues>): LabelledValue[] {
  return [
    { label: 'Name', value: name ?? '' },
    { label: 'Code', value: code ?? '' },
    { label: 'Position', value: position ? formatCoordinates(position) : '' },
    { label: 'Notes', value: notes ?? '' },
  ];
}
