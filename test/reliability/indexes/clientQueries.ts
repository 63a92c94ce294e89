import { createServices } from '@/src/services/services';
import type { QueryShape } from './indexRules';
import { recordedQueries } from './recordingFirestore';

jest.mock('firebase/firestore', () => jest.requireActual('./recordingFirestore'));

const USER_ID = 'user-id';
const DATE = '2027-02-16';
const OBSERVER = { onData: jest.fn(), onError: jest.fn() };
const ALL_ENTRIES = { walletId: USER_ID, kinds: null, isMerchant: false };
const MERCHANT_PAYMENTS = { walletId: USER_ID, kinds: ['payment'], isMerchant: true };
const LAST_ENTRY = { id: 'entry-id', createdAt: 0 };

/** The argument lists that make each method issue each of its queries. */
export const SERVICE_CALLS = {
  'admissions.subscribeToAdmissions': [[USER_ID, DATE]],
  'campus.subscribeToDiningPlan': [['full-board']],
  'campus.subscribeToDiningPlans': [[]],
  'campus.subscribeToMealWindows': [[]],
  'campus.subscribeToResidence': [['protea-house']],
  'campus.subscribeToResidences': [[]],
  'campus.subscribeToSettings': [[]],
  'history.fetchNextPage': [
    [ALL_ENTRIES, LAST_ENTRY],
    [MERCHANT_PAYMENTS, LAST_ENTRY],
  ],
  'history.subscribeToFirstPage': [
    [ALL_ENTRIES, OBSERVER],
    [MERCHANT_PAYMENTS, OBSERVER],
  ],
  'payments.subscribeToPayment': [['payment-id']],
  'payments.subscribeToPendingCharges': [
    ['studentId', USER_ID],
    ['merchantId', USER_ID],
  ],
  'revenue.subscribeToDailyRevenue': [[USER_ID, DATE]],
  'revenue.subscribeToRecentPayments': [[USER_ID]],
  'users.subscribeToStudentProfile': [[USER_ID]],
  'users.subscribeToUser': [[USER_ID]],
  'vouchers.subscribeToVoucher': [[USER_ID, DATE]],
  'wallets.subscribeToWallet': [[USER_ID]],
  'withdrawals.subscribeToBankAccount': [[USER_ID]],
  'withdrawals.subscribeToWithdrawals': [[USER_ID]],
  // These issue no query.
  'connection.restartConnection': [],
  'users.fetchUser': [],
  'users.updateDisplayName': [],
};

const { auth, callables, userStorage, ...firestoreServices } = createServices({}, {});

export function listServiceMethods(): string[] {
  return Object.entries(firestoreServices).flatMap(([serviceName, service]) =>
    Object.keys(service).map((methodName) => `${serviceName}.${methodName}`),
  );
}

/** Calls the app's real services, and returns the queries that they built. */
export async function recordClientQueries(): Promise<QueryShape[]> {
  for (const [methodPath, argumentLists] of Object.entries(SERVICE_CALLS)) {
    const [serviceName, methodName] = methodPath.split('.');
    for (const argumentList of argumentLists) {
      await firestoreServices[serviceName][methodName](...argumentList);
    }
  }
  return recordedQueries;
}
