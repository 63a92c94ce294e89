import {
  collection,
  doc,
  onSnapshot,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { ConnectionError } from './connectionError';

export interface Observer<Data> {
  /** Receives only data that the server has confirmed. */
  onData(data: Data): void;
  /** After a `ConnectionError` the listener continues. Any other error ends it. */
  onError(error: Error): void;
}

export type Unsubscribe = () => void;

const LISTEN_OPTIONS = { includeMetadataChanges: true };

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
  return onSnapshot(reference, LISTEN_OPTIONS, {
    next: (snapshot) => notifyObserver(observer, snapshot.data() ?? null, snapshot.metadata),
    error: (error) => observer.onError(error),
  });
}

export function subscribeToQuery<Data>(
  query: Query<Data>,
  observer: Observer<Data[]>,
): Unsubscribe {
  return onSnapshot(query, LISTEN_OPTIONS, {
    next: ({ docs, metadata }) => {
      notifyObserver(
        observer,
        docs.map((document) => document.data()),
        metadata,
      );
    },
    error: (error) => observer.onError(error),
  });
}

/** Offline, Firestore answers from a cache that may be empty, so such a result is withheld. */
function notifyObserver<Data>(
  observer: Observer<Data>,
  data: Data,
  { fromCache }: { fromCache: boolean },
): void {
  if (fromCache) observer.onError(new ConnectionError('the snapshot is from the local cache'));
  else observer.onData(data);
}
