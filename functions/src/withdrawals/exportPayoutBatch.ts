import { RefusalError } from '@skaftin/domain/refusals';
import type { Withdrawal } from '@skaftin/domain/withdrawals';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { defineQuery } from '../calls/defineQuery';
import { formatCsv, formatCsvAmount, type CsvCell } from '../formatCsv';
import type { PayoutProvider } from './payoutProvider';
import { readPayoutBatch } from './payoutReads';

const HEADER_ROW = [
  'Shop',
  'Account holder',
  'Bank',
  'Branch code',
  'Account number',
  'Amount',
  'Withdrawal ID',
];

/** Not a mutation, because an idempotency record would store the full account numbers. */
export const exportPayoutBatch = defineQuery({
  name: 'exportPayoutBatch',
  roles: ['admin'],
  async run(call) {
    const { db, payoutProvider, request } = call;
    const { batch, withdrawals } = await readPayoutBatch(db, request.batchId);
    const unpaidWithdrawals = withdrawals.filter(({ status }) => status === 'processing');
    if (unpaidWithdrawals.length === 0) {
      throw new RefusalError('batch_settled', `batchId ${batch.id} has no processing withdrawal`);
    }

    const rows = await Promise.all(
      unpaidWithdrawals.map((withdrawal) => createPayoutRow(payoutProvider, withdrawal)),
    );
    // Each export discloses account numbers, so each is audited.
    await db.firestore.runTransaction(async (transaction) =>
      recordAuditEvent(
        { ...call, transaction },
        { category: 'payout', summary: `Exported payout batch ${batch.sequenceNumber}` },
      ),
    );
    return {
      fileName: `skaftin-payout-batch-${batch.sequenceNumber}.csv`,
      csv: await formatCsv([HEADER_ROW, ...rows]),
    };
  },
});

/** A bank imports the file, so numbers are plain digits, without a spreadsheet's `="…"` wrapper. */
async function createPayoutRow(
  payoutProvider: PayoutProvider,
  { id, shopName, amountCents, bankAccount }: Withdrawal,
): Promise<CsvCell[]> {
  const { holder, bank, branchCode, providerBeneficiaryId } = bankAccount;
  const accountNumber = await payoutProvider.getAccountNumber(providerBeneficiaryId);
  return [shopName, holder, bank, branchCode, accountNumber, formatCsvAmount(amountCents), id];
}
