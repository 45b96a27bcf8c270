import { compact } from 'es-toolkit';

import type { AssetValues } from '@/services/assets/assetSchema';
import type { FormDraft } from '@/services/drafts/formDraft';
import { formatCoordinates } from '@/services/geo/formatPosition';
import { formatSampleValue } from '@/services/samples/describeSample';
import type { SampleInputs } from '@/services/samples/sampleSchema';
import type { LabelledValue } from '@/services/syncReport/listWriteValues';
import type { SampleField } from '@/types/records';

/** Examples: `New sample · Packhouse east`, `Edited asset · Weir north`. */
export function getDraftTitle({ collection, isNewRecord, assetName, changes }: FormDraft): string {
  const name = assetName || changes.name;
  return compact([`${isNewRecord ? 'New' : 'Edited'} ${collection}`, name]).join(' · ');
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
