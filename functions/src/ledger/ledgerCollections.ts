import type { LedgerEntry, Wallet } from '@skaftin/domain/ledger';
import { getCollection, type Database } from '../database/database';

// These references are writable, so ESLint confines this module to the ledger directory.

export function getWalletCollection(db: Database) {
  return getCollection<Wallet>(db.firestore, 'wallets');
}

export function getEntryCollection(db: Database) {
  return getCollection<LedgerEntry>(db.firestore, 'ledgerEntries');
}
