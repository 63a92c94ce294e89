// Replaces `firebase/firestore`, whose queries cannot be inspected through its public API.
// A service that uses a function missing here fails the index suite.
import { DOCUMENT_ID_FIELD, type QueryShape } from './indexRules';

/** Every other operator is a range. */
const FILTER_KINDS = {
  '==': 'equality',
  in: 'equality',
  'array-contains': 'contains',
  'array-contains-any': 'contains',
};

export const recordedQueries: QueryShape[] = [];

export function collection(_firestore, collectionName): QueryShape {
  return { collectionName, filters: [], orderBy: [], aggregatedFields: [] };
}

export function query(source: QueryShape, ...constraints): QueryShape {
  return {
    ...source,
    filters: [...source.filters, ...constraints.flatMap(({ filter }) => filter ?? [])],
    orderBy: [...source.orderBy, ...constraints.flatMap(({ order }) => order ?? [])],
  };
}

export function where(field, operator) {
  return { filter: { field, kind: FILTER_KINDS[operator] ?? 'range' } };
}

export function orderBy(field, direction) {
  return { order: { field, mode: direction === 'desc' ? 'DESCENDING' : 'ASCENDING' } };
}

export const documentId = () => DOCUMENT_ID_FIELD;
export const limit = () => ({});
export const startAfter = () => ({});

/** A document read needs no index, like a query of its whole collection. */
export const doc = (parent: QueryShape) => parent;

export function onSnapshot(shape: QueryShape): void {
  recordedQueries.push(shape);
}

export async function getDocsFromServer(shape: QueryShape) {
  recordedQueries.push(shape);
  return { docs: [] };
}
