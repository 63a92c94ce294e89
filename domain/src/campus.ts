import {
  addDays,
  isWeekend,
  type CampusDate,
  type CampusDateTime,
  type CampusTime,
  type EpochMs,
} from './campusTime';

const DATA_FORMAT_VERSION = 1;
export const SETTINGS_DOCUMENT_ID = 'campus';
export const MAX_DINING_PLAN_COUNT = 30;
export const MAX_RESIDENCE_COUNT = 200;
export const MAX_CLOSED_RANGE_COUNT = 50;
export const MIN_VOUCHER_VALUE_CENTS = 100;
export const MAX_VOUCHER_VALUE_CENTS = 50_000;

export const MEALS = ['breakfast', 'lunch', 'dinner'] as const;
export type Meal = (typeof MEALS)[number];

/** A range without vouchers or admissions. It includes both `startDate` and `endDate`. */
export interface ClosedRange {
  name: string;
  startDate: CampusDate;
  endDate: CampusDate;
}

export interface Settings {
  formatVersion: number;
  /** An IANA name, fixed at set-up. */
  timezone: string;
  voucherValueCents: number;
  cutoffTime: CampusTime;
  closedRanges: ClosedRange[];
  isCardAdmissionEnabled: boolean;
  voucherReplacesLunch: boolean;
  /** When month-end expiry was enabled, or `null` while it is off. Earlier month ends are exempt. */
  monthEndExpiryEnabledAt: EpochMs | null;
}

/** Includes `start` and excludes `end`. */
export interface TimeRange {
  start: CampusTime;
  end: CampusTime;
}

/** Stored under its `meal` as the document id. */
export interface MealWindow extends TimeRange {
  meal: Meal;
  /** Replaces `start` and `end` on Saturdays and Sundays. */
  weekend: TimeRange | null;
}

interface MealOverlap {
  meal: Meal;
  range: TimeRange;
  isOnWeekend: boolean;
}

export interface DiningPlan {
  id: string;
  name: string;
  meals: Meal[];
  lunchVoucherEligible: boolean;
  isWeekdayOnly: boolean;
}

export interface Residence {
  id: string;
  name: string;
}

export const DEFAULT_SETTINGS: Omit<Settings, 'timezone'> = {
  formatVersion: DATA_FORMAT_VERSION,
  voucherValueCents: 4500,
  cutoffTime: '10:00',
  closedRanges: [],
  isCardAdmissionEnabled: false,
  voucherReplacesLunch: false,
  monthEndExpiryEnabledAt: null,
};

export const DEFAULT_MEAL_WINDOWS: MealWindow[] = [
  { meal: 'breakfast', start: '07:00', end: '08:30', weekend: null },
  { meal: 'lunch', start: '12:00', end: '14:00', weekend: null },
  { meal: 'dinner', start: '17:30', end: '20:00', weekend: null },
];

export function getTimeRange(window: MealWindow, date: CampusDate): TimeRange {
  return isWeekend(date) ? getWeekendRange(window) : window;
}

export function isWindowOpen(window: MealWindow, { date, time }: CampusDateTime): boolean {
  const { start, end } = getTimeRange(window, date);
  return start <= time && time < end;
}

export function getWeekendRange(window: MealWindow): TimeRange {
  return window.weekend ?? window;
}

/** Returns the first other meal whose times overlap those of `window`, weekdays before weekends. */
export function findMealOverlap(window: MealWindow, windows: MealWindow[]): MealOverlap | null {
  const otherWindows = windows.filter(({ meal }) => meal !== window.meal);
  const candidates = [
    ...otherWindows.map((other) => ({ meal: other.meal, range: other, isOnWeekend: false })),
    ...otherWindows.map((other) => ({
      meal: other.meal,
      range: getWeekendRange(other),
      isOnWeekend: true,
    })),
  ];
  const overlap = candidates.find(({ range, isOnWeekend }) => {
    const { start, end } = isOnWeekend ? getWeekendRange(window) : window;
    return start < range.end && range.start < end;
  });
  return overlap ?? null;
}

export function includesMeal(plan: DiningPlan | null, meal: Meal, date: CampusDate): boolean {
  if (plan === null || (plan.isWeekdayOnly && isWeekend(date))) return false;
  return plan.meals.includes(meal);
}

export function findClosedRange(settings: Settings, date: CampusDate): ClosedRange | undefined {
  return settings.closedRanges.find((range) => range.startDate <= date && date <= range.endDate);
}

/** Returns the first date on or after `date` that is in no closed range. */
export function getNextOpenDate(settings: Settings, date: CampusDate): CampusDate {
  const range = findClosedRange(settings, date);
  return range ? getNextOpenDate(settings, addDays(range.endDate, 1)) : date;
}

/** Dining plan or residence names with the same normalised form count as the same name. */
export function normaliseName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').replaceAll('’', "'").toLowerCase();
}
