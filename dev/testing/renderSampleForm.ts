import { screen } from '@testing-library/react-native';

import type { Sample, SampleField } from '@/types/records';
import type { FakeDeviceState } from '@dev/fakes/device';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import { addMember, createOwner, type TestMember } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';

export const TRAP = buildAsset({ name: 'Packhouse east', lat: -36.4203, lng: 145.3507 });
export const COUNT_FIELD = buildField({ unit: 'flies', required: true, isInteger: true, min: 0 });

interface SampleFormSetup {
  fields?: SampleField[];
  /** An existing sample of `TRAP` by the Owner, Maya Okafor. */
  sample?: Partial<Sample>;
  /** `edit` opens `sample`. */
  mode?: 'new' | 'scan' | 'edit';
  deviceState?: Partial<FakeDeviceState>;
}

type RenderedSampleForm = Awaited<ReturnType<typeof renderProject>> & {
  owner: TestMember;
  editor: TestMember;
  /** The samples of `TRAP` on the rendered device, newest first. */
  listSamples: () => readonly Sample[];
};

/** Opens the Sample Form of `TRAP` as an Editor. */
export async function renderSampleForm(setup: SampleFormSetup = {}): Promise<RenderedSampleForm> {
  const { fields = [COUNT_FIELD], mode = 'new', deviceState } = setup;
  const samples = setup.sample ? [buildSample({ ...setup.sample, assetId: TRAP.id })] : [];
  const owner = await createOwner(createMemoryServer(), { records: [...fields, TRAP, ...samples] });
  const editor = await addMember(owner);
  const app = await renderProject(editor, deviceState);

  await app.navigate('SampleForm', {
    assetId: TRAP.id,
    sampleId: mode === 'edit' ? samples[0]?.id : undefined,
    isFromScan: mode === 'scan',
  });
  await screen.findByRole('button', { name: 'Save' });
  return { ...app, owner, editor, listSamples: () => app.project.records.getAssetSamples(TRAP.id) };
}
