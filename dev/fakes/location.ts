import type { LocationAdapters } from '@/types/locationAdapters';
import { recordSystemCall, watchDeviceState, type FakeDevice } from '@dev/fakes/device';

const FIX_INTERVAL_MS = 1000;

/** A fix is sent on each change of `gps` and, if `isStreaming`, every second like a real receiver. */
export function createFakeLocation(
  device: FakeDevice,
  { isStreaming }: { isStreaming: boolean },
): LocationAdapters['location'] {
  return {
    getPermission: async () => device.getState().locationPermission,

    async requestPermission() {
      device.setState(({ permissionAnswer }) => ({ locationPermission: permissionAnswer }));
      return device.getState().locationPermission;
    },

    async watchPosition(onFix) {
      function emitFix(): void {
        const { gps, gpsClockOffsetMs } = device.getState();
        if (gps) onFix({ ...gps, timestamp: Date.now() + gpsClockOffsetMs });
      }

      recordSystemCall(device, 'gps:start');
      const interval = isStreaming ? setInterval(emitFix, FIX_INTERVAL_MS) : undefined;
      const unsubscribe = watchDeviceState(device, (state) => state.gps, emitFix);
      return () => {
        clearInterval(interval);
        unsubscribe();
        recordSystemCall(device, 'gps:stop');
      };
    },

    watchHeading: async (onHeading) =>
      watchDeviceState(device, (state) => state.headingDeg, onHeading),
  };
}
