import type { Role } from '@skaftin/domain/accounts';
import type { CallableName } from '@skaftin/domain/callables';
import type { RefusalCode } from '@skaftin/domain/refusals';

type CallerState =
  'signedOut' | 'unverified' | 'unregistered' | 'pending' | 'rejected' | 'suspended';
type Outcomes = Record<CallerState | Role, RefusalCode | 'allowed'>;

interface AccessRow {
  /** The role of the valid call's caller, and of the unverified and inactive callers. */
  role: Role;
  /** `nonOwner` has `role` and sends a request that names the valid caller's resource. */
  outcomes: Outcomes & { nonOwner?: RefusalCode };
}

const ANY_ACTIVE_USER: Outcomes = {
  signedOut: 'unauthenticated',
  unverified: 'email_unverified',
  unregistered: 'not_registered',
  pending: 'account_inactive',
  rejected: 'account_inactive',
  suspended: 'account_inactive',
  student: 'allowed',
  scanner: 'allowed',
  merchant: 'allowed',
  admin: 'allowed',
};

const ANY_LOGIN: Outcomes = {
  ...ANY_ACTIVE_USER,
  unverified: 'allowed',
  unregistered: 'allowed',
  pending: 'allowed',
  rejected: 'allowed',
  suspended: 'allowed',
};

const NO_ROLE: Outcomes = {
  ...ANY_ACTIVE_USER,
  student: 'wrong_role',
  scanner: 'wrong_role',
  merchant: 'wrong_role',
  admin: 'wrong_role',
};

function allowEveryRole(outcomes: Outcomes): AccessRow {
  return { role: 'student', outcomes };
}

function allowRole(role: Role, ownership: { nonOwner?: RefusalCode } = {}): AccessRow {
  return { role, outcomes: { ...NO_ROLE, [role]: 'allowed', ...ownership } };
}

export const ACCESS_TABLE: Record<CallableName, AccessRow> = {
  resolveStudentNumber: allowEveryRole({ ...ANY_LOGIN, signedOut: 'allowed' }),
  registerAccount: allowEveryRole(ANY_LOGIN),
  confirmRegistration: allowEveryRole({
    ...ANY_LOGIN,
    unverified: 'email_unverified',
    unregistered: 'not_registered',
  }),
  deleteAccount: allowEveryRole({ ...ANY_LOGIN, suspended: 'account_inactive' }),
  getServerTime: allowEveryRole(ANY_ACTIVE_USER),

  issueQrToken: allowRole('student'),
  requestVoucher: allowRole('student'),
  cancelVoucher: allowRole('student'),
  getMerchant: allowRole('student'),
  createPayment: allowRole('student'),
  resolvePaymentOutcome: allowRole('student'),
  approvePayment: allowRole('student', { nonOwner: 'not_found' }),
  declinePayment: allowRole('student', { nonOwner: 'not_found' }),

  admitStudent: allowRole('scanner'),
  admitStudentByCard: allowRole('scanner'),
  getAdmissionCounts: allowRole('scanner'),
  previewCardVoucher: allowRole('scanner'),
  issueVoucherByCard: allowRole('scanner'),
  cancelVoucherByCard: allowRole('scanner'),

  createCharge: allowRole('merchant'),
  cancelCharge: allowRole('merchant', { nonOwner: 'not_found' }),
  refundPayment: allowRole('merchant', { nonOwner: 'not_found' }),
  getStatementSummary: allowRole('merchant'),
  exportStatement: allowRole('merchant'),
  saveBankAccount: allowRole('merchant'),
  requestWithdrawal: allowRole('merchant'),

  listPendingAccounts: allowRole('admin'),
  activateAccount: allowRole('admin'),
  rejectAccount: allowRole('admin'),
  suspendAccount: allowRole('admin'),
  reinstateAccount: allowRole('admin'),
  searchPeople: allowRole('admin'),
  getPerson: allowRole('admin'),
  saveStudent: allowRole('admin'),
  linkAccount: allowRole('admin'),
  replaceCard: allowRole('admin'),
  listAuditEvents: allowRole('admin'),
  previewRosterImport: allowRole('admin'),
  applyRosterImport: allowRole('admin', { nonOwner: 'import_expired' }),
  updateSettings: allowRole('admin'),
  saveDiningPlan: allowRole('admin'),
  deleteDiningPlan: allowRole('admin'),
  saveResidence: allowRole('admin'),
  deleteResidence: allowRole('admin'),
  getCampusOverview: allowRole('admin'),
  getReconciliation: allowRole('admin'),
  getMonthlyReport: allowRole('admin'),
  exportMonthlyReport: allowRole('admin'),
  getPayoutSummary: allowRole('admin'),
  previewPayoutBatch: allowRole('admin'),
  createPayoutBatch: allowRole('admin'),
  listPayoutBatches: allowRole('admin'),
  getPayoutBatch: allowRole('admin'),
  exportPayoutBatch: allowRole('admin'),
  markWithdrawalPaid: allowRole('admin'),
  markWithdrawalFailed: allowRole('admin'),
};
