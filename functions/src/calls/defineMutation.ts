import type { Role, User } from '@skaftin/domain/accounts';
import type { CallableRequest, CallableResponse, MutationName } from '@skaftin/domain/callables';
import { readDocuments, type Documents, type References } from '../database/readDocuments';
import type { TransactionContext } from '../database/transactionContext';
import { authoriseCaller } from './authorisation';
import { createCall, type Call } from './call';
import type { Handler } from './handler';
import { createCompletedRecord, getIdempotencyReference, replayResponse } from './idempotency';

// With the default of 5, twenty simultaneous debits of one wallet can use up a call's attempts.
const TRANSACTION_OPTIONS = { maxAttempts: 10 };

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
  /** The user whose personal details the response holds. Deleting them deletes its stored copy. */
  getSubjectId?(response: CallableResponse<Name>, documents: Documents<Batch>): string | null;
}

/**
 * Defines a callable that changes data: validation, then one transaction with one batched read,
 * authorisation, the idempotency check, `apply`, and one commit.
 */
export function defineMutation<Name extends MutationName, Batch extends References>(
  definition: MutationDefinition<Name, Batch>,
): Handler<Name> {
  return async (dependencies, identity, data) =>
    runMutation(await createCall(definition.name, dependencies, identity, data), definition);
}

/** The transaction of `defineMutation`, for a callable that has work to do before it. */
export function runMutation<Name extends MutationName, Batch extends References>(
  call: Call<CallableRequest<Name>>,
  definition: MutationDefinition<Name, Batch>,
): Promise<CallableResponse<Name>> {
  const { name, roles } = definition;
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
    const subjectId = definition.getSubjectId?.(response, documents) ?? null;
    transaction.create(recordReference, createCompletedRecord(call, response, subjectId));
    return response;
  }, TRANSACTION_OPTIONS);
}
