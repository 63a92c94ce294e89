import type { LedgerEntry, Wallet } from '@skaftin/domain/ledger';
import { RefusalError } from '@skaftin/domain/refusals';
import { FieldValue } from 'firebase-admin/firestore';
import type { TransactionContext } from '../database/transactionContext';
import { getEntryCollection, getWalletCollection } from './ledgerCollections';

/** `amountCents` is positive for a debit as well as for a credit. */
export type Posting = Omit<LedgerEntry, 'id' | 'walletId' | 'createdAt'>;

export function openWallet(
  { db, transaction }: TransactionContext,
  owner: Pick<Wallet, 'ownerId' | 'ownerRole'>,
): void {
  transaction.create(getWalletCollection(db).doc(owner.ownerId), {
    ...owner,
    balanceCents: 0,
    latestEntry: null,
  });
}

/** Needs no read of the wallet, so concurrent credits to one merchant do not conflict. */
export function creditWallet(
  context: TransactionContext,
  walletId: string,
  posting: Posting,
): void {
  assertPositiveInteger(posting.amountCents);
  postEntry(context, { ...posting, walletId });
}

/**
 * Returns the new balance. `wallet` must have been read in `context.transaction`, which may debit
 * it only once.
 */
export function debitWallet(
  context: TransactionContext,
  wallet: Pick<Wallet, 'ownerId' | 'balanceCents'>,
  posting: Posting,
): number {
  const { amountCents } = posting;
  const { balanceCents } = wallet;
  assertPositiveInteger(amountCents);
  if (amountCents > balanceCents) {
    throw new RefusalError(
      'insufficient_funds',
      `amountCents ${amountCents} exceeds balanceCents ${balanceCents}`,
      { balanceCents },
    );
  }
  postEntry(context, { ...posting, walletId: wallet.ownerId, amountCents: -amountCents });
  return balanceCents - amountCents;
}

function postEntry(
  { db, transaction, now }: TransactionContext,
  fields: Omit<LedgerEntry, 'id' | 'createdAt'>,
): void {
  const entryReference = getEntryCollection(db).doc();
  const entry = { ...fields, id: entryReference.id, createdAt: now };
  transaction.create(entryReference, entry);
  transaction.update(getWalletCollection(db).doc(entry.walletId), {
    balanceCents: FieldValue.increment(entry.amountCents),
    latestEntry: entry,
  });
}

function assertPositiveInteger(amountCents: number): void {
  if (!Number.isSafeInteger(amountCents) || amountCents <= 0) {
    throw new Error(`amountCents must be a positive integer, received ${amountCents}`);
  }
}
