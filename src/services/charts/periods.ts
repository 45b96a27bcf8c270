import {
  addDays,
  addMonths,
  addWeeks,
  differenceInCalendarDays,
  differenceInCalendarISOWeeks,
  differenceInCalendarMonths,
  startOfDay,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';

/** A calendar period in the device's time zone. A week starts on Monday. */
export type Period = 'day' | 'week' | 'month';

const MAX_DAILY_SPAN_DAYS = 31;
const MAX_WEEKLY_SPAN_DAYS = 366;

const CALENDARS = {
  day: { getStart: startOfDay, add: addDays, getDifference: differenceInCalendarDays },
  week: { getStart: startOfISOWeek, add: addWeeks, getDifference: differenceInCalendarISOWeeks },
  month: { getStart: startOfMonth, add: addMonths, getDifference: differenceInCalendarMonths },
};

/** Returns the start of the period that is `offset` periods after the one containing `timeMs`. */
export function getPeriodStart(period: Period, timeMs: number, offset = 0): number {
  const { getStart, add } = CALENDARS[period];
  return getStart(add(timeMs, offset)).getTime();
}

/** Returns 0 if both times are in the same period. */
export function countPeriodsBetween(period: Period, fromMs: number, toMs: number): number {
  return CALENDARS[period].getDifference(toMs, fromMs);
}

/** Returns the period that gives a readable number of points from `fromMs` to `toMs`. */
export function suggestPeriod(fromMs: number, toMs: number): Period {
  const spanDays = countPeriodsBetween('day', fromMs, toMs);
  if (spanDays <= MAX_DAILY_SPAN_DAYS) return 'day';
  return spanDays <= MAX_WEEKLY_SPAN_DAYS ? 'week' : 'month';
}
