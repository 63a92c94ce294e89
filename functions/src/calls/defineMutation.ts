import type { Role, User } from '@skaftin/domain/accounts';
import type { CallableRequest, CallableResponse, MutationName } from '@skaftin/domain/callables';
import { readDocuments, type Documents, type References } from '../database/readDocuments';
import type { TransactionContext } from '../database/transactionContext';
import { authoriseCaller } from './authorisation';
import { createCall, type Call } from './call';
import type { Handler } from './handler';
import { createCompletedRecord, getIdempotencyReference, replayResponse } from './idempotency';

/** An authorised call inside its transaction. */
export interface Mutation<Request = unknown> extends Call<Request>, TransactionContext {
  caller: User;
}

interface MutationDefinition<Name extends MutationName, Batch extends References> {
  name: Name;
  roles: readonly Role[];
  /** The documents to read in the same batch as the caller and the idempotency record. */
  getReferences(call: Call<CallableRequest<Name>>): Batch;
  /** Can run several times, so it has no side effects. A throw discards all of its writes. */
  apply(
    mutation: Mutation<CallableRequest<Name>>,
    documents: Documents<Batch>,
  ): CallableResponse<Name> | Promise<CallableResponse<Name>>;
}

/**
 * Defines a callable that changes data: validation, then one transaction with one batched read,
 * authorisation, the idempotency check, `apply`, and one commit.
 */
export function defineMutation<Name extends MutationName, Batch extends References>(
  definition: MutationDefinition<Name, Batch>,
): Handler<Name> {
  const { name, roles } = definition;

  return async (dependencies, identity, data) => {
    const call = await createCall(name, dependencies, identity, data);
    const { db, callerId, request } = call;
    const recordReference = getIdempotencyReference(call, name, request.idempotencyKey);
    const commonReferences = { caller: db.users.doc(callerId), idempotencyRecord: recordReference };

    return db.firestore.runTransaction(async (transaction) => {
      const references = definition.getReferences(call);
      const documents = await readDocuments({ db, transaction }, commonReferences, references);
      const common: Documents<typeof commonReferences> = documents;
      const caller = authoriseCaller(common.caller, roles);
      if (common.idempotencyRecord) return replayResponse(common.idempotencyRecord, request);

      const response = await definition.apply({ ...call, transaction, caller }, documents);
      transaction.create(recordReference, createCompletedRecord(call, response));
      return response;
    });
  };
}
