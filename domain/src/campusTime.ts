import { format } from 'date-fns/format';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

/** Milliseconds since the Unix epoch. */
export type EpochMs = number;
/** `yyyy-MM-dd` in the university's timezone. String order equals chronological order. */
export type CampusDate = string;
/** `HH:mm` in the university's timezone. String order equals chronological order. */
export type CampusTime = string;
/** `yyyy-MM` in the university's timezone. */
export type CampusMonth = string;

export interface CampusDateTime {
  date: CampusDate;
  time: CampusTime;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getCampusDateTime(timestamp: EpochMs, timezone: string): CampusDateTime {
  const text = formatInTimezone(timestamp, timezone, 'yyyy-MM-dd HH:mm');
  return { date: text.slice(0, 10), time: text.slice(11) };
}

export function getTimestamp({ date, time }: CampusDateTime, timezone: string): EpochMs {
  return fromZonedTime(`${date}T${time}`, timezone).getTime();
}

// Calendar arithmetic runs in UTC, where every day has 24 hours, whatever the device's timezone.

export function addDays(date: CampusDate, dayCount: number): CampusDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function isWeekend(date: CampusDate): boolean {
  const weekdayIndex = new Date(date).getUTCDay();
  return weekdayIndex === 0 || weekdayIndex === 6;
}

export function getMonth(date: CampusDate): CampusMonth {
  return date.slice(0, 7);
}

export function getFirstDate(month: CampusMonth): CampusDate {
  return `${month}-01`;
}

export function getMonthStart(month: CampusMonth, timezone: string): EpochMs {
  return getTimestamp({ date: getFirstDate(month), time: '00:00' }, timezone);
}

export function getLastDate(month: CampusMonth): CampusDate {
  return addDays(getFirstDate(addMonths(month, 1)), -1);
}

export function addMonths(month: CampusMonth, monthCount: number): CampusMonth {
  const firstDay = new Date(getFirstDate(month));
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** Formats `date` with a date-fns `pattern`, such as `EEEE d MMMM`. */
export function formatDate(date: CampusDate, pattern: string): string {
  return formatInTimezone(Date.parse(date), 'UTC', pattern);
}

/** Returns `Today`, `Yesterday`, `Mon 15 Feb`, or `15 Feb 2026` for another year than `today`'s. */
export function formatRelativeDate(date: CampusDate, today: CampusDate): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? 'EEE d MMM' : 'd MMM yyyy');
}

/** Formats `timestamp` as `16 Feb, 12:41`. */
export function formatTimestamp(timestamp: EpochMs, timezone: string): string {
  return formatInTimezone(timestamp, timezone, 'd MMM, HH:mm');
}

// date-fns-tz has this function too, but its version puts all of date-fns in the app's bundle.
function formatInTimezone(timestamp: EpochMs, timezone: string, pattern: string): string {
  return format(toZonedTime(timestamp, timezone), pattern);
}
