import type { StudentProfile } from '@skaftin/domain/accounts';
import { MAX_DINING_PLAN_COUNT, type DiningPlan, type Settings } from '@skaftin/domain/campus';
import { RefusalError } from '@skaftin/domain/refusals';
import type { Database, DiningPlanCatalogue } from '../database/database';
import { readQuery } from '../database/readDocuments';

const timezoneByDatabase = new WeakMap<Database, string>();

export function requireSettings(settings: Settings | null | undefined): Settings {
  if (!settings) {
    throw new RefusalError('campus_not_configured', 'the settings document does not exist');
  }
  return settings;
}

export async function readSettings(db: Database): Promise<Settings> {
  return requireSettings((await db.settings.get()).data());
}

/** The timezone never changes after set-up, so an instance reads it once. */
export async function getTimezone(db: Database): Promise<string> {
  const timezone = timezoneByDatabase.get(db) ?? (await readSettings(db)).timezone;
  timezoneByDatabase.set(db, timezone);
  return timezone;
}

export function findDiningPlan(
  catalogue: DiningPlanCatalogue | null,
  profile: StudentProfile | null,
): DiningPlan | null {
  if (!profile?.diningPlanId) return null;
  return catalogue?.[profile.diningPlanId] ?? null;
}

export function readDiningPlans(db: Database): Promise<DiningPlan[]> {
  return readQuery(db.diningPlans.limit(MAX_DINING_PLAN_COUNT));
}
