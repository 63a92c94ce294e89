import type { Model } from './state';

export const DAY_MS = 86_400_000;
/** Africa/Johannesburg has no daylight saving time. */
const UTC_OFFSET_MS = 7_200_000;

export function getDate(timestamp: number): string {
  return new Date(timestamp + UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function getMonth(timestamp: number): string {
  return getDate(timestamp).slice(0, 7);
}

export function getMonthPeriod(month: string) {
  const startsAt = Date.parse(`${month}-01`) - UTC_OFFSET_MS;
  const nextMonth = getMonth(startsAt + 31 * DAY_MS);
  return { startsAt, endsAt: Date.parse(`${nextMonth}-01`) - UTC_OFFSET_MS };
}

/** Returns the timestamp of `time` (`HH:mm`) on the model's current date. */
export function getTimestampToday({ now }: Model, time: string): number {
  return Date.parse(`${getDate(now)}T${time}Z`) - UTC_OFFSET_MS;
}

export function isWeekend({ now }: Model): boolean {
  return [0, 6].includes(new Date(now + UTC_OFFSET_MS).getUTCDay());
}

export function isClosed({ now, closedRanges }: Model): boolean {
  const date = getDate(now);
  return closedRanges.some(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

export function hasReachedTime(model: Model, time: string): boolean {
  return model.now >= getTimestampToday(model, time);
}

export function getWindowsToday(model: Model) {
  return model.mealWindows.map((window) =>
    isWeekend(model) ? { ...window, ...window.weekend } : window,
  );
}

export function findOpenMeal(model: Model): string | undefined {
  return getWindowsToday(model).find(
    ({ start, end }) => hasReachedTime(model, start) && !hasReachedTime(model, end),
  )?.meal;
}
