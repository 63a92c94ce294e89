import type { Role } from './accounts';
import { MIN_WITHDRAWAL_CENTS } from './withdrawals';

/** A merchant may forfeit only a balance that is too small to withdraw. */
export function mustWithdrawBeforeDeletion(role: Role, balanceCents: number): boolean {
  return role === 'merchant' && balanceCents >= MIN_WITHDRAWAL_CENTS;
}
