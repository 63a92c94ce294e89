import type {
  ClosedRange,
  DiningPlan,
  MealWindow,
  Residence,
  Settings,
} from '@skaftin/domain/campus';
import { formatDate } from '@skaftin/domain/campusTime';
import { formatAmount } from '@skaftin/domain/money';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { Mutation } from '../calls/defineMutation';

const VALUE_FORMATTERS: Record<string, (settings: Settings) => string> = {
  'the voucher value': (settings) => formatAmount(settings.voucherValueCents),
  'the cut-off': (settings) => settings.cutoffTime,
  '“Entry by student card”': (settings) => formatFlag(settings.isCardAdmissionEnabled),
  '“Voucher replaces lunch”': (settings) => formatFlag(settings.voucherReplacesLunch),
  '“Month-end expiry”': (settings) => formatFlag(settings.monthEndExpiryEnabledAt !== null),
};

export function auditSettingsChanges(
  mutation: Mutation,
  oldSettings: Settings,
  newSettings: Settings,
): void {
  for (const [subject, formatValue] of Object.entries(VALUE_FORMATTERS)) {
    auditChange(mutation, subject, formatValue(oldSettings), formatValue(newSettings));
  }

  const oldRanges = oldSettings.closedRanges.map(formatClosedRange);
  const newRanges = newSettings.closedRanges.map(formatClosedRange);
  for (const range of oldRanges) {
    if (!newRanges.includes(range)) auditChange(mutation, 'closed dates', range, null);
  }
  for (const range of newRanges) {
    if (!oldRanges.includes(range)) auditChange(mutation, 'closed dates', null, range);
  }
}

export function auditMealWindowChange(
  mutation: Mutation,
  oldWindow: MealWindow | null,
  newWindow: MealWindow,
): void {
  const oldValue = oldWindow && formatMealWindow(oldWindow);
  auditChange(mutation, `${newWindow.meal} times`, oldValue, formatMealWindow(newWindow));
}

export function auditDiningPlanChange(
  mutation: Mutation,
  oldPlan: DiningPlan | null,
  newPlan: DiningPlan | null,
): void {
  const oldValue = oldPlan && formatDiningPlan(oldPlan);
  auditChange(mutation, 'a dining plan', oldValue, newPlan && formatDiningPlan(newPlan));
}

export function auditResidenceChange(
  mutation: Mutation,
  oldResidence: Residence | null,
  newResidence: Residence | null,
): void {
  auditChange(mutation, 'a residence', oldResidence?.name ?? null, newResidence?.name ?? null);
}

/** `oldValue` is `null` for an addition, and `newValue` for a deletion. */
function auditChange(
  mutation: Mutation,
  subject: string,
  oldValue: string | null,
  newValue: string | null,
): void {
  if (oldValue === newValue) return;
  recordAuditEvent(mutation, {
    category: 'settings',
    summary: formatChange(subject, oldValue, newValue),
  });
}

function formatChange(subject: string, oldValue: string | null, newValue: string | null): string {
  if (oldValue === null) return `Added ${subject}: ${newValue}`;
  if (newValue === null) return `Deleted ${subject}: ${oldValue}`;
  return `Changed ${subject} from ${oldValue} to ${newValue}`;
}

function formatFlag(isEnabled: boolean): string {
  return isEnabled ? 'on' : 'off';
}

function formatClosedRange({ name, startDate, endDate }: ClosedRange): string {
  return `${name} (${formatDate(startDate, 'd MMM yyyy')} to ${formatDate(endDate, 'd MMM yyyy')})`;
}

function formatMealWindow({ start, end, weekend }: MealWindow): string {
  return `${start}–${end}${weekend ? ` (weekends ${weekend.start}–${weekend.end})` : ''}`;
}

function formatDiningPlan({
  name,
  meals,
  lunchVoucherEligible,
  isWeekdayOnly,
}: DiningPlan): string {
  const days = isWeekdayOnly ? 'weekdays only' : 'every day';
  const vouchers = lunchVoucherEligible ? 'lunch vouchers' : 'no lunch vouchers';
  return `${name} (${meals.join(', ')}; ${days}; ${vouchers})`;
}
