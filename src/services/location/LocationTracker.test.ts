import { minutesToMilliseconds } from 'date-fns';
import { createStore } from 'zustand/vanilla';

import { LocationTracker } from '@/services/location/LocationTracker';
import type { RawFix } from '@/types/locationAdapters';
import { createFakeDevice, type FakeDeviceState } from '@dev/fakes/device';
import { createFakeLocation } from '@dev/fakes/location';

const TEN_MINUTES_MS = minutesToMilliseconds(10);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startTracker(deviceState: Partial<FakeDeviceState> = {}) {
  const device = createFakeDevice({ gps: null, ...deviceState });
  const adapter = createFakeLocation(device, { isStreaming: false });
  const watchPosition = jest.spyOn(adapter, 'watchPosition');
  const connectivity = createStore(() => ({ isOnline: true, isForeground: true }));
  const tracker = new LocationTracker(adapter, connectivity, device.getState().locationPermission);
  const stopTracking = tracker.startTracking();
  await flushPromises();

  function emitFix(overrides: Partial<RawFix> = {}): void {
    const [onFix] = watchPosition.mock.lastCall ?? [];
    onFix?.({ lat: -36.42, lng: 145.35, accuracyM: 3, timestamp: Date.now(), ...overrides });
  }

  /** Two fixes one second apart, with timestamps `clockOffsetMs` ahead of the device clock. */
  function emitLiveStream(clockOffsetMs: number): void {
    emitFix({ timestamp: Date.now() + clockOffsetMs });
    jest.advanceTimersByTime(1_000);
    emitFix({ timestamp: Date.now() + clockOffsetMs });
  }

  const listGpsCalls = () => device.getState().systemCalls;
  return { tracker, device, connectivity, stopTracking, emitFix, emitLiveStream, listGpsCalls };
}

describe('freshness', () => {
  it('returns a fix that is 30 s old', async () => {
    const { tracker, emitFix } = await startTracker();
    emitFix();

    jest.advanceTimersByTime(30_000);

    expect(tracker.findFreshFix()).toMatchObject({ lat: -36.42, lng: 145.35, accuracyM: 3 });
  });

  it('publishes null once the fix is older than 30 s', async () => {
    const { tracker, emitFix } = await startTracker();
    emitFix();

    jest.advanceTimersByTime(30_001);

    expect(tracker.state.getState().fix).toBeNull();
  });

  it('judges a cached fix by its own timestamp', async () => {
    const { tracker, emitFix } = await startTracker();

    emitFix({ timestamp: Date.now() - 30_001 });

    expect(tracker.findFreshFix()).toBeNull();
  });

  it('does not extend the life of a fix that is delivered again', async () => {
    const { tracker, emitFix } = await startTracker();
    const timestamp = Date.now();
    emitFix({ timestamp });
    jest.advanceTimersByTime(20_000);

    emitFix({ timestamp });
    jest.advanceTimersByTime(10_001);

    expect(tracker.findFreshFix()).toBeNull();
  });

  it('keeps the newer fix when an older one arrives after it', async () => {
    const { tracker, emitFix } = await startTracker();
    emitFix({ lat: -36.42 });

    emitFix({ lat: -36.5, timestamp: Date.now() - 20_000 });

    expect(tracker.findFreshFix()?.lat).toBe(-36.42);
  });

  it('expires a fix while the device sleeps and timers stop', async () => {
    const { tracker, emitFix } = await startTracker();
    emitFix();

    jest.setSystemTime(Date.now() + 30_001);

    expect(tracker.findFreshFix()).toBeNull();
  });

  it('does not revive a stale fix when the clock is set back', async () => {
    const { tracker, emitFix, stopTracking } = await startTracker();
    emitFix();
    stopTracking();
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    jest.setSystemTime(Date.now() - TEN_MINUTES_MS);

    expect(tracker.findFreshFix()).toBeNull();
  });

  it('rejects a stale fix that a stationary receiver delivers after a long pause', async () => {
    const { tracker, emitLiveStream, emitFix } = await startTracker();
    emitLiveStream(0);
    jest.advanceTimersByTime(TEN_MINUTES_MS);

    emitFix({ timestamp: Date.now() - 30_001 });

    expect(tracker.findFreshFix()).toBeNull();
  });

  it('accepts a current fix that a stationary receiver delivers after a long pause', async () => {
    const { tracker, emitLiveStream, emitFix } = await startTracker();
    emitLiveStream(0);
    jest.advanceTimersByTime(TEN_MINUTES_MS);

    emitFix();

    expect(tracker.findFreshFix()).not.toBeNull();
  });

  it('expires a single cached fix 30 s after it was taken, even if the clock is set back', async () => {
    const { tracker, emitFix } = await startTracker();
    emitFix({ timestamp: Date.now() - 25_000 });

    jest.setSystemTime(Date.now() - 20_000);
    jest.advanceTimersByTime(5_001);

    expect(tracker.findFreshFix()).toBeNull();
  });

  it.each([null, -1, 0])('ignores a fix whose accuracy is %p', async (accuracyM) => {
    const { tracker, emitFix } = await startTracker();

    emitFix({ accuracyM });

    expect(tracker.findFreshFix()).toBeNull();
  });
});

describe('wrong device clock', () => {
  it.each([TEN_MINUTES_MS, -TEN_MINUTES_MS])(
    'accepts a live stream that is offset by %d ms',
    async (clockOffsetMs) => {
      const { tracker, emitLiveStream } = await startTracker();

      emitLiveStream(clockOffsetMs);

      expect(tracker.state.getState()).toMatchObject({ fix: { accuracyM: 3 }, clockOffsetMs });
    },
  );

  it.each([TEN_MINUTES_MS, -TEN_MINUTES_MS])(
    'rejects a single fix that is offset by %d ms',
    async (clockOffsetMs) => {
      const { tracker, emitFix } = await startTracker();

      emitFix({ timestamp: Date.now() + clockOffsetMs });

      expect(tracker.findFreshFix()).toBeNull();
    },
  );

  it('expires the last fix 30 s after an offset stream stops', async () => {
    const { tracker, emitLiveStream } = await startTracker();
    emitLiveStream(TEN_MINUTES_MS);

    jest.advanceTimersByTime(30_001);

    expect(tracker.findFreshFix()).toBeNull();
  });

  it('does not treat a batch of cached fixes as a live stream', async () => {
    const { tracker, emitFix } = await startTracker();

    emitFix({ timestamp: Date.now() - TEN_MINUTES_MS });
    emitFix({ timestamp: Date.now() - TEN_MINUTES_MS + 1_000 });

    expect(tracker.state.getState()).toMatchObject({ fix: null, clockOffsetMs: 0 });
  });

  it('reports no offset after the clock is corrected', async () => {
    const { tracker, emitLiveStream } = await startTracker();
    emitLiveStream(TEN_MINUTES_MS);

    jest.setSystemTime(Date.now() + TEN_MINUTES_MS);
    emitLiveStream(0);

    expect(tracker.state.getState().clockOffsetMs).toBe(0);
  });
});

describe('GPS subscription', () => {
  it('stops when the last consumer stops', async () => {
    const { stopTracking, listGpsCalls } = await startTracker();

    stopTracking();
    await flushPromises();

    expect(listGpsCalls()).toEqual(['gps:start', 'gps:stop']);
  });

  it('keeps running for a second consumer, even if the first stops twice', async () => {
    const { tracker, stopTracking, listGpsCalls } = await startTracker();
    tracker.startTracking();

    stopTracking();
    stopTracking();
    await flushPromises();

    expect(listGpsCalls()).toEqual(['gps:start']);
  });

  it('pauses while the app is in the background', async () => {
    const { connectivity, listGpsCalls } = await startTracker();

    connectivity.setState({ isForeground: false });
    await flushPromises();
    connectivity.setState({ isForeground: true });
    await flushPromises();

    expect(listGpsCalls()).toEqual(['gps:start', 'gps:stop', 'gps:start']);
  });

  it('does not start without permission', async () => {
    const { listGpsCalls } = await startTracker({ locationPermission: 'denied' });

    expect(listGpsCalls()).toEqual([]);
  });

  it('starts when the user grants permission', async () => {
    const { tracker, listGpsCalls } = await startTracker({ locationPermission: 'undetermined' });

    await tracker.requestPermission();

    expect(listGpsCalls()).toEqual(['gps:start']);
  });

  it('drops the fix when permission is revoked in the system settings', async () => {
    const { tracker, device, connectivity, emitFix } = await startTracker();
    emitFix();

    device.setState({ locationPermission: 'blocked' });
    connectivity.setState({ isForeground: true });
    await flushPromises();

    expect(tracker.state.getState()).toMatchObject({ permission: 'blocked', fix: null });
  });
});
