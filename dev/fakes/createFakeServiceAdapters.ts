import type { ServiceAdapters } from '@/types/coreAdapters';
import { watchDeviceState, type FakeDevice } from '@dev/fakes/device';
import { applyAirplaneMode, type Transports } from '@dev/fakes/network';
import { createFakeStorage, type FakeDisk } from '@dev/fakes/storage';
import { webCryptoCipher } from '@dev/fakes/webCryptoCipher';

export function createFakeServiceAdapters(
  device: FakeDevice,
  disk: FakeDisk,
  transports: Transports,
): ServiceAdapters {
  return {
    deviceName: 'Test phone',
    cipher: webCryptoCipher,
    ...createFakeStorage(device, disk),
    ...applyAirplaneMode(device, transports),
    watchOnline: (listener) => watchDeviceState(device, (state) => !state.isAirplaneMode, listener),
    watchForeground: (listener) =>
      watchDeviceState(device, (state) => state.isForeground, listener),
  };
}
