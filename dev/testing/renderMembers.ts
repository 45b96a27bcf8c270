import { screen } from '@testing-library/react-native';

import type { FakeDeviceState } from '@dev/fakes/device';
import type { TestMember } from '@dev/testing/clients';
import { renderProject, type RenderedApp } from '@dev/testing/renderApp';

/** Renders the Members screen of `member`'s project. */
export async function renderMembers(
  member: TestMember,
  deviceState: Partial<FakeDeviceState> = {},
): Promise<RenderedApp> {
  const app = await renderProject(member, deviceState);
  await app.navigate('Members');
  await screen.findByText(/^Team · /);
  return app;
}
