import { setTimeout as sleep } from 'node:timers/promises';

import type { EpochMs } from '@skaftin/domain/campusTime';
import { Cron } from 'croner';

import type { Dependencies } from '@/functions/src/dependencies';
import { scheduledJobs } from '@/functions/src/scheduledJobs';

import { DEV_TIMEZONE } from './devDependencies';

const POLL_INTERVAL_MS = 2000;

/** True when `schedule` fires after `start` and no later than `end`. */
export function isJobDue(schedule: string, start: EpochMs, end: EpochMs): boolean {
  const nextRun = new Cron(schedule, { timezone: DEV_TIMEZONE }).nextRun(new Date(start));
  return nextRun !== null && nextRun.getTime() <= end;
}

/** Replaces Cloud Scheduler, which has no emulator. It follows `dependencies.clock`. */
export async function runJobScheduler(
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  let previousNow = dependencies.clock.getNow();

  while (!signal.aborted) {
    const now = dependencies.clock.getNow();
    for (const [name, job] of Object.entries(scheduledJobs)) {
      if (!isJobDue(job.schedule, previousNow, now)) continue;
      await job
        .run(dependencies)
        .catch((error: unknown) => console.error(`${name} failed:`, error));
    }
    previousNow = now;
    await sleep(POLL_INTERVAL_MS);
  }
}
