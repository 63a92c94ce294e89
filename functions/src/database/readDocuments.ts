import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import type { TransactionContext } from './transactionContext';

/** A document reference without its write methods. */
export interface ReadableReference<Data> {
  path: string;
  get(): Promise<Pick<DocumentSnapshot<Data>, 'data'>>;
}

/** A `null` reference is not read, and yields `null` as a missing document does. */
export type References = Record<string, ReadableReference<unknown> | null>;

export type Documents<Batch extends References> = {
  [Key in keyof Batch]: Batch[Key] extends ReadableReference<infer Data> | null
    ? Data | null
    : never;
};

type Reader = Pick<TransactionContext, 'db'> & Partial<Pick<TransactionContext, 'transaction'>>;

/**
 * Reads `references` and `extraReferences` in one round trip, inside `transaction` when there is
 * one. Returns the data under the same keys, with `null` for a missing document.
 */
export async function readDocuments<Batch extends References, Extra extends References = Batch>(
  { db, transaction }: Reader,
  references: Batch,
  extraReferences?: Extra,
): Promise<Documents<Batch> & Documents<Extra>> {
  const entries = Object.entries({ ...references, ...extraReferences });
  const documentReferences = entries.flatMap(([, reference]) =>
    reference ? db.firestore.doc(reference.path) : [],
  );
  const snapshots = await (transaction ?? db.firestore).getAll(...documentReferences);
  const dataByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
  const documents = entries.map(([key, reference]) => [
    key,
    (reference && dataByPath.get(reference.path)) ?? null,
  ]);
  return Object.fromEntries(documents);
}

export async function readQuery<Data>(
  query: Query<Data>,
  transaction?: Transaction,
): Promise<Data[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Reads `references` in one round trip and omits the missing documents. */
export async function readExistingDocuments<Data extends DocumentData>(
  { db, transaction }: Reader,
  references: DocumentReference<Data, Data>[],
): Promise<Data[]> {
  if (references.length === 0) return [];
  const referenceByPath = Object.fromEntries(
    references.map((reference) => [reference.path, reference]),
  );
  const documents: Record<string, Data | null> = await readDocuments(
    { db, transaction },
    referenceByPath,
  );
  return Object.values(documents).filter((document) => document !== null);
}
