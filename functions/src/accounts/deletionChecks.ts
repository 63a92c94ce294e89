import type { User } from '@skaftin/domain/accounts';
import { mustWithdrawBeforeDeletion } from '@skaftin/domain/accountDeletion';
import { RefusalError } from '@skaftin/domain/refusals';
import { IN_PROGRESS_STATUSES } from '@skaftin/domain/withdrawals';
import { requireRecentSignIn } from '../calls/authorisation';
import type { Identity } from '../calls/handler';
import type { TransactionContext } from '../database/transactionContext';

interface DeletionRequest {
  identity: Identity;
  user: User;
  balanceCents: number;
  forfeitCents: number;
}

/** Throws the first rule that forbids the deletion. */
export async function assertDeletionAllowed(
  context: TransactionContext,
  { identity, user, balanceCents, forfeitCents }: DeletionRequest,
): Promise<void> {
  if (user.status === 'suspended') {
    throw new RefusalError('account_inactive', 'a suspended account cannot be deleted');
  }
  if (user.status === 'active' && user.emailVerified) requireRecentSignIn(identity);
  if (user.role === 'admin') await assertOtherAdminExists(context);
  if (user.role === 'merchant') await assertNoWithdrawalInProgress(context, user.id);
  if (mustWithdrawBeforeDeletion(user.role, balanceCents)) {
    throw new RefusalError('balance_withdrawable', `balanceCents ${balanceCents} is withdrawable`, {
      balanceCents,
    });
  }
  if (forfeitCents !== balanceCents) {
    throw new RefusalError(
      'balance_changed',
      `forfeitCents must equal balanceCents ${balanceCents}, received ${forfeitCents}`,
      { balanceCents },
    );
  }
}

async function assertOtherAdminExists({ db, transaction }: TransactionContext): Promise<void> {
  const activeAdmins = db.users.where('role', '==', 'admin').where('status', '==', 'active');
  const { size } = await transaction.get(activeAdmins.limit(2));
  if (size < 2) throw new RefusalError('last_admin', 'the caller is the only active admin');
}

async function assertNoWithdrawalInProgress(
  { db, transaction }: TransactionContext,
  merchantId: string,
): Promise<void> {
  const withdrawals = db.withdrawals
    .where('merchantId', '==', merchantId)
    .where('status', 'in', IN_PROGRESS_STATUSES);
  const { empty } = await transaction.get(withdrawals.limit(1));
  if (!empty) throw new RefusalError('withdrawal_in_progress', 'a withdrawal is not yet settled');
}
