import { FirebaseError } from 'firebase/app';
import {
  getDocFromServer,
  getDocsFromServer,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import { ConnectionError, limitDuration } from './connectionError';

// Offline, `getDoc` and `getDocs` would resolve from a cache that may be empty.

export async function fetchDocument<Data>(reference: DocumentReference<Data>) {
  const snapshot = await awaitResponse(getDocFromServer(reference));
  return snapshot.data() ?? null;
}

export async function fetchQuery<Data>(query: Query<Data>): Promise<Data[]> {
  const { docs } = await awaitResponse(getDocsFromServer(query));
  return docs.map((document) => document.data());
}

/** Rejects with a `ConnectionError` unless Firestore accepts or denies `request` in time. */
export async function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await limitDuration(request);
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') throw error;
    throw new ConnectionError('Firestore returned no result', { cause: error });
  }
}
