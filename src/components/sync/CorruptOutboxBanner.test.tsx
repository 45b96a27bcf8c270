import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset } from '@dev/testing/builders';
import { createOwner, restartMember } from '@dev/testing/clients';
import { corruptValue } from '@dev/testing/corruptValue';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';

const WARNING = /Some unsynced work may be missing/;

/** Opens the project on the second start after the corruption. */
async function renderRepairedProject() {
  const owner = await createOwner(createMemoryServer());
  owner.device.setState({ isAirplaneMode: true });
  await owner.project.saveRecords([buildAsset()]);
  await corruptValue(owner.disk, 'outbox/0');
  await restartMember(owner);

  const app = await renderApp(owner.backend, { isAirplaneMode: true }, owner.disk);
  await app.navigate('Project', { projectId: owner.project.id });
  return owner;
}

it('warns of a corrupt outbox, even after another restart', async () => {
  await renderRepairedProject();

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

it('does not warn again once the user has read it', async () => {
  const owner = await renderRepairedProject();

  await pressButton('Got it');

  await waitFor(() => expect(screen.queryByText(WARNING)).toBeNull());
  expect((await restartMember(owner)).project.outbox.wasCorrupt.getState()).toBe(false);
});
