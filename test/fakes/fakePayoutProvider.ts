import { randomUUID } from 'node:crypto';
import type { BankDetails } from '@skaftin/domain/banks';
import type { Dependencies } from '@/functions/src/dependencies';
import type {
  Payout,
  PayoutOutcome,
  PayoutProvider,
} from '@/functions/src/withdrawals/payoutProvider';
import { recordPayoutOutcome } from '@/functions/src/withdrawals/settlement';

/** An in-memory bank. It accepts every payout until `submissionResult` is changed. */
export class FakePayoutProvider implements PayoutProvider {
  beneficiaries: { id: string; merchantId: string; accountNumber: string }[] = [];
  /** Every submission, including those that timed out. */
  readonly submissions: Payout[] = [];
  submissionResult: PayoutOutcome | 'timeout' = { status: 'processing' };

  async registerBeneficiary(merchantId: string, { accountNumber }: BankDetails) {
    const existing = this.beneficiaries.find(
      (beneficiary) =>
        beneficiary.merchantId === merchantId && beneficiary.accountNumber === accountNumber,
    );
    if (existing) return existing.id;
    const id = randomUUID();
    this.beneficiaries.push({ id, merchantId, accountNumber });
    return id;
  }

  async getAccountNumber(beneficiaryId: string) {
    const beneficiary = this.beneficiaries.find(({ id }) => id === beneficiaryId);
    if (!beneficiary) throw new Error(`beneficiaryId ${beneficiaryId} is not registered`);
    return beneficiary.accountNumber;
  }

  async removeBeneficiaries(merchantId: string) {
    this.beneficiaries = this.beneficiaries.filter(
      (beneficiary) => beneficiary.merchantId !== merchantId,
    );
  }

  async submitPayout(payout: Payout) {
    this.submissions.push(payout);
    if (this.submissionResult === 'timeout') {
      throw new Error(`submission of withdrawalId ${payout.withdrawalId} timed out`);
    }
    return this.submissionResult;
  }

  markPaid(dependencies: Dependencies, withdrawalId: string, providerRef = 'EFT-1001') {
    return recordPayoutOutcome(dependencies, withdrawalId, { status: 'paid', providerRef });
  }

  markFailed(dependencies: Dependencies, withdrawalId: string, failureReason = 'Account closed') {
    return recordPayoutOutcome(dependencies, withdrawalId, { status: 'failed', failureReason });
  }
}
