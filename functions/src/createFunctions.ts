import type { CallableName } from '@skaftin/domain/callables';
import { BULK_TIMEOUT_SECONDS, isBulkCallable } from '@skaftin/domain/callableTimeouts';
import { RefusalError } from '@skaftin/domain/refusals';
import { onCall, type CallableOptions } from 'firebase-functions/https';
import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';
import { createHttpsError, getIdentity } from './calls/callableTransport';
import type { ScheduledJob } from './calls/scheduledJob';
import type { Dependencies } from './dependencies';
import { handlers } from './handlers';
import { scheduledJobs } from './scheduledJobs';

interface DeploymentOptions {
  /** Applies to every callable. */
  callable?: CallableOptions;
  /** Applies in addition to the callables in `LATENCY_CRITICAL_NAMES`. */
  latencyCritical?: CallableOptions;
  scheduled?: Omit<ScheduleOptions, 'schedule'>;
}

const LATENCY_CRITICAL_NAMES: readonly string[] = [
  'issueQrToken',
  'admitStudent',
  'getMerchant',
  'createPayment',
  'createCharge',
  'approvePayment',
] satisfies CallableName[];

// These serve up to 80 requests at once, and the SDKs alone take half of the default 256 MiB.
const LATENCY_CRITICAL_OPTIONS = { memory: '512MiB' } as const;
export const BULK_OPTIONS = {
  memory: '2GiB',
  concurrency: 2,
  timeoutSeconds: BULK_TIMEOUT_SECONDS,
} as const;
export const SCHEDULED_OPTIONS = { memory: '512MiB', timeoutSeconds: 1800 } as const;

/**
 * Wraps every handler and scheduled job as a Cloud Function, by name. `getDependencies` is called
 * per invocation because parameters and secrets have no value while the module loads.
 */
export function createFunctions(
  getDependencies: () => Dependencies,
  options: DeploymentOptions = {},
) {
  const callableFunctions = Object.entries(handlers).map(([name, handler]) => {
    const callableFunction = onCall(getCallableOptions(name, options), async (request) => {
      try {
        return await handler(getDependencies(), getIdentity(request), request.data);
      } catch (error) {
        throw error instanceof RefusalError ? createHttpsError(error) : error;
      }
    });
    return [name, callableFunction] as const;
  });

  const scheduledFunctions = Object.entries<ScheduledJob>(scheduledJobs).map(([name, job]) => {
    const scheduleOptions = { ...SCHEDULED_OPTIONS, ...options.scheduled, schedule: job.schedule };
    return [name, onSchedule(scheduleOptions, () => job.run(getDependencies()))] as const;
  });

  return { ...Object.fromEntries(callableFunctions), ...Object.fromEntries(scheduledFunctions) };
}

function getCallableOptions(name: string, options: DeploymentOptions): CallableOptions {
  if (isBulkCallable(name)) return { ...options.callable, ...BULK_OPTIONS };
  if (LATENCY_CRITICAL_NAMES.includes(name)) {
    return { ...options.callable, ...LATENCY_CRITICAL_OPTIONS, ...options.latencyCritical };
  }
  return { ...options.callable };
}
