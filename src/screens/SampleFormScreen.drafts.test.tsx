import { act, screen, waitFor } from '@testing-library/react-native';

import { buildField } from '@dev/testing/builders';
import { changeAccess, saveAndSync } from '@dev/testing/clients';
import { COUNT_FIELD, renderSampleForm, TRAP } from '@dev/testing/renderSampleForm';
import { fillField, pressButton } from '@dev/testing/screenActions';

it('removes the draft on a save', async () => {
  const { project } = await renderSampleForm();
  await fillField('Count', '7');

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Add Sample' });
  expect(project.formDrafts.listDrafts()).toEqual([]);
});

describe('discarding', () => {
  it('removes the draft', async () => {
    const { project } = await renderSampleForm();
    await fillField('Count', '7');

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(project.formDrafts.listDrafts()).toEqual([]));
  });

  it('removes the photo files', async () => {
    const { project } = await renderSampleForm();
    await pressButton('Add photo');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: /^Photo 1/ });

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(project.photoFiles.unsentIds.getState().size).toBe(0));
  });
});

describe('a change by a teammate while the form is open', () => {
  it('keeps the draft when the user becomes a Viewer and closes the form', async () => {
    const { owner, editor, project } = await renderSampleForm();
    await fillField('Count', '7');

    await act(() => changeAccess(owner, editor, { role: 'viewer' }));
    await screen.findByText('Your access has changed.');
    await pressButton('Close');

    expect(project.formDrafts.listDrafts()).toMatchObject([{ changes: { [COUNT_FIELD.id]: '7' } }]);
  });

  it('saves the value typed into a field that is archived', async () => {
    const { owner, listSamples } = await renderSampleForm();
    await fillField('Count', '7');

    await act(() => saveAndSync(owner, [{ ...COUNT_FIELD, isArchived: true }]));
    await screen.findByText(/^This field is archived/);
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Add Sample' });
    expect(listSamples()[0]?.values).toEqual({ [COUNT_FIELD.id]: 7 });
  });

  it('keeps the input when a field is added', async () => {
    const { owner } = await renderSampleForm();
    await fillField('Count', '7');

    await act(() => saveAndSync(owner, [buildField({ label: 'Bycatch', sortIndex: -1 })]));

    await screen.findByLabelText('Bycatch');
    expect(screen.getByLabelText('Count')).toHaveDisplayValue('7');
  });

  it('still saves the sample when the asset is deleted', async () => {
    const { owner, listSamples } = await renderSampleForm();
    await fillField('Count', '7');

    await act(() => saveAndSync(owner, [{ ...TRAP, deleted: true }]));
    await screen.findByText('Maya Okafor deleted this asset.');
    await pressButton('Save');

    await screen.findByText('This asset was deleted');
    expect(listSamples()).toHaveLength(1);
  });

  it('keeps the sample as a rejected write when the asset is no longer assigned to the user', async () => {
    const { owner, editor, project } = await renderSampleForm();
    await fillField('Count', '7');

    await act(() => changeAccess(owner, editor, { assetScope: 'assigned' }));
    await waitFor(() => expect(project.records.findById(TRAP.id)).toBeUndefined());
    await pressButton('Save');

    await waitFor(() =>
      expect(project.outbox.getRejectedWrites()).toMatchObject([
        { record: { values: { [COUNT_FIELD.id]: 7 } } },
      ]),
    );
  });
});

describe('editing', () => {
  it('keeps the original stamp', async () => {
    const stamp = {
      lat: -36.5,
      lng: 145.4,
      accuracyM: 12,
      takenAt: 1_000_000,
      utcOffsetMinutes: 60,
    };
    const { listSamples } = await renderSampleForm({ mode: 'edit', sample: stamp });
    await fillField('Count', '7');

    await pressButton('Save');

    await waitFor(() =>
      expect(listSamples()).toMatchObject([{ ...stamp, values: { [COUNT_FIELD.id]: 7 } }]),
    );
  });

  it('keeps the value of an archived field', async () => {
    const bycatch = buildField({ label: 'Bycatch', isArchived: true });
    const { listSamples } = await renderSampleForm({
      mode: 'edit',
      fields: [COUNT_FIELD, bycatch],
      sample: { values: { [bycatch.id]: 2 } },
    });
    await fillField('Count', '7');

    await pressButton('Save');

    await waitFor(() =>
      expect(listSamples()[0]?.values).toEqual({ [COUNT_FIELD.id]: 7, [bycatch.id]: 2 }),
    );
  });
});
