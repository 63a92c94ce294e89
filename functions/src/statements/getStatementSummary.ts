import type { LedgerEntryKind } from '@skaftin/domain/ledger';
import { defineQuery } from '../calls/defineQuery';
import { requireMonthPeriod } from '../reports/monthPeriod';
import { readEntryTotals, readOpeningBalanceCents } from './statementReads';

export const getStatementSummary = defineQuery({
  name: 'getStatementSummary',
  roles: ['merchant'],
  async run(call) {
    const period = { walletId: call.callerId, ...requireMonthPeriod(call) };
    const readTotals = (kinds: LedgerEntryKind[]) => readEntryTotals(call.db, period, kinds);
    const [openingCents, payments, refunds, withdrawals] = await Promise.all([
      readOpeningBalanceCents(call.db, period),
      readTotals(['payment']),
      readTotals(['refund']),
      readTotals(['withdrawal', 'withdrawal_reversal']),
    ]);
    return {
      openingCents,
      paymentCount: payments.entryCount,
      paymentCents: payments.sumCents,
      refundCents: refunds.sumCents,
      withdrawalCents: withdrawals.sumCents,
      closingCents: openingCents + payments.sumCents + refunds.sumCents + withdrawals.sumCents,
    };
  },
});
