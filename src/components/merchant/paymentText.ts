import {
  formatRelativeDate,
  getCampusDateTime,
  MINUTE_MS,
  type EpochMs,
} from '@skaftin/domain/campusTime';
import { formatAmount, formatQuantity } from '@skaftin/domain/money';
import type { DailyRevenue, Payment } from '@skaftin/domain/payments';

export function getStudentLabel({ studentName }: { studentName?: string | null }): string {
  return studentName ?? 'Former student';
}

export function getApprovalTimestamp({ approvedAt, createdAt }: Payment): EpochMs {
  return approvedAt ?? createdAt;
}

/** Until this timestamp, a payment reads "Just now". */
export function getRecencyDeadline(payment: Payment): EpochMs {
  return getApprovalTimestamp(payment) + MINUTE_MS;
}

/** Returns `12:39`, or `Yesterday, 12:39` for another date than `today`. */
export function formatPaymentTime(payment: Payment, today: string, timezone: string): string {
  const { date, time } = getCampusDateTime(getApprovalTimestamp(payment), timezone);
  return date === today ? time : `${formatRelativeDate(date, today)}, ${time}`;
}

export function formatDailyRevenue({
  paymentCount,
  paymentCents,
  refundCents,
}: DailyRevenue): string {
  const paymentText =
    paymentCount === 0
      ? 'No takings yet today'
      : `Today ${formatAmount(paymentCents)} from ${formatQuantity(paymentCount, 'payment')}`;
  return refundCents === 0 ? paymentText : `${paymentText}\n${formatAmount(refundCents)} refunded`;
}
