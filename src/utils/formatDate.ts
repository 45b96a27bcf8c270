import { differenceInCalendarDays, format, isThisYear, isToday, isYesterday } from 'date-fns';

import { isDateOnly } from '@/utils/isDateOnly';

const MAX_RELATIVE_DAY_COUNT = 13;

type Instant = Date | number;

/** Example: `31 Mar 2027`. */
export function formatDate(instant: Instant): string {
  return format(instant, 'd MMM yyyy');
}

/** Examples: `Today`, `2 Jan`, `26 Dec 2026`. */
export function formatDay(instant: Instant): string {
  if (isToday(instant)) return 'Today';
  if (isYesterday(instant)) return 'Yesterday';
  return isThisYear(instant) ? format(instant, 'd MMM') : formatDate(instant);
}

/** Example: `Today, 9:12`. */
export function formatDateTime(instant: Instant): string {
  if (isDateOnly(instant)) return formatDay(instant);
  return `${formatDay(instant)}, ${format(instant, 'H:mm')}`;
}

/** For use inside a sentence. Examples: `today`, `3 days ago`, `on 2 Jan`. */
export function formatRelativeDay(instant: Instant): string {
  const dayCount = differenceInCalendarDays(Date.now(), instant);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return dayCount > 1 && dayCount <= MAX_RELATIVE_DAY_COUNT
    ? `${dayCount} days ago`
    : `on ${formatDay(instant)}`;
}
