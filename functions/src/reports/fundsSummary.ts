import type { EpochMs } from '@skaftin/domain/campusTime';
import type { FundsSummary } from '@skaftin/domain/reports';
import { IN_PROGRESS_STATUSES } from '@skaftin/domain/withdrawals';
import { AggregateField, type Transaction } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import { readSumCents } from '../database/readSum';
import { queryWallets } from '../ledger/ledgerReads';
import { createLedgerAggregator, type NonPaymentKind } from './ledgerSums';
import type { Period } from './monthPeriod';

/** The kinds that add or remove funds. The other kinds only move funds. */
const SUPPLY_KINDS: NonPaymentKind[] = ['voucher_credit', 'voucher_cancel', 'expiry', 'forfeit'];

interface FundsReader {
  db: Database;
  transaction: Transaction;
  sumEntries: Awaited<ReturnType<typeof createLedgerAggregator>>;
}

/**
 * Reads both sides of the identity at one instant. Movements are summed forwards from the first
 * ledger entry, and holdings backwards from today's wallet and withdrawal documents, so a balance
 * that the ledger does not explain makes the sides differ.
 */
export function readFundsSummary(db: Database, period: Period): Promise<FundsSummary> {
  return db.firestore.runTransaction(
    async (transaction) => {
      const reader = { db, transaction, sumEntries: await createLedgerAggregator(db, transaction) };
      const [openingCents, movements, walletCents, withdrawalsInProgressCents] = await Promise.all([
        readOpeningCents(reader, period.startsAt),
        readMovements(reader, period),
        readWalletCents(reader, period.endsAt),
        readInProgressCents(reader, period.endsAt),
      ]);
      return { openingCents, ...movements, walletCents, withdrawalsInProgressCents };
    },
    { readOnly: true },
  );
}

async function readOpeningCents(reader: FundsReader, timestamp: EpochMs): Promise<number> {
  const earlierPeriod = { startsAt: 0, endsAt: timestamp };
  const [supplyCents, paidOutCents] = await Promise.all([
    reader.sumEntries(earlierPeriod, SUPPLY_KINDS),
    readPaidOutCents(reader, earlierPeriod),
  ]);
  return supplyCents - paidOutCents;
}

async function readMovements(reader: FundsReader, period: Period) {
  const sumKind = async (kind: NonPaymentKind) => Math.abs(await reader.sumEntries(period, [kind]));
  const [issuedCents, cancelledCents, expiredCents, forfeitedCents, paidOutCents] =
    await Promise.all([
      sumKind('voucher_credit'),
      sumKind('voucher_cancel'),
      sumKind('expiry'),
      sumKind('forfeit'),
      readPaidOutCents(reader, period),
    ]);
  return { issuedCents, cancelledCents, expiredCents, forfeitedCents, paidOutCents };
}

/** A payout has no ledger entry: the wallet was debited when the withdrawal was requested. */
function readPaidOutCents({ db, transaction }: FundsReader, period: Period): Promise<number> {
  const query = db.withdrawals
    .where('status', '==', 'paid')
    .where('settledAt', '>=', period.startsAt)
    .where('settledAt', '<', period.endsAt);
  return readSumCents(transaction, query);
}

async function readWalletCents(
  { db, transaction, sumEntries }: FundsReader,
  timestamp: EpochMs,
): Promise<number> {
  const [current, postedSinceCents] = await Promise.all([
    transaction.get(queryWallets(db).aggregate({ sumCents: AggregateField.sum('balanceCents') })),
    sumEntries({ startsAt: timestamp, endsAt: Infinity }),
  ]);
  return current.data().sumCents - postedSinceCents;
}

async function readInProgressCents(
  { db: { withdrawals }, transaction }: FundsReader,
  timestamp: EpochMs,
): Promise<number> {
  const settledWithdrawals = withdrawals.where('status', 'in', ['paid', 'failed']);
  const [currentCents, settledSinceCents, requestedSinceCents] = await Promise.all([
    readSumCents(transaction, withdrawals.where('status', 'in', IN_PROGRESS_STATUSES)),
    readSumCents(transaction, settledWithdrawals.where('settledAt', '>=', timestamp)),
    readSumCents(transaction, withdrawals.where('createdAt', '>=', timestamp)),
  ]);
  return currentCents + settledSinceCents - requestedSinceCents;
}
