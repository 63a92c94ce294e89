import type { CallableRequest } from '@skaftin/domain/callables';
import { RefusalError } from '@skaftin/domain/refusals';
import { requireRecentSignIn } from '../calls/authorisation';
import type { Call } from '../calls/call';
import { runMutation } from '../calls/defineMutation';
import { defineQuery } from '../calls/defineQuery';
import { getIdempotencyReference, replayResponse } from '../calls/idempotency';
import { readDocuments } from '../database/readDocuments';

/**
 * The provider call is a side effect, so it precedes the transaction. The checks run before it, so
 * that a refusal or a replay never reaches the provider, and again inside the transaction.
 */
export const saveBankAccount = defineQuery({
  name: 'saveBankAccount',
  roles: ['merchant'],
  async run(call) {
    const { db, callerId, identity, payoutProvider, request } = call;
    const { idempotencyKey, ...details } = request;
    const { idempotencyRecord, currentAccount } = await readDocuments(call, {
      idempotencyRecord: getIdempotencyReference(call, 'saveBankAccount', idempotencyKey),
      currentAccount: db.bankAccounts.doc(callerId),
    });
    if (idempotencyRecord) return replayResponse(idempotencyRecord, request);
    if (currentAccount) requireRecentSignIn(identity);

    const beneficiaryId = await payoutProvider.registerBeneficiary(callerId, details);
    try {
      return await storeBankAccount(call, beneficiaryId);
    } catch (error) {
      // The account was deleted during the provider call, which its clean-up may have preceded.
      if (error instanceof RefusalError && error.code === 'not_registered') {
        await payoutProvider.removeBeneficiaries(callerId);
      }
      throw error;
    }
  },
});

function storeBankAccount(
  call: Call<CallableRequest<'saveBankAccount'>>,
  providerBeneficiaryId: string,
) {
  return runMutation(call, {
    name: 'saveBankAccount',
    roles: ['merchant'],
    getReferences: ({ db, callerId }) => ({ currentAccount: db.bankAccounts.doc(callerId) }),
    apply({ db, transaction, callerId, identity, request }, { currentAccount }) {
      if (currentAccount) requireRecentSignIn(identity);
      const accountLast4 = request.accountNumber.slice(-4);
      transaction.set(db.bankAccounts.doc(callerId), {
        merchantId: callerId,
        holder: request.holder,
        bank: request.bank,
        branchCode: request.branchCode,
        accountLast4,
        providerBeneficiaryId,
      });
      return { accountLast4, providerBeneficiaryId };
    },
    getSubjectId: () => call.callerId,
  });
}
