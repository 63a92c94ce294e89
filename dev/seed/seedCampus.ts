import { addDays, getCampusDateTime, type CampusDate } from '@skaftin/domain/campusTime';

import { mapConcurrently } from '@/functions/src/database/mapConcurrently';
import type { Dependencies } from '@/functions/src/dependencies';
import { scheduledJobs } from '@/functions/src/scheduledJobs';

import { DEV_TIMEZONE } from '../functions/devDependencies';
import { PANEL_STUDENTS, STUDENTS, type TestStudent } from '../testLogins';
import { seedAccounts } from './seedAccounts';
import { seedConfiguration } from './seedConfiguration';
import { seedOpenWithdrawals, seedRefund, seedSettledWithdrawals } from './seedMerchantActivity';
import { seedStudentDay } from './seedStudentDay';
import { freezeClock } from './seedTime';

const HISTORY_DAY_COUNT = 7;
const CONCURRENCY = 4;

/** Fills an empty project through the real handlers, with a week of history up to the clock's time. */
export async function seedCampus(dependencies: Dependencies): Promise<void> {
  const today = getCampusDateTime(dependencies.clock.getNow(), DEV_TIMEZONE).date;
  const setupDate = addDays(today, -HISTORY_DAY_COUNT - 1);
  const setupDependencies = freezeClock(dependencies, { date: setupDate, time: '09:00' });
  const { admin, residences, diningPlans } = await seedConfiguration(setupDependencies);
  await seedAccounts(setupDependencies, admin);

  function seedDay(date: CampusDate, daysAgo: number, students: TestStudent[]) {
    return mapConcurrently(students, CONCURRENCY, (student) =>
      seedStudentDay(dependencies, {
        student,
        date,
        diningPlan: findByName(diningPlans, student.diningPlanName),
        residenceId: findByName(residences, student.residenceName).id,
        variation: Number(student.cardCode) + daysAgo * 11,
      }),
    );
  }

  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    const date = addDays(today, -daysAgo);
    await seedDay(date, daysAgo, Object.values(STUDENTS));

    const afternoonDependencies = freezeClock(dependencies, { date, time: '16:20' });
    if (daysAgo === 4) await seedSettledWithdrawals(afternoonDependencies, admin);
    if (daysAgo === 2) await seedRefund(afternoonDependencies);
    if (daysAgo === 1) await seedOpenWithdrawals(afternoonDependencies);
  }

  await scheduledJobs.reconcileWallets.run(
    freezeClock(dependencies, { date: today, time: '02:00' }),
  );
  await seedDay(
    today,
    0,
    Object.values(STUDENTS).filter((student) => !PANEL_STUDENTS.includes(student)),
  );
}

function findByName<Item extends { name: string }>(items: Item[], name: string): Item {
  const match = items.find((item) => item.name === name);
  if (!match) throw new Error(`Expected a seeded item named "${name}", found none`);
  return match;
}
