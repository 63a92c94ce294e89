import { getLongestSearchTerm, getSearchWords } from '@skaftin/domain/searchTerms';
import { FieldPath, type Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 30;
/** The most documents that one call filters in memory. A page can therefore be short or empty. */
const MAX_SCANNED_COUNT = 500;

/** The last document that a scan has passed. */
export interface ScanPosition {
  id: string;
  name: string;
}

interface ScanOptions<Data> {
  query: Query<Data>;
  nameField: keyof Data & string;
  searchText: string;
  position: ScanPosition | null;
  /** Checks the words of `searchText` that the query's one search term does not cover. */
  isMatch(data: Data): boolean;
}

/** Returns the next matches in name order. `nextPosition` is `null` at the end of `query`. */
export async function scanByName<Data>(options: ScanOptions<Data>) {
  const { nameField, searchText, position, isMatch } = options;
  const searchTerm = getLongestSearchTerm(searchText);
  const isQueryExact = getSearchWords(searchText).every((word) => word === searchTerm);
  const limit = isQueryExact ? PAGE_SIZE : MAX_SCANNED_COUNT;

  let query = options.query.orderBy(nameField).orderBy(FieldPath.documentId()).limit(limit);
  if (searchTerm !== null) query = query.where('searchTerms', 'array-contains', searchTerm);
  if (position) query = query.startAfter(position.name, position.id);
  const { docs } = await query.get();

  const matches = docs.filter((document) => isMatch(document.data())).slice(0, PAGE_SIZE);
  const lastDocument = matches[PAGE_SIZE - 1] ?? docs[limit - 1];
  const nextPosition: ScanPosition | null = lastDocument
    ? { id: lastDocument.id, name: lastDocument.get(nameField) }
    : null;
  return { matches: matches.map((document) => document.data()), nextPosition };
}
