import { AggregateField, type Query, type Transaction } from 'firebase-admin/firestore';

/** Sums `amountCents` from an index that ends with that field, without reading the documents. */
export async function readSumCents<Data extends { amountCents: number }>(
  transaction: Transaction,
  query: Query<Data>,
): Promise<number> {
  const snapshot = await transaction.get(
    query.aggregate({ sumCents: AggregateField.sum('amountCents') }),
  );
  return snapshot.data().sumCents;
}
