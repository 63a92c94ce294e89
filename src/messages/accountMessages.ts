import type { AccountRefusalCode } from '@skaftin/domain/callables/accounts';
import { formatAmount } from '@skaftin/domain/money';
import type { RefusalMessages } from './refusalMessage';

export const accountMessages: RefusalMessages<AccountRefusalCode> = {
  invalid_credentials: "Those details don't match an account. Check them and try again.",
  wrong_password: "That password isn't right.",
  email_in_use: 'That email already has an account. Sign in, or reset its password.',
  invalid_email: "That email address isn't valid.",
  weak_password: 'Choose a longer password that is harder to guess.',
  login_disabled: "This account can't sign in. Contact the residence office.",
  session_expired: "You've been signed out. Sign in again.",
  too_many_requests: 'Too many tries. Wait a few minutes, then try again.',
  too_many_attempts:
    'Too many tries with this student number. Sign in with your email, or wait 15 minutes.',
  account_not_pending: "This account isn't waiting for activation.",
  account_deleted: 'This account was deleted. Choose Start again to create a new one.',
  last_admin: "You're the only admin. Another admin must be added before you can leave.",
  balance_changed: ({ balanceCents = 0 }) =>
    `Your wallet now holds ${formatAmount(balanceCents)}. Check that before you delete your account.`,
  balance_withdrawable: ({ balanceCents = 0 }) =>
    `Withdraw the ${formatAmount(balanceCents)} in your wallet first.`,
  withdrawal_in_progress:
    'A withdrawal is still on its way to your bank. Try again once it is paid.',
};
