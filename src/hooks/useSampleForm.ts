import { useMemo, useRef, useState } from 'react';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays, type ConfirmOptions } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecordForm, type RecordForm, type SaveRecord } from '@/hooks/useRecordForm';
import { useRecords } from '@/hooks/useRecords';
import { openSampleDraft } from '@/services/drafts/openDraft';
import { formatRoundedDistance } from '@/services/geo/formatPosition';
import {
  applyValueChanges,
  buildSampleSchema,
  type SampleInputs,
  type ValueChanges,
} from '@/services/samples/sampleSchema';
import { takeConfirmedStamp, type StampWarning } from '@/services/samples/sampleStamp';
import type { UnitSystem } from '@/types/geo';
import type { Asset, Sample } from '@/types/records';

const NO_INPUTS: SampleInputs = {};

export interface SampleFormOptions {
  asset: Asset;
  /** The sample to edit. */
  sample: Sample | undefined;
}

type SaveDestination = 'detail' | 'scanner';

interface SampleFormState extends Omit<RecordForm<SampleInputs>, 'submit'> {
  sampleId: string;
  /** Where the save in progress leads, or null if none is. */
  pendingDestination: SaveDestination | null;
  submitTo: (destination: SaveDestination) => void;
}

export function useSampleForm({ asset, sample }: SampleFormOptions): SampleFormState {
  const project = useOpenProject();
  const [draft] = useState(() => openSampleDraft(project, asset, sample));
  const { locationTracker } = useServices();
  const { requestConfirmation, showToast } = useOverlays();
  const { units } = usePreferences();
  const navigation = useAppNavigation();
  const fields = useRecords((records) => records.getFields());
  const isEdit = sample !== undefined;
  const schema = useMemo(() => buildSampleSchema(fields, { isEdit }), [fields, isEdit]);
  // `handleSubmit` can run before the next render, so it reads the ref.
  const destinationRef = useRef<SaveDestination>('detail');
  const [destination, setDestination] = useState<SaveDestination>('detail');

  async function handleSubmit(changes: ValueChanges, saveRecord: SaveRecord): Promise<void> {
    const values = applyValueChanges(sample?.values ?? {}, changes);
    if (sample) {
      await saveRecord({ ...sample, values });
      return navigation.goBack();
    }

    const stamp = await takeConfirmedStamp({
      asset,
      findFreshFix: () => locationTracker.findFreshFix(),
      confirmWarning: (warning) => requestConfirmation(buildQuestion(warning, asset, units)),
    });
    if (!stamp) return;

    await saveRecord({
      collection: 'sample',
      id: draft.recordId,
      assetId: asset.id,
      values,
      ...stamp,
    });
    showToast({ message: `Sample saved for ${asset.name}` });
    if (destinationRef.current === 'scanner') navigation.popTo('Tabs', { screen: 'Scan' });
    else navigation.popTo('AssetDetail', { assetId: asset.id });
  }

  const form = useRecordForm({ draft, defaultValues: NO_INPUTS, schema, onSubmit: handleSubmit });

  function submitTo(nextDestination: SaveDestination): void {
    destinationRef.current = nextDestination;
    setDestination(nextDestination);
    form.submit();
  }

  const pendingDestination = form.isSubmitting ? destination : null;
  return { ...form, sampleId: draft.recordId, pendingDestination, submitTo };
}

function buildQuestion(warning: StampWarning, asset: Asset, units: UnitSystem): ConfirmOptions {
  const labels = { confirmLabel: 'Save anyway', cancelLabel: 'Go back' };
  if (warning.kind === 'noFix') {
    return {
      ...labels,
      title: 'Save without a GPS fix?',
      message: 'The sample will take the asset’s position and be marked “No GPS fix”.',
    };
  }
  return {
    ...labels,
    title: 'Is this the right asset?',
    message: `You are ${formatRoundedDistance(warning.distanceM, units)} from ${asset.name}. The sample will be saved with your position.`,
  };
}
