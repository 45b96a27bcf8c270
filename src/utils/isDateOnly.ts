import { startOfDay } from 'date-fns';

/** True at exactly local midnight, which is how an import stores a date that has no time. */
export function isDateOnly(instant: Date | number): boolean {
  return startOfDay(instant).getTime() === Number(instant);
}
