import type { CallableName, CallableRequest } from '@skaftin/domain/callables';
import { getCampusDateTime, type CampusDateTime, type EpochMs } from '@skaftin/domain/campusTime';
import type { Dependencies } from '../dependencies';
import { getTimezone } from '../settings/campusConfiguration';
import { requireVerifiedIdentity } from './authorisation';
import type { Identity } from './handler';
import { validateRequest } from './validateRequest';

/** One validated request from a caller with a verified email. */
export interface Call<Request = unknown> extends Dependencies {
  request: Request;
  identity: Identity;
  callerId: string;
  now: EpochMs;
  timezone: string;
  /** `now` in `timezone`. */
  dateTime: CampusDateTime;
}

export async function createCall<Name extends CallableName>(
  name: Name,
  dependencies: Dependencies,
  unverifiedIdentity: Identity | null,
  data: unknown,
): Promise<Call<CallableRequest<Name>>> {
  const identity = requireVerifiedIdentity(unverifiedIdentity);
  const request = validateRequest(name, data);
  const timezone = await getTimezone(dependencies.db);
  const now = dependencies.clock.getNow();
  const dateTime = getCampusDateTime(now, timezone);
  return { ...dependencies, request, identity, callerId: identity.userId, now, timezone, dateTime };
}
