import {
  endOfDay,
  format,
  isSameDay,
  isSameYear,
  startOfDay,
  startOfISOWeek,
  startOfYear,
  subDays,
  subWeeks,
} from 'date-fns';

import { formatDate } from '@/utils/formatDate';

const PRESETS = {
  today: { label: 'Today', getFirstDay: (nowMs) => nowMs },
  last7Days: { label: 'Last 7 days', getFirstDay: (nowMs) => subDays(nowMs, 6) },
  last30Days: { label: 'Last 30 days', getFirstDay: (nowMs) => subDays(nowMs, 29) },
  // Starts on a Monday, so the first point of a weekly chart covers a whole week.
  last12Weeks: {
    label: 'Last 12 weeks',
    getFirstDay: (nowMs) => startOfISOWeek(subWeeks(nowMs, 11)),
  },
  thisYear: { label: 'This year', getFirstDay: (nowMs) => startOfYear(nowMs) },
} satisfies Record<string, { label: string; getFirstDay: (nowMs: number) => Date | number }>;

type PresetKind = keyof typeof PRESETS;

/** Whole days in the device's time zone. `firstDayMs` and `lastDayMs` are any time in their day. */
export type DateRange =
  | { kind: 'all' }
  | { kind: PresetKind }
  | { kind: 'custom'; firstDayMs: number; lastDayMs: number };

export const ALL_DATES: DateRange = { kind: 'all' };

export const PRESET_DATE_RANGES: readonly DateRange[] = [
  ALL_DATES,
  ...(Object.keys(PRESETS) as PresetKind[]).map((kind) => ({ kind })),
];

/** Both bounds are inclusive. They are infinite for `ALL_DATES`. */
export function resolveDateRange(
  range: DateRange,
  nowMs: number,
): { fromMs: number; toMs: number } {
  if (range.kind === 'all') return { fromMs: -Infinity, toMs: Infinity };

  const [firstDay, lastDay] =
    range.kind === 'custom'
      ? [range.firstDayMs, range.lastDayMs]
      : [PRESETS[range.kind].getFirstDay(nowMs), nowMs];
  return { fromMs: startOfDay(firstDay).getTime(), toMs: endOfDay(lastDay).getTime() };
}

/** Examples: `All dates`, `Last 7 days`, `2 Jan – 9 Jan 2027`. */
export function describeDateRange(range: DateRange): string {
  if (range.kind === 'all') return 'All dates';
  if (range.kind !== 'custom') return PRESETS[range.kind].label;

  const { firstDayMs, lastDayMs } = range;
  if (isSameDay(firstDayMs, lastDayMs)) return formatDate(lastDayMs);

  const firstDayText = isSameYear(firstDayMs, lastDayMs)
    ? format(firstDayMs, 'd MMM')
    : formatDate(firstDayMs);
  return `${firstDayText} – ${formatDate(lastDayMs)}`;
}
