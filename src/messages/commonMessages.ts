import { formatAmount } from '@skaftin/domain/money';
import type { CommonRefusalCode } from '@skaftin/domain/refusals';
import type { RefusalMessages } from './refusalMessage';

export const NO_CONNECTION_MESSAGE = 'No connection, try again';
export const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

export function formatInsufficientFunds(balanceCents: number): string {
  if (balanceCents === 0) return 'Your wallet is empty.';
  return `You only have ${formatAmount(balanceCents)} in your wallet.`;
}

export const commonMessages: RefusalMessages<CommonRefusalCode> = {
  unauthenticated: NO_CONNECTION_MESSAGE,
  email_unverified: 'Verify your email address first.',
  not_registered: 'Finish creating your account first.',
  account_inactive: "Your account isn't active. Contact the residence office.",
  wrong_role: "Your account can't do that.",
  recent_sign_in_required: 'Enter your password again to continue.',
  invalid_request: "Some of that isn't valid. Check it and try again.",
  not_found: "We couldn't find that. It may have been removed.",
  campus_not_configured: "Your university hasn't finished setting up Skaftin.",
  idempotency_key_reused: UNEXPECTED_ERROR_MESSAGE,
  idempotency_key_voided: "That payment didn't go through. Nothing was taken from your wallet.",
  insufficient_funds: ({ balanceCents = 0 }) => formatInsufficientFunds(balanceCents),
  unknown_code: "That isn't a student's entry code.",
  expired_code: 'That entry code has expired. Ask the student to open it again.',
  unknown_card: "We don't know this card. Try the student number instead.",
  revoked_card: 'This card was replaced and no longer works.',
  unknown_student_number: 'No student has that number. Check it and try again.',
  student_not_registered: "This student hasn't registered on Skaftin yet.",
  student_inactive: "This student's account is suspended. Send them to the residence office.",
};
