// The model restates the product rules. It imports nothing from domain/ or functions/, so that a
// fault there cannot also be a fault here.

export interface Student {
  id: string;
  cardCode: string;
  studentNumber: string;
  plan: { meals: string[]; lunchVoucherEligible: boolean; isWeekdayOnly: boolean };
}

export interface Payment {
  id: string;
  studentId: string;
  merchantId: string;
  amountCents: number;
  refundedCents: number;
  status: string;
  expiresAt: number;
  approvedAt: number | null;
}

interface Voucher {
  studentId: string;
  date: string;
  valueCents: number;
  spentCents: number;
  status: string;
  issuedBy: string;
}

export interface Withdrawal {
  id: string;
  merchantId: string;
  amountCents: number;
  status: string;
  createdAt: number;
  settledAt: number | null;
}

export type Model = ReturnType<typeof createModel>;

export function createModel(now: number, students: Student[]) {
  return {
    now,
    students,
    settings: {
      voucherValueCents: 4500,
      cutoffTime: '10:00',
      isCardAdmissionEnabled: false,
      voucherReplacesLunch: false,
    },
    mealWindows: [
      { meal: 'breakfast', start: '07:00', end: '08:30', weekend: null },
      { meal: 'lunch', start: '12:00', end: '14:00', weekend: null },
      { meal: 'dinner', start: '17:30', end: '20:00', weekend: null },
    ],
    closedRanges: [] as { name: string; startDate: string; endDate: string }[],
    expiryEnabledAt: null as number | null,
    expiryRunMonths: new Set<string>(),
    suspendedIds: new Set<string>(),
    qrTokens: new Map<string, { studentId: string; expiresAt: number }>(),
    admissions: [] as Record<'studentId' | 'residenceId' | 'date' | 'meal' | 'method', string>[],
    vouchers: [] as Voucher[],
    entries: [] as { walletId: string; kind: string; amountCents: number; createdAt: number }[],
    payments: [] as Payment[],
    /** By payment id: what the payment took from a voucher and no refund has restored. */
    voucherShares: new Map<string, { voucher: Voucher; amountCents: number }>(),
    bankAccountOwnerIds: new Set<string>(),
    withdrawals: [] as Withdrawal[],
    batchedWithdrawalIds: new Set<string>(),
    /** By idempotency key. */
    completedCalls: new Map<string, { request: object; response: object }>(),
    voidedKeys: new Set<string>(),
  };
}

export function sumAmounts(items: { amountCents: number }[]): number {
  return items.reduce((sumCents, { amountCents }) => sumCents + amountCents, 0);
}

export function getBalanceCents({ entries }: Model, walletId: string): number {
  return sumAmounts(entries.filter((entry) => entry.walletId === walletId));
}

export function postEntry(model: Model, walletId: string, kind: string, amountCents: number) {
  model.entries.push({ walletId, kind, amountCents, createdAt: model.now });
}
