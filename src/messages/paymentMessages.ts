import type { PaymentRefusalCode } from '@skaftin/domain/callables/payments';
import type { Payment } from '@skaftin/domain/payments';
import type { RefusalMessages } from './refusalMessage';

export const paymentMessages: RefusalMessages<PaymentRefusalCode> = {
  unknown_merchant: "We don't know this shop code. Ask the shop for its current one.",
  merchant_inactive: "This shop can't take Skaftin payments right now.",
  charge_already_pending: 'This student still has a charge from you waiting for approval.',
};

export const STUDENT_CODE_MESSAGE =
  "That's a student's entry code. Scan the shop code at the till.";
export const UNRELATED_CODE_MESSAGE = "That isn't a Skaftin shop code. Look for one at the till.";
export const NO_DEBIT_MESSAGE = 'Nothing was taken from your wallet.';

export interface OutcomeText {
  title: string;
  message?: string;
}

export function getUnknownPaymentText(shopName: string): OutcomeText {
  return {
    title: 'Payment not confirmed yet',
    message: `It may have reached ${shopName}. Retrying is safe: you won't pay twice.`,
  };
}

/** `payment` is no longer pending. */
export function getStudentOutcomeText({ status, declineReason, shopName }: Payment): OutcomeText {
  if (status === 'approved') return { title: `Paid to ${shopName}` };
  if (status === 'cancelled') {
    return { title: `${shopName} cancelled this charge`, message: NO_DEBIT_MESSAGE };
  }
  if (status === 'expired') {
    return {
      title: 'Charge expired',
      message: `${NO_DEBIT_MESSAGE} Ask ${shopName} to charge you again.`,
    };
  }
  if (declineReason === 'insufficient_funds') {
    return {
      title: 'Charge declined',
      message: `You don't have enough to pay ${shopName}. ${NO_DEBIT_MESSAGE}`,
    };
  }
  return { title: 'You declined this charge', message: NO_DEBIT_MESSAGE };
}

/** `payment` is no longer pending. */
export function getMerchantOutcomeText({
  status,
  declineReason,
  studentName,
}: Payment): OutcomeText {
  if (status === 'approved') return { title: `Paid by ${studentName ?? 'the student'}` };
  const name = studentName ?? 'The student';
  if (status === 'cancelled') return { title: 'Charge cancelled', message: `${name} hasn't paid.` };
  if (status === 'expired') {
    return { title: 'Charge expired', message: `${name} didn't approve it in time.` };
  }
  const reason =
    declineReason === 'insufficient_funds'
      ? "doesn't have enough in their wallet"
      : 'chose not to pay';
  return { title: 'Charge declined', message: `${name} ${reason}.` };
}
