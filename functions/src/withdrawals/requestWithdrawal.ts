import { RefusalError } from '@skaftin/domain/refusals';
import { MIN_WITHDRAWAL_CENTS } from '@skaftin/domain/withdrawals';
import { logger } from 'firebase-functions/logger';
import { defineMutation } from '../calls/defineMutation';
import type { Handler } from '../calls/handler';
import { getWalletReference, requireWallet } from '../ledger/ledgerReads';
import { debitWallet } from '../ledger/posting';
import { submitWithdrawal } from './submitWithdrawal';

const createWithdrawal = defineMutation({
  name: 'requestWithdrawal',
  roles: ['merchant'],
  getReferences: ({ db, callerId }) => ({
    wallet: getWalletReference(db, callerId),
    bankAccount: db.bankAccounts.doc(callerId),
  }),
  apply(mutation, { wallet, bankAccount }) {
    const { db, transaction, caller, now } = mutation;
    const { amountCents } = mutation.request;
    if (amountCents < MIN_WITHDRAWAL_CENTS) {
      throw new RefusalError(
        'below_minimum_withdrawal',
        `amountCents must be at least ${MIN_WITHDRAWAL_CENTS}, received ${amountCents}`,
      );
    }
    if (!bankAccount) {
      throw new RefusalError('no_bank_account', 'the caller has no bankAccounts document');
    }

    const reference = db.withdrawals.doc();
    const balanceCents = debitWallet(mutation, requireWallet(wallet), {
      kind: 'withdrawal',
      amountCents,
      refId: reference.id,
    });
    transaction.create(reference, {
      id: reference.id,
      merchantId: caller.id,
      shopName: caller.shopName ?? caller.registeredName,
      amountCents,
      status: 'requested',
      bankAccount,
      batchId: null,
      providerRef: null,
      failureReason: null,
      createdAt: now,
      settledAt: null,
    });
    return { withdrawalId: reference.id, amountCents, balanceCents };
  },
});

export const requestWithdrawal: Handler<'requestWithdrawal'> = async (
  dependencies,
  identity,
  data,
) => {
  const receipt = await createWithdrawal(dependencies, identity, data);
  try {
    await submitWithdrawal(dependencies, receipt.withdrawalId);
  } catch (error) {
    // The debit is committed, so the call succeeds and `resubmitWithdrawals` submits it again.
    logger.warn(`submission of withdrawalId ${receipt.withdrawalId} has no outcome`, error);
  }
  return receipt;
};
