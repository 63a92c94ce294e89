/** An unverified client has the user id of its verified namesake. `otherUser` owns nothing. */
type ClientName =
  | 'signedOut'
  | 'unverifiedStudent'
  | 'unverifiedMerchant'
  | 'student'
  | 'merchant'
  | 'scanner'
  | 'admin'
  | 'otherUser';

/** Each operation lists the clients that may perform it. An omitted operation is denied to all. */
interface RulesRow {
  name: string;
  /** Selects the tested document, and is the filter of the `list` query. */
  owner?: { field: string; role: 'student' | 'merchant' | 'admin' };
  get?: ClientName[];
  list?: ClientName[];
  update?: ClientName[];
}

const VERIFIED_USERS: ClientName[] = ['student', 'merchant', 'scanner', 'admin', 'otherUser'];

const matchStudent = (field: string) => ({ field, role: 'student' }) as const;
const matchMerchant = (field: string) => ({ field, role: 'merchant' }) as const;

export const RULES_TABLE: RulesRow[] = [
  { name: 'settings', get: VERIFIED_USERS, list: VERIFIED_USERS },
  { name: 'mealWindows', get: VERIFIED_USERS, list: VERIFIED_USERS },
  { name: 'diningPlans', get: VERIFIED_USERS, list: VERIFIED_USERS },
  { name: 'residences', get: VERIFIED_USERS, list: VERIFIED_USERS },

  {
    name: 'users',
    owner: matchStudent('id'),
    get: ['unverifiedStudent', 'student'],
    update: ['student'],
  },
  { name: 'studentProfiles', owner: matchStudent('userId'), get: ['student'] },
  { name: 'wallets', owner: matchStudent('ownerId'), get: ['student'] },
  { name: 'vouchers', owner: matchStudent('studentId'), get: ['student'] },
  { name: 'admissions', owner: matchStudent('studentId'), get: ['student'], list: ['student'] },
  { name: 'ledgerEntries', owner: matchStudent('walletId'), get: ['student'], list: ['student'] },
  {
    name: 'payments',
    owner: matchStudent('studentId'),
    get: ['student', 'merchant'],
    list: ['student'],
  },
  {
    name: 'payments',
    owner: matchMerchant('merchantId'),
    get: ['student', 'merchant'],
    list: ['merchant'],
  },
  { name: 'bankAccounts', owner: matchMerchant('merchantId'), get: ['merchant'] },
  { name: 'dailyRevenue', owner: matchMerchant('merchantId'), get: ['merchant'] },
  {
    name: 'withdrawals',
    owner: matchMerchant('merchantId'),
    get: ['merchant'],
    list: ['merchant'],
  },

  { name: 'accountDeletions' },
  { name: 'admissionCounts' },
  { name: 'diningPlanCatalogue' },
  { name: 'auditEvents', owner: { field: 'adminId', role: 'admin' } },
  { name: 'cards', owner: matchStudent('userId') },
  { name: 'chargeLocks' },
  { name: 'deletedResidences' },
  { name: 'expiryRuns' },
  { name: 'idempotencyRecords' },
  { name: 'payoutBatches' },
  { name: 'payoutBeneficiaries', owner: matchMerchant('merchantId') },
  { name: 'qrTokens', owner: matchStudent('userId') },
  { name: 'reconciliations' },
  { name: 'roster', owner: matchStudent('userId') },
  { name: 'rosterEmails' },
  { name: 'rosterImportChunks' },
  { name: 'signInAttempts' },
];
