import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

const formatCachedOffset = memoize(formatUtcOffset);

/**
 * Example: `2027-01-09T09:12:00+11:00`. The offset defaults to the device's at that instant.
 * date-fns `format` is too slow for 50,000 rows and cannot apply a stored offset.
 */
export function formatTimestamp(
  timestampMs: number,
  utcOffsetMinutes = -new Date(timestampMs).getTimezoneOffset(),
): string {
  const offsetMinutes = Math.round(utcOffsetMinutes);
  const localTime = new Date(timestampMs + offsetMinutes * millisecondsInMinute).toISOString();
  const suffix = timestampMs % millisecondsInSecond === 0 ? '.000Z' : 'Z';
  return localTime.slice(0, -suffix.length) + formatCachedOffset(offsetMinutes);
}

function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'Z';

  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}
