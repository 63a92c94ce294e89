import type { DiningPlan, Meal, Residence } from '@skaftin/domain/campus';

import type { Dependencies } from '@/functions/src/dependencies';
import { formatCsv } from '@/functions/src/formatCsv';
import { setUpCampus } from '@/functions/src/setup/setUpCampus';

import { callHandler, type Caller } from '../functions/callHandler';
import { DEV_TIMEZONE } from '../functions/devDependencies';
import {
  ADMIN,
  RESIDENCE_NAMES,
  STUDENTS,
  TEST_PASSWORD,
  UNREGISTERED_STUDENTS,
  type DiningPlanName,
} from '../testLogins';

const DINING_PLANS: Record<DiningPlanName, { meals: Meal[]; isWeekdayOnly: boolean }> = {
  'Full board': { meals: ['breakfast', 'lunch', 'dinner'], isWeekdayOnly: false },
  'Lunch and dinner': { meals: ['lunch', 'dinner'], isWeekdayOnly: false },
  'Breakfast and dinner': { meals: ['breakfast', 'dinner'], isWeekdayOnly: false },
  'Weekday lunch': { meals: ['lunch'], isWeekdayOnly: true },
};

interface SeededConfiguration {
  admin: Caller;
  residences: Residence[];
  diningPlans: DiningPlan[];
}

/** Does what an operator and the first admin do before term starts. */
export async function seedConfiguration(dependencies: Dependencies): Promise<SeededConfiguration> {
  const { adminId } = await setUpCampus(dependencies, {
    timezone: DEV_TIMEZONE,
    adminEmail: ADMIN.email,
    adminName: ADMIN.fullName,
  });
  const admin = { id: adminId };
  await dependencies.auth.updateUser(adminId, { password: TEST_PASSWORD });
  await callHandler(dependencies, admin, 'updateSettings', { isCardAdmissionEnabled: true });

  const residences: Residence[] = [];
  for (const name of RESIDENCE_NAMES) {
    const { residence } = await callHandler(dependencies, admin, 'saveResidence', {
      id: null,
      name,
    });
    residences.push(residence);
  }

  const diningPlans: DiningPlan[] = [];
  for (const [name, plan] of Object.entries(DINING_PLANS)) {
    const fields = { ...plan, id: null, name, lunchVoucherEligible: plan.meals.includes('lunch') };
    const { diningPlan } = await callHandler(dependencies, admin, 'saveDiningPlan', fields);
    diningPlans.push(diningPlan);
  }

  await importRoster(dependencies, admin);
  return { admin, residences, diningPlans };
}

async function importRoster(dependencies: Dependencies, admin: Caller): Promise<void> {
  const csv = await formatCsv([
    ['Student number', 'Full name', 'Email', 'Residence', 'Dining plan', 'Card code'],
    ...Object.values({ ...STUDENTS, ...UNREGISTERED_STUDENTS }).map((student) => [
      student.studentNumber,
      student.fullName,
      student.email,
      student.residenceName,
      student.diningPlanName,
      student.cardCode,
    ]),
  ]);
  const { preview, fileError } = await callHandler(dependencies, admin, 'previewRosterImport', {
    fileBase64: Buffer.from(csv).toString('base64'),
  });
  if (!preview) throw new Error(`previewRosterImport refused the seed roster: ${fileError}`);

  for (const chunkId of preview.chunkIds) {
    await callHandler(dependencies, admin, 'applyRosterImport', { chunkId });
  }
}
