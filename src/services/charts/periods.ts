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
