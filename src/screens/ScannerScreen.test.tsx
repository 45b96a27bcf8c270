import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { FakeDeviceState } from '@dev/fakes/device';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset } from '@dev/testing/builders';
import { addMember, createOwner, saveAndSync, type TestMember } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';

const CREATE_BUTTON = { name: 'Create asset with this code' };

let owner: TestMember;

beforeEach(async () => {
  const records = [buildAsset({ name: 'Packhouse east', code: 'T-014' })];
  owner = await createOwner(createMemoryServer(), { records });
});

async function renderScanner(member = owner, deviceState: Partial<FakeDeviceState> = {}) {
  const app = await renderProject(member, deviceState);
  await userEvent.press(await screen.findByRole('button', { name: 'Scan' }));
  await screen.findByRole('heading', { name: 'Scan a tag' });

  return {
    ...app,
    showTag: (text: string, isInsideFrame = true) =>
      app.setDeviceState({ visibleTag: { text, isInsideFrame } }),
    findLastCall: (prefix: string) =>
      app.device
        .getState()
        .systemCalls.filter((call) => call.startsWith(prefix))
        .at(-1),
  };
}

describe('a known code', () => {
  it.each([
    ['W-7', ' w-7\n'],
    ['5901234123457', '5901234123457'],
    ['036000291452', '0036000291452'],
    ['0036000291452', '036000291452'],
  ])('opens the asset with the code %j when %j is scanned', async (code, scannedText) => {
    await saveAndSync(owner, [buildAsset({ name: 'Weir north', code })]);
    const { showTag } = await renderScanner();

    await showTag(scannedText);

    expect(await screen.findByRole('heading', { name: 'Weir north' })).toBeOnTheScreen();
  });

  it('plays a haptic', async () => {
    const { showTag, findLastCall } = await renderScanner();

    await showTag('T-014');

    expect(findLastCall('haptic')).toBe('haptic:success');
  });

  it('is ignored outside the frame', async () => {
    const { showTag } = await renderScanner();

    await showTag('T-014', false);

    expect(screen.getByText('Hold a tag inside the frame')).toBeOnTheScreen();
  });

  it('opens the Sample Form when "Add sample" is selected', async () => {
    const { showTag } = await renderScanner();
    await userEvent.press(screen.getByRole('radio', { name: 'Add sample' }));
    await screen.findByRole('radio', { name: 'Add sample', checked: true });

    await showTag('T-014');

    expect(await screen.findByRole('button', { name: 'Save & scan next' })).toBeOnTheScreen();
  });

  it('does not open again on return while the tag is still in view', async () => {
    const { showTag } = await renderScanner();
    await showTag('T-014');

    await pressButton('Back');

    expect(await screen.findByText('Last scanned · T-014')).toBeOnTheScreen();
  });
});

describe('an unknown code', () => {
  it('starts a new asset with that code', async () => {
    const { showTag } = await renderScanner();
    await showTag('T-131');

    await pressButton(CREATE_BUTTON.name);

    expect(await screen.findByDisplayValue('T-131')).toBeOnTheScreen();
  });

  it('offers a Viewer no new asset', async () => {
    const { showTag } = await renderScanner(await addMember(owner, { role: 'viewer' }));

    await showTag('T-131');

    expect(screen.getByText('No asset has the code T-131')).toBeOnTheScreen();
    expect(screen.queryByRole('button', CREATE_BUTTON)).toBeNull();
  });

  it('is not reported as unused to a member who sees only assigned assets', async () => {
    const { showTag } = await renderScanner(await addMember(owner, { assetScope: 'assigned' }));

    await showTag('T-014');

    expect(screen.getByText('None of your assets has the code T-014')).toBeOnTheScreen();
  });

  it('is rejected above 200 characters', async () => {
    const { showTag } = await renderScanner();

    await showTag('x'.repeat(201));

    expect(screen.getByText('That is not an asset tag')).toBeOnTheScreen();
  });
});

describe('manual entry without camera access', () => {
  beforeEach(() => renderScanner(owner, { cameraPermission: 'blocked' }));

  it('opens the asset of a submitted code', async () => {
    await userEvent.type(screen.getByLabelText('Type a code'), 't-014', { submitEditing: true });

    expect(await screen.findByRole('heading', { name: 'Packhouse east' })).toBeOnTheScreen();
  });

  it('keeps suggesting the asset after a code without its hyphen is submitted', async () => {
    await userEvent.type(screen.getByLabelText('Type a code'), 't014', { submitEditing: true });

    expect(screen.getByRole('button', { name: /Packhouse east/ })).toBeOnTheScreen();
  });

  it('opens a suggested asset', async () => {
    await userEvent.type(screen.getByLabelText('Type a code'), '14');

    await pressButton(/Packhouse east/);

    expect(await screen.findByRole('heading', { name: 'Packhouse east' })).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('starts after the explanation and the system prompt', async () => {
    const { findLastCall } = await renderScanner(owner, { cameraPermission: 'undetermined' });

    await pressButton('Continue');

    await waitFor(() => expect(findLastCall('camera')).toBe('camera:start'));
  });

  it.each(['denied', 'blocked'] as const)(
    'offers the system settings when %s',
    async (cameraPermission) => {
      const { device } = await renderScanner(owner, { cameraPermission });

      await pressButton('Open settings');

      expect(device.getState().systemCalls).toContain('openSystemSettings');
    },
  );

  it('starts on return from the system settings with access granted', async () => {
    const { setDeviceState, findLastCall } = await renderScanner(owner, {
      cameraPermission: 'blocked',
    });
    await setDeviceState({ isForeground: false, cameraPermission: 'granted' });

    await setDeviceState({ isForeground: true });

    await waitFor(() => expect(findLastCall('camera')).toBe('camera:start'));
  });

  it('is released on another tab', async () => {
    const { findLastCall } = await renderScanner();

    await userEvent.press(screen.getByRole('button', { name: 'Map' }));

    expect(findLastCall('camera')).toBe('camera:stop');
  });

  it('is released in the background', async () => {
    const { setDeviceState, findLastCall } = await renderScanner();

    await setDeviceState({ isForeground: false });

    expect(findLastCall('camera')).toBe('camera:stop');
  });

  it('turns the torch on', async () => {
    const { findLastCall } = await renderScanner();

    await pressButton('Turn torch on');

    expect(findLastCall('torch')).toBe('torch:on');
  });
});

it.each([
  ['Open asset', 'gps:stop'],
  ['Add sample', 'gps:start'],
])('with %j selected, the last GPS call is %s', async (name, expectedCall) => {
  const { findLastCall } = await renderScanner();

  await userEvent.press(screen.getByRole('radio', { name }));

  await waitFor(() => expect(findLastCall('gps')).toBe(expectedCall));
});
