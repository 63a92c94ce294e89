import type { StudentProfile, User } from '@skaftin/domain/accounts';
import type { Admission, AdmissionCounts } from '@skaftin/domain/admissions';
import type { AuditEvent } from '@skaftin/domain/audit';
import {
  SETTINGS_DOCUMENT_ID,
  type DiningPlan,
  type MealWindow,
  type Residence,
  type Settings,
} from '@skaftin/domain/campus';
import type { DailyRevenue, Payment } from '@skaftin/domain/payments';
import type { QrToken } from '@skaftin/domain/qrPayload';
import type { Card, RosterRow } from '@skaftin/domain/roster';
import type { Voucher } from '@skaftin/domain/vouchers';
import type { BankAccount, Withdrawal } from '@skaftin/domain/withdrawals';
import type {
  CollectionReference,
  DocumentData,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';

/** A document that Firestore's TTL policy deletes some time after `deleteAt`. */
export interface Expiring {
  deleteAt: Timestamp;
}

/**
 * A copy of every dining plan by id, written in the transaction that changes a plan. A student's
 * plan id is unknown until a batch returns, so the batch reads this one document.
 */
export type DiningPlanCatalogue = Record<string, DiningPlan>;

export type Database = ReturnType<typeof createDatabase>;

/** Only these functions write the collection, so its documents are trusted to be `Data`. */
export function getCollection<Data extends DocumentData>(firestore: Firestore, name: string) {
  return firestore.collection(name) as CollectionReference<Data, Data>;
}

/** The collections that several features share. A private collection stays in its feature. */
export function createDatabase(firestore: Firestore) {
  const catalogues = getCollection<DiningPlanCatalogue>(firestore, 'diningPlanCatalogue');
  return {
    firestore,
    settings: getCollection<Settings>(firestore, 'settings').doc(SETTINGS_DOCUMENT_ID),
    mealWindows: getCollection<MealWindow>(firestore, 'mealWindows'),
    diningPlans: getCollection<DiningPlan>(firestore, 'diningPlans'),
    diningPlanCatalogue: catalogues.doc(SETTINGS_DOCUMENT_ID),
    residences: getCollection<Residence>(firestore, 'residences'),
    users: getCollection<User>(firestore, 'users'),
    studentProfiles: getCollection<StudentProfile>(firestore, 'studentProfiles'),
    roster: getCollection<RosterRow & { searchTerms: string[] }>(firestore, 'roster'),
    cards: getCollection<Card>(firestore, 'cards'),
    qrTokens: getCollection<QrToken & Expiring>(firestore, 'qrTokens'),
    admissions: getCollection<Admission>(firestore, 'admissions'),
    admissionCounts: getCollection<AdmissionCounts>(firestore, 'admissionCounts'),
    vouchers: getCollection<Voucher>(firestore, 'vouchers'),
    payments: getCollection<Payment>(firestore, 'payments'),
    dailyRevenue: getCollection<DailyRevenue>(firestore, 'dailyRevenue'),
    bankAccounts: getCollection<BankAccount>(firestore, 'bankAccounts'),
    withdrawals: getCollection<Withdrawal>(firestore, 'withdrawals'),
    auditEvents: getCollection<AuditEvent>(firestore, 'auditEvents'),
  };
}
