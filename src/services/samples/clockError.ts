import { formatDistanceStrict, minutesToMilliseconds } from 'date-fns';

const MAX_CLOCK_OFFSET_MS = minutesToMilliseconds(5);

/** Each is a reference time minus the device's clock, or 0 if unknown. */
interface ClockOffsets {
  /** Always about 0 on a device that stamps its fixes with its own clock, as iOS does. */
  gpsOffsetMs: number;
  /** From the latest response, so offline it does not follow a correction of the clock. */
  serverOffsetMs: number;
}

/** Returns null if both offsets are within 5 minutes. */
export function describeClockError({ gpsOffsetMs, serverOffsetMs }: ClockOffsets): string | null {
  if (Math.abs(gpsOffsetMs) > MAX_CLOCK_OFFSET_MS)
    return `This phone’s clock is ${formatClockOffset(gpsOffsetMs)}.`;
  if (Math.abs(serverOffsetMs) > MAX_CLOCK_OFFSET_MS)
    return `This phone’s clock was ${formatClockOffset(serverOffsetMs)} at the last sync.`;
  return null;
}

function formatClockOffset(offsetMs: number): string {
  return `${formatDistanceStrict(0, offsetMs)} ${offsetMs > 0 ? 'slow' : 'fast'}`;
}
