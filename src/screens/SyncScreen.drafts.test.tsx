import { act, screen, waitFor } from '@testing-library/react-native';

import { openAssetDraft, openSampleDraft } from '@/services/drafts/openDraft';
import { FAKE_IMAGE } from '@dev/fakes/media/fakeImage';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { addMember, changeAccess, createOwner, removeMember } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { COUNT_FIELD, TRAP } from '@dev/testing/renderSampleForm';
import { pressButton } from '@dev/testing/screenActions';

const SAMPLE_ROW_NAME = /New sample · Packhouse east/;

/** Renders an Editor's Sync screen with the draft of a sample that has a count of 7 and a photo. */
async function renderSampleDraft() {
  const owner = await createOwner(createMemoryServer(), { records: [COUNT_FIELD, TRAP] });
  const editor = await addMember(owner);
  const { project, navigate } = await renderProject(editor);
  await navigate('Sync');
  await act(async () =>
    project.formDrafts.saveDraft({
      ...openSampleDraft(project, TRAP),
      changes: { [COUNT_FIELD.id]: '7' },
      photos: [await project.photoFiles.storeImage(FAKE_IMAGE)],
    }),
  );
  return { owner, editor, project };
}

async function discardSampleDraft() {
  await pressButton(SAMPLE_ROW_NAME);
  await pressButton('Discard');
  await pressButton('Discard');
}

it('lists a draft with its first value and its photos', async () => {
  await renderSampleDraft();

  expect(screen.getByRole('button', { name: SAMPLE_ROW_NAME })).toHaveTextContent(
    /7 flies · with 1 photo/,
  );
});

it('opens the Sample Form on Continue', async () => {
  await renderSampleDraft();
  await pressButton(SAMPLE_ROW_NAME);

  await pressButton('Continue');

  expect(await screen.findByLabelText('Count')).toHaveDisplayValue('7');
});

it('continues the chosen one of two new assets', async () => {
  const { project } = await renderSampleDraft();
  for (const code of ['T-131', 'T-132']) {
    const draft = openAssetDraft(project, { presetValues: { code } });
    await act(() => project.formDrafts.saveDraft({ ...draft, changes: { code, name: code } }));
  }
  await pressButton(/New asset · T-131/);

  await pressButton('Continue');

  expect(await screen.findByLabelText('Code')).toHaveDisplayValue('T-131');
});

it('deletes the image files of a discarded draft', async () => {
  const { project } = await renderSampleDraft();

  await discardSampleDraft();

  await waitFor(() => expect(project.photoFiles.unsentIds.getState().size).toBe(0));
});

it('offers a Viewer no Continue', async () => {
  const { owner, editor } = await renderSampleDraft();
  await pressButton(SAMPLE_ROW_NAME);

  await act(() => changeAccess(owner, editor, { role: 'viewer' }));

  await screen.findByRole('button', { name: 'Keep it' });
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

describe('after access is lost', () => {
  beforeEach(async () => {
    const { owner, editor } = await renderSampleDraft();
    await act(() => removeMember(owner, editor));
    await screen.findByText(/^You no longer have access/);
  });

  it('still shows the values of a draft', async () => {
    await pressButton(SAMPLE_ROW_NAME);

    expect(screen.getByLabelText('Count: 7 flies')).toBeOnTheScreen();
  });

  it('closes the project when its last draft is discarded', async () => {
    await discardSampleDraft();

    expect(await screen.findByRole('heading', { name: 'Project closed' })).toBeOnTheScreen();
  });
});
