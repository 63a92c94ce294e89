import {
  DEFAULT_MEAL_WINDOWS,
  includesMeal,
  type DiningPlan,
  type MealWindow,
} from '@skaftin/domain/campus';
import type { CampusDate, CampusTime } from '@skaftin/domain/campusTime';
import { formatStudentPayload } from '@skaftin/domain/qrPayload';

import type { Dependencies } from '@/functions/src/dependencies';

import { callHandler } from '../functions/callHandler';
import { MERCHANTS, SCANNER, type TestMerchant, type TestStudent } from '../testLogins';
import { freezeClock } from './seedTime';

interface Purchase {
  time: CampusTime;
  merchant: TestMerchant;
  amountCents: number;
}

interface SeedEvent {
  time: CampusTime;
  run(dependencies: Dependencies): Promise<unknown>;
}

interface StudentDay {
  student: TestStudent;
  diningPlan: DiningPlan;
  residenceId: string;
  date: CampusDate;
  /** Any non-negative integer. It selects the day's purchases and shifts its times. */
  variation: number;
}

const { kotaCorner, libraryCafe, spiceRoute } = MERCHANTS;
const MAX_OFFSET_MINUTES = 37;

/** Each list costs at most one voucher. With the empty list, the student has lunch in residence. */
const PURCHASE_LISTS: Purchase[][] = [
  [{ time: '12:20', merchant: kotaCorner, amountCents: 4250 }],
  [
    { time: '10:15', merchant: libraryCafe, amountCents: 1200 },
    { time: '12:35', merchant: kotaCorner, amountCents: 3250 },
  ],
  [{ time: '12:50', merchant: spiceRoute, amountCents: 4500 }],
  [],
  [
    { time: '12:05', merchant: kotaCorner, amountCents: 2200 },
    { time: '15:10', merchant: libraryCafe, amountCents: 1850 },
  ],
  [{ time: '13:00', merchant: libraryCafe, amountCents: 3990 }],
];

/** Runs the admissions, voucher and payments of one day that precede `dependencies.clock`. */
export async function seedStudentDay(dependencies: Dependencies, day: StudentDay): Promise<void> {
  const { date, variation } = day;

  for (const { time, run } of listEvents(day)) {
    const eventDependencies = freezeClock(
      dependencies,
      { date, time },
      variation % MAX_OFFSET_MINUTES,
    );
    if (eventDependencies.clock.getNow() < dependencies.clock.getNow())
      await run(eventDependencies);
  }
}

function listEvents(day: StudentDay): SeedEvent[] {
  const { student, diningPlan, date, variation } = day;
  const purchases = PURCHASE_LISTS[variation % PURCHASE_LISTS.length] ?? [];
  const windows = DEFAULT_MEAL_WINDOWS.filter(({ meal }) => includesMeal(diningPlan, meal, date));

  return windows.flatMap((window) =>
    window.meal === 'lunch' && purchases.length > 0
      ? listVoucherEvents(student, purchases)
      : createAdmissionEvent(day, window),
  );
}

function listVoucherEvents(student: TestStudent, purchases: Purchase[]): SeedEvent[] {
  const request: SeedEvent = {
    time: '06:55',
    run: (dependencies) => callHandler(dependencies, student, 'requestVoucher', {}),
  };
  const payments = purchases.map(({ time, merchant, amountCents }): SeedEvent => ({
    time,
    run: (dependencies) =>
      callHandler(dependencies, student, 'createPayment', { merchantId: merchant.id, amountCents }),
  }));
  return [request, ...payments];
}

function createAdmissionEvent(
  { student, residenceId }: StudentDay,
  { meal, start }: MealWindow,
): SeedEvent {
  return {
    time: start,
    async run(dependencies) {
      const { token } = await callHandler(dependencies, student, 'issueQrToken', {});
      const qrPayload = formatStudentPayload(token);
      return callHandler(dependencies, SCANNER, 'admitStudent', { residenceId, meal, qrPayload });
    },
  };
}
