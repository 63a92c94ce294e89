import type { CallableRequest } from '@skaftin/domain/callables';
import {
  findMealOverlap,
  MAX_CLOSED_RANGE_COUNT,
  type ClosedRange,
  type MealWindow,
  type Settings,
} from '@skaftin/domain/campus';
import type { EpochMs } from '@skaftin/domain/campusTime';
import { RefusalError } from '@skaftin/domain/refusals';
import { defineMutation, type Mutation } from '../calls/defineMutation';
import { requireSettings } from './campusConfiguration';
import { auditMealWindowChange, auditSettingsChanges } from './settingsAudit';

type SettingsRequest = CallableRequest<'updateSettings'>;

export const updateSettings = defineMutation({
  name: 'updateSettings',
  roles: ['admin'],
  getReferences: ({ db }) => ({
    settings: db.settings,
    breakfast: db.mealWindows.doc('breakfast'),
    lunch: db.mealWindows.doc('lunch'),
    dinner: db.mealWindows.doc('dinner'),
  }),
  apply(mutation, { settings, breakfast, lunch, dinner }) {
    const { db, transaction, request, now } = mutation;
    const oldSettings = requireSettings(settings);
    const newSettings = applyChanges(oldSettings, request, now);
    transaction.set(db.settings, newSettings);
    auditSettingsChanges(mutation, oldSettings, newSettings);

    if (request.mealWindow) {
      const windows = [breakfast, lunch, dinner].filter((window) => window !== null);
      saveMealWindow(mutation, request.mealWindow, windows);
    }
    return {};
  },
});

function applyChanges(settings: Settings, request: SettingsRequest, now: EpochMs): Settings {
  const { monthEndExpiryEnabledAt } = settings;
  const isExpiryEnabled = request.isMonthEndExpiryEnabled ?? monthEndExpiryEnabledAt !== null;
  return {
    ...settings,
    voucherValueCents: request.voucherValueCents ?? settings.voucherValueCents,
    cutoffTime: request.cutoffTime ?? settings.cutoffTime,
    closedRanges: applyClosedRangeChanges(settings.closedRanges, request),
    isCardAdmissionEnabled: request.isCardAdmissionEnabled ?? settings.isCardAdmissionEnabled,
    voucherReplacesLunch: request.voucherReplacesLunch ?? settings.voucherReplacesLunch,
    monthEndExpiryEnabledAt: isExpiryEnabled ? (monthEndExpiryEnabledAt ?? now) : null,
  };
}

function applyClosedRangeChanges(
  ranges: ClosedRange[],
  { addedClosedRange: added, removedClosedRange: removed }: SettingsRequest,
): ClosedRange[] {
  const remainingRanges = ranges.filter(
    ({ startDate, endDate }) => startDate !== removed?.startDate || endDate !== removed.endDate,
  );
  if (!added) return remainingRanges;

  if (
    remainingRanges.some(
      (range) => range.startDate <= added.endDate && added.startDate <= range.endDate,
    )
  ) {
    throw new RefusalError('closed_ranges_overlap', 'addedClosedRange overlaps a stored range');
  }
  if (remainingRanges.length >= MAX_CLOSED_RANGE_COUNT) {
    throw new RefusalError(
      'too_many_closed_ranges',
      `closedRanges is limited to ${MAX_CLOSED_RANGE_COUNT} ranges`,
    );
  }
  return [...remainingRanges, added].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
}

function saveMealWindow(mutation: Mutation, window: MealWindow, windows: MealWindow[]): void {
  const overlap = findMealOverlap(window, windows);
  if (overlap) {
    throw new RefusalError(
      'meal_windows_overlap',
      `mealWindow for ${window.meal} overlaps ${overlap.meal}`,
    );
  }
  mutation.transaction.set(mutation.db.mealWindows.doc(window.meal), window);
  const oldWindow = windows.find(({ meal }) => meal === window.meal);
  auditMealWindowChange(mutation, oldWindow ?? null, window);
}
