import { omit } from 'es-toolkit';

import { createFakeDevice, type FakeDevice, type FakeDeviceState } from '@dev/fakes/device';

export const DEVICE_STORAGE_KEY = 'quadrat-fake-device';

/** The state survives a reload, so the app can be restarted in airplane mode. */
export function createPersistentDevice(): FakeDevice {
  const storedState = JSON.parse(
    localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}',
  ) as Partial<FakeDeviceState>;
  const device = createFakeDevice(storedState);
  device.subscribe((state) =>
    localStorage.setItem(
      DEVICE_STORAGE_KEY,
      JSON.stringify(omit(state, ['systemCalls', 'visibleTag', 'fileToPick', 'sharedFiles'])),
    ),
  );
  return device;
}
