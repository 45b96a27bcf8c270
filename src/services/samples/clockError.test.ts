import { minutesToMilliseconds } from 'date-fns';

import { describeClockError } from '@/services/samples/clockError';

it.each([
  [5, -5, null],
  [6, 0, 'This phone’s clock is 6 minutes slow.'],
  [-120, -60, 'This phone’s clock is 2 hours fast.'],
  [0, 6, 'This phone’s clock was 6 minutes slow at the last sync.'],
  [0, -6, 'This phone’s clock was 6 minutes fast at the last sync.'],
])(
  'describes offsets of %d min from GPS and %d min from the server as %p',
  (gpsOffsetMinutes, serverOffsetMinutes, expected) => {
    const description = describeClockError({
      gpsOffsetMs: minutesToMilliseconds(gpsOffsetMinutes),
      serverOffsetMs: minutesToMilliseconds(serverOffsetMinutes),
    });

    expect(description).toBe(expected);
  },
);
