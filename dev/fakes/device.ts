import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus, Unsubscribe } from '@/types/coreAdapters';

export interface FakeFile {
  name: string;
  mimeType: string;
  base64: string;
}

/** The simulated hardware state. The dev panel, Jest and Playwright all set it with `setState`. */
export interface FakeDeviceState {
  isAirplaneMode: boolean;
  isForeground: boolean;
  isStorageFull: boolean;
  /** Null simulates no GPS signal. */
  gps: { lat: number; lng: number; accuracyM: number | null } | null;
  /** Added to the device clock to give a fix's timestamp. */
  gpsClockOffsetMs: number;
  headingDeg: number;
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  /** The user's answer to the next system permission prompt. */
  permissionAnswer: PermissionStatus;
  /** The tag in front of the camera. */
  visibleTag: { text: string; isInsideFrame: boolean } | null;
  isMapTokenRejected: boolean;
  /** The file that the user chooses in the next document picker. */
  fileToPick: FakeFile | null;
  /** Files passed to the share sheet, oldest first. */
  sharedFiles: FakeFile[];
  /** Calls to the system, such as `haptic:success` or `openUrl:…`, oldest first. */
  systemCalls: string[];
}

export type FakeDevice = StoreApi<FakeDeviceState>;

const DEFAULT_STATE: FakeDeviceState = {
  isAirplaneMode: false,
  isForeground: true,
  isStorageFull: false,
  gps: { lat: -36.4206, lng: 145.3503, accuracyM: 3 },
  gpsClockOffsetMs: 0,
  headingDeg: 0,
  locationPermission: 'granted',
  cameraPermission: 'granted',
  permissionAnswer: 'granted',
  visibleTag: null,
  isMapTokenRejected: false,
  fileToPick: null,
  sharedFiles: [],
  systemCalls: [],
};

export function createFakeDevice(overrides: Partial<FakeDeviceState> = {}): FakeDevice {
  return createStore(() => ({ ...DEFAULT_STATE, ...overrides }));
}

export function recordSystemCall(device: FakeDevice, call: string): void {
  device.setState(({ systemCalls }) => ({ systemCalls: [...systemCalls, call] }));
}

/** Calls `listener` with the selected value, then with each change of it. */
export function watchDeviceState<Value>(
  device: FakeDevice,
  select: (state: FakeDeviceState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  listener(select(device.getState()));
  return device.subscribe((state, previousState) => {
    if (select(state) !== select(previousState)) listener(select(state));
  });
}
