import { addDays } from 'date-fns';

import { suggestPeriod } from '@/services/charts/periods';

const START_MS = Date.UTC(2026, 0, 1);

it.each([
  [0, 'day'],
  [31, 'day'],
  [32, 'week'],
  [366, 'week'],
  [367, 'month'],
])('groups a span of %i days by %s', (dayCount, expected) => {
  expect(suggestPeriod(START_MS, addDays(START_MS, dayCount).getTime())).toBe(expected);
});
