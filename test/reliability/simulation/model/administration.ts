import { checkRefusals } from './refusal';
import type { Model } from './state';

export const administrationRules = { updateSettings, suspendAccount, reinstateAccount };

function updateSettings(model: Model, request) {
  const { mealWindow, addedClosedRange, removedClosedRange, isMonthEndExpiryEnabled } = request;
  if (mealWindow) replaceMealWindow(model, mealWindow);
  if (addedClosedRange) addClosedRange(model, addedClosedRange);
  if (removedClosedRange) removeClosedRange(model, removedClosedRange);
  if (isMonthEndExpiryEnabled === true) model.expiryEnabledAt ??= model.now;
  if (isMonthEndExpiryEnabled === false) model.expiryEnabledAt = null;
  for (const name of Object.keys(model.settings)) {
    model.settings[name] = request[name] ?? model.settings[name];
  }
  return {};
}

function replaceMealWindow(model: Model, window): void {
  const isOverlapping = (first, second) => first.start < second.end && second.start < first.end;
  const otherWindows = model.mealWindows.filter(({ meal }) => meal !== window.meal);
  checkRefusals({
    meal_windows_overlap: otherWindows.some(
      (other) =>
        isOverlapping(window, other) ||
        isOverlapping(window.weekend ?? window, other.weekend ?? other),
    ),
  });
  model.mealWindows = [...otherWindows, window];
}

function addClosedRange({ closedRanges }: Model, range): void {
  checkRefusals({
    closed_ranges_overlap: closedRanges.some(
      ({ startDate, endDate }) => startDate <= range.endDate && range.startDate <= endDate,
    ),
  });
  closedRanges.push(range);
}

function removeClosedRange(model: Model, range): void {
  model.closedRanges = model.closedRanges.filter(
    ({ startDate, endDate }) => startDate !== range.startDate || endDate !== range.endDate,
  );
}

function suspendAccount({ suspendedIds }: Model, { callerId, userId }) {
  checkRefusals({
    cannot_suspend_self: userId === callerId,
    account_status_changed: suspendedIds.has(userId),
  });
  suspendedIds.add(userId);
  return {};
}

function reinstateAccount({ suspendedIds }: Model, { userId }) {
  checkRefusals({ account_status_changed: !suspendedIds.has(userId) });
  suspendedIds.delete(userId);
  return {};
}
