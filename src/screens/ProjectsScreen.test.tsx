import { screen } from '@testing-library/react-native';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset } from '@dev/testing/builders';
import { addMember, buildAccess, createOwner, createUser } from '@dev/testing/clients';
import { renderApp, renderSignedIn } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';

it('lists a project with the role and the asset count', async () => {
  const owner = await createOwner(createMemoryServer(), {
    name: 'Soil plots',
    records: [buildAsset(), buildAsset()],
  });

  await renderSignedIn(await addMember(owner, { role: 'viewer' }));

  expect(await screen.findByRole('button', { name: /Soil plots/ })).toHaveTextContent(
    /2 assets.*Viewer/,
  );
});

it('lists the stored projects when the app starts offline', async () => {
  const owner = await createOwner(createMemoryServer(), { name: 'Soil plots' });

  await renderSignedIn(owner, { isAirplaneMode: true });

  expect(await screen.findByText('Soil plots')).toBeOnTheScreen();
});

it('asks for a connection when the app starts offline before the first load', async () => {
  const { backend, disk } = await createUser(createMemoryServer());

  await renderApp(backend, { isAirplaneMode: true }, disk);

  expect(await screen.findByText(/Connect once to load your projects/)).toBeOnTheScreen();
});

it('offers a retry when the first load fails', async () => {
  const server = createMemoryServer();
  const { disk } = await createUser(server);
  server.failures.set('GET /projects', 'database_unavailable');

  await renderApp(server, {}, disk);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('makes the user a member when they join from an invitation', async () => {
  const owner = await createOwner(createMemoryServer());
  const invitee = await createUser(owner.backend, 'Jun Li');
  await owner.user.api.inviteMember(owner.project.id, { ...buildAccess(), email: invitee.email });
  await renderSignedIn(invitee);

  await pressButton('Join project');

  await screen.findAllByText('Waiting for approval');
  expect((await invitee.user.api.listProjects()).projects).toHaveLength(1);
});
