import {
  collection,
  doc,
  onSnapshot,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { ConnectionError, REQUEST_TIMEOUT_MS } from './connectionError';

export interface Observer<Data> {
  /** Receives only data that the server has confirmed. */
  onData(data: Data): void;
  /** After a `ConnectionError` the listener continues. Any other error ends it. */
  onError(error: Error): void;
}

export type Unsubscribe = () => void;

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Restarting a healthy connection also yields a cached snapshot, which the server soon confirms. */
const CONFIRMATION_TIMEOUT_MS = 3000;

/** The server alone defines the shape of a document, so it is trusted to be `Data`. */
export function getCollection<Data>(firestore: Firestore, name: string) {
  return collection(firestore, name) as CollectionReference<Data>;
}

export function getDocument<Data>(firestore: Firestore, collectionName: string, id: string) {
  return doc(getCollection<Data>(firestore, collectionName), id);
}

export function subscribeToDocument<Data>(
  reference: DocumentReference<Data>,
  observer: Observer<Data | null>,
): Unsubscribe {
  return subscribeToConfirmedData(observer, (onResult, error) =>
    onSnapshot(reference, LISTEN_OPTIONS, {
      next: (snapshot) => onResult(snapshot.data() ?? null, snapshot.metadata),
      error,
    }),
  );
}

export function subscribeToQuery<Data>(
  query: Query<Data>,
  observer: Observer<Data[]>,
): Unsubscribe {
  return subscribeToConfirmedData(observer, (onResult, error) =>
    onSnapshot(query, LISTEN_OPTIONS, {
      next({ docs, metadata }) {
        const documents = docs.map((document) => document.data());
        onResult(documents, metadata);
      },
      error,
    }),
  );
}

/** Offline, Firestore answers from a cache that may be empty, so such a result is withheld. */
function subscribeToConfirmedData<Data>(
  observer: Observer<Data>,
  subscribe: (
    onResult: (data: Data, metadata: { fromCache: boolean }) => void,
    onError: (error: Error) => void,
  ) => Unsubscribe,
): Unsubscribe {
  // A new listener can start with a cached snapshot, and gets as long as any other request.
  const firstResponseDueAt = performance.now() + REQUEST_TIMEOUT_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportError(error: Error) {
    clearTimeout(timer);
    observer.onError(error);
  }

  const unsubscribe = subscribe((data, { fromCache }) => {
    clearTimeout(timer);
    if (fromCache) {
      const error = new ConnectionError('the snapshot is from the local cache');
      const timeoutMs = Math.max(CONFIRMATION_TIMEOUT_MS, firstResponseDueAt - performance.now());
      timer = setTimeout(() => reportError(error), timeoutMs);
    } else {
      observer.onData(data);
    }
  }, reportError);

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
