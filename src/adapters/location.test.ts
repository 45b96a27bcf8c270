import {
  enableNetworkProviderAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';

import { location } from '@/adapters/location';

jest.mock('expo-location');

const subscription = { remove: jest.fn() };

function mockPermission(status: PermissionStatus, canAskAgain = true) {
  const granted = status === PermissionStatus.GRANTED;
  const response = { status, granted, canAskAgain, expires: 'never' } as const;
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValue(response);
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue(response);
}

function mockLocationSwitch(isOn: boolean) {
  jest.mocked(hasServicesEnabledAsync).mockResolvedValue(isOn);
}

beforeEach(() => {
  jest.resetAllMocks();
  mockPermission(PermissionStatus.GRANTED);
  mockLocationSwitch(true);
  jest.mocked(watchPositionAsync).mockResolvedValue(subscription);
  jest.mocked(watchHeadingAsync).mockResolvedValue(subscription);
});

describe('permission', () => {
  it.each([
    [PermissionStatus.UNDETERMINED, true, 'undetermined'],
    [PermissionStatus.GRANTED, true, 'granted'],
    [PermissionStatus.DENIED, true, 'denied'],
    [PermissionStatus.DENIED, false, 'blocked'],
  ])('maps status %s and canAskAgain %s to %s', async (status, canAskAgain, expectedStatus) => {
    mockPermission(status, canAskAgain);

    expect(await location.getPermission()).toBe(expectedStatus);
  });

  it("is denied while the device's location switch is off", async () => {
    mockLocationSwitch(false);

    expect(await location.getPermission()).toBe('denied');
  });

  it('is granted if the user accepts the prompt to turn location on', async () => {
    mockLocationSwitch(false);
    jest
      .mocked(enableNetworkProviderAsync)
      .mockImplementation(async () => mockLocationSwitch(true));

    expect(await location.requestPermission()).toBe('granted');
  });

  it('stays denied if the user declines the prompt to turn location on', async () => {
    mockLocationSwitch(false);
    jest.mocked(enableNetworkProviderAsync).mockRejectedValue(new Error('Settings unsatisfied'));

    expect(await location.requestPermission()).toBe('denied');
  });
});

describe('watchPosition', () => {
  it('reports the position, accuracy and time of a fix', async () => {
    const onFix = jest.fn();
    await location.watchPosition(onFix);
    const [, emitLocation] = jest.mocked(watchPositionAsync).mock.lastCall ?? [];

    emitLocation?.({
      coords: { latitude: -36.42, longitude: 145.35, accuracy: 4 },
      timestamp: 1000,
    } as LocationObject);

    expect(onFix).toHaveBeenCalledWith({ lat: -36.42, lng: 145.35, accuracyM: 4, timestamp: 1000 });
  });

  it('requests fixes while the device is stationary', async () => {
    await location.watchPosition(jest.fn());

    expect(jest.mocked(watchPositionAsync).mock.lastCall?.[0]).toMatchObject({
      distanceInterval: 0,
    });
  });

  it('stops the watch on unsubscribe', async () => {
    const unsubscribe = await location.watchPosition(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
  });
});

describe('watchHeading', () => {
  it.each([
    [0, 349, 0],
    [-1, 349, 349],
  ])(
    'maps trueHeading %d and magHeading %d to %d',
    async (trueHeading, magHeading, expectedDeg) => {
      const onHeading = jest.fn();
      await location.watchHeading(onHeading);
      const [emitHeading] = jest.mocked(watchHeadingAsync).mock.lastCall ?? [];

      emitHeading?.({ trueHeading, magHeading, accuracy: 3 });

      expect(onHeading).toHaveBeenCalledWith(expectedDeg);
    },
  );
});
