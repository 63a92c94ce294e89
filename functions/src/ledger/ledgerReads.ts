import type { LedgerEntry, Wallet } from '@skaftin/domain/ledger';
import type { Query } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import type { ReadableReference } from '../database/readDocuments';
import { getEntryCollection, getWalletCollection } from './ledgerCollections';

export function getWalletReference(db: Database, ownerId: string): ReadableReference<Wallet> {
  return getWalletCollection(db).doc(ownerId);
}

export function queryWallets(db: Database): Query<Wallet> {
  return getWalletCollection(db);
}

export function queryLedgerEntries(db: Database): Query<LedgerEntry> {
  return getEntryCollection(db);
}

/** Registration opens a wallet for every student and merchant, so a missing one is a fault. */
export function requireWallet(wallet: Wallet | null): Wallet {
  if (!wallet) throw new Error('wallet must exist for a student or merchant, received null');
  return wallet;
}
