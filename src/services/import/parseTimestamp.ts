/** Parses dates with regular expressions: date-fns `parse` is too slow to try on every row. */
import { millisecondsInMinute } from 'date-fns/constants';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface Timestamp {
  timestampMs: number;
  utcOffsetMinutes: number;
  /** True if the text had no offset, so the device's time zone was applied. */
  isLocalTime: boolean;
}

type DateParts = [year: number, monthIndex: number, day: number];
type TimeParts = [hours: number, minutes: number, seconds: number, milliseconds: number];

const MAX_TEXT_LENGTH = 80;
const MIN_YEAR = 1700;
const MAX_YEAR = 2200;
/** As in POSIX `strptime`, 69 to 99 are in the 1900s. */
const TWO_DIGIT_YEAR_PIVOT = 69;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const ORDINAL_SUFFIX_PATTERN = /(\d)(?:st|nd|rd|th)\b/;
const COMPACT_TIME_PATTERN = /^(\d{8}t\d\d)(\d\d)(\d\d)/;
const TIME_START_PATTERN = /(?:t|,? (?:at )?)(?=\d\d?:\d\d)/;
const TIME_PATTERN = /^(\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)? ?(?:([ap])\.?m\.?)? ?(.*)$/;
const OFFSET_PATTERN = /^(?:z|utc|gmt)?(?:([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/;

const YEAR_FIRST_PATTERN = /^(\d{4})[-/. ](\d\d?|[a-z]{3,9})[-/. ](\d\d?)$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const DAY_THEN_NAME_PATTERN = /^(\d\d?)[-/. ]{0,2}([a-z]{3,9})[-/., ]{0,3}(\d{4}|\d\d)$/;
const NAME_THEN_DAY_PATTERN = /^([a-z]{3,9})[-/. ]{1,2}(\d\d?)[-/, ]{1,2}(\d{4}|\d\d)$/;
/** `24-05-14` is excluded, because its year could be first or last. */
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)(?:[-/.] ?(\d{4})|[/.](\d\d))$/;

/** Returns null unless `text` is a date that exists. `order` applies only to forms like 1/2/2024. */
export function parseTimestamp(text: string, order: DateOrder): Timestamp | null {
  if (text.length > MAX_TEXT_LENGTH) return null;

  const [dateText = '', timeText = '0:00', ...remainder] =
    normalizeText(text).split(TIME_START_PATTERN);
  const date = parseDate(dateText, order);
  const time = parseTime(timeText);
  if (!date || !time || remainder.length > 0) return null;

  if (time.offsetText === '') {
    const localDate = new Date(...date, ...time.parts);
    const utcOffsetMinutes = 0 - localDate.getTimezoneOffset();
    return { timestampMs: localDate.getTime(), utcOffsetMinutes, isLocalTime: true };
  }

  const utcOffsetMinutes = parseUtcOffset(time.offsetText);
  if (utcOffsetMinutes === null) return null;

  const timestampMs = Date.UTC(...date, ...time.parts) - utcOffsetMinutes * millisecondsInMinute;
  return { timestampMs, utcOffsetMinutes, isLocalTime: false };
}

export function isTimeOfDay(text: string): boolean {
  return parseTime(text.toLowerCase()) !== null;
}

/** Joins a date column and a time column. The time replaces any time in `dateText`. */
export function combineDateAndTime(dateText: string, timeText: string): string {
  return `${dateText.replace(/[T\s]\d\d?:\d\d.*$/i, '')} ${timeText}`;
}

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '$1')
    .replace(COMPACT_TIME_PATTERN, '$1:$2:$3');
}

function parseDate(text: string, order: DateOrder): DateParts | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text);
  if (yearFirst) return buildDateParts(yearFirst[1], yearFirst[2], yearFirst[3]);

  const dayThenName = DAY_THEN_NAME_PATTERN.exec(text);
  if (dayThenName) return buildDateParts(dayThenName[3], dayThenName[2], dayThenName[1]);

  const nameThenDay = NAME_THEN_DAY_PATTERN.exec(text);
  if (nameThenDay) return buildDateParts(nameThenDay[3], nameThenDay[1], nameThenDay[2]);

  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (!yearLast) return null;

  const [, first, second, fullYear, shortYear] = yearLast;
  return order === 'dayFirst'
    ? buildDateParts(fullYear ?? shortYear, second, first)
    : buildDateParts(fullYear ?? shortYear, first, second);
}

function buildDateParts(yearText = '', monthText = '', dayText = ''): DateParts | null {
  const year = parseYear(yearText);
  const monthIndex = /\d/.test(monthText)
    ? Number(monthText) - 1
    : MONTH_NAMES.findIndex((name) => name.startsWith(monthText));
  const parts: DateParts = [year, monthIndex, Number(dayText)];

  const isExistingDay = new Date(Date.UTC(...parts)).getUTCMonth() === monthIndex;
  return isExistingDay && year >= MIN_YEAR && year <= MAX_YEAR ? parts : null;
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length > 2) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function parseTime(text: string): { parts: TimeParts; offsetText: string } | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;

  const [, hourText, minutes, seconds = '0', fraction = '0', meridiem, offsetText = ''] = match;
  const clockHours = Number(hourText);
  if (clockHours > (meridiem ? 12 : 23)) return null;

  const afternoonHours = meridiem === 'p' ? 12 : 0;
  const hours = meridiem ? (clockHours % 12) + afternoonHours : clockHours;
  const milliseconds = Number(fraction.padEnd(3, '0').slice(0, 3));
  return { parts: [hours, Number(minutes), Number(seconds), milliseconds], offsetText };
}

function parseUtcOffset(text: string): number | null {
  const match = OFFSET_PATTERN.exec(text);
  if (!match) return null;

  const [, sign, hours = '0', minutes = '0'] = match;
  const magnitude = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - magnitude : magnitude;
}
