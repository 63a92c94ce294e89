import type { Dependencies } from '../dependencies';

/** Cloud Scheduler can run a job late, twice or concurrently, so `run` must be idempotent. */
export interface ScheduledJob {
  /** A cron expression in the scheduler's timezone. */
  schedule: string;
  run(dependencies: Dependencies): Promise<void>;
}
