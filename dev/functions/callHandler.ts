import { randomUUID } from 'node:crypto';

import type { CallableName, CallableResponse, RequestFields } from '@skaftin/domain/callables';

import type { Dependencies } from '@/functions/src/dependencies';
import { handlers } from '@/functions/src/handlers';

export interface Caller {
  id: string;
  email?: string;
}

/** Calls a real handler as a verified `caller`, with a new idempotency key. */
export function callHandler<Name extends CallableName>(
  dependencies: Dependencies,
  { id: userId, email }: Caller,
  name: Name,
  fields: RequestFields<Name>,
): Promise<CallableResponse<Name>> {
  const identity = {
    userId,
    email: email ?? null,
    isEmailVerified: true,
    authenticatedAt: Date.now(),
  };
  return handlers[name](dependencies, identity, { idempotencyKey: randomUUID(), ...fields });
}
