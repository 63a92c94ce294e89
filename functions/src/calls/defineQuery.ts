import type { Role, User } from '@skaftin/domain/accounts';
import type { CallableName, CallableRequest, CallableResponse } from '@skaftin/domain/callables';
import { readDocuments } from '../database/readDocuments';
import { authoriseCaller } from './authorisation';
import { createCall, type Call } from './call';
import type { Handler } from './handler';

export interface AuthorisedCall<Request = unknown> extends Call<Request> {
  caller: User;
}

interface QueryDefinition<Name extends CallableName> {
  name: Name;
  roles: readonly Role[];
  run(call: AuthorisedCall<CallableRequest<Name>>): Promise<CallableResponse<Name>>;
}

/** Defines a callable that validates, authorises and then runs outside a transaction. */
export function defineQuery<Name extends CallableName>(
  definition: QueryDefinition<Name>,
): Handler<Name> {
  return async (dependencies, identity, data) => {
    const call = await createCall(definition.name, dependencies, identity, data);
    const { caller } = await readDocuments(call, { caller: call.db.users.doc(call.callerId) });
    return definition.run({ ...call, caller: authoriseCaller(caller, definition.roles) });
  };
}
